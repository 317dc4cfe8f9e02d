export const decideTables = `
CREATE TABLE user_profile (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  profile TEXT NOT NULL
);

CREATE TABLE user_report (
  seq INTEGER PRIMARY KEY AUTOINCREMENT,
  id TEXT NOT NULL UNIQUE,
  created_at TEXT NOT NULL,
  title TEXT NOT NULL,
  item_count INTEGER NOT NULL,
  data_version TEXT NOT NULL,
  insight_outdated INTEGER NOT NULL,
  ai_insight TEXT,
  report TEXT NOT NULL
);

CREATE TABLE user_entitlement (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  entitlement TEXT NOT NULL
);
`;
