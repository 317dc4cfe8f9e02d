export const assistantTables = `
  CREATE TABLE user_conversation (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    report_id TEXT,
    updated_at TEXT NOT NULL
  );

  CREATE TABLE user_turn (
    conversation_id TEXT NOT NULL,
    position INTEGER NOT NULL,
    text TEXT NOT NULL,
    answer TEXT NOT NULL,
    ai TEXT,
    PRIMARY KEY (conversation_id, position)
  );
`;
