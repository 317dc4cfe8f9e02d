/** A suggested item has a row once it has been ticked, and no text. */
export const checklistTables = `
CREATE TABLE user_checklist_item (
  id TEXT PRIMARY KEY NOT NULL,
  text TEXT,
  done INTEGER NOT NULL
);
`;
