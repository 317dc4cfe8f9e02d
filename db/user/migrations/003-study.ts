/** Dates are local days (YYYY-MM-DD). A countdown with no date is one that the user deleted. */
export const studyTables = `
CREATE TABLE user_word_progress (
  seq INTEGER PRIMARY KEY AUTOINCREMENT,
  word_id TEXT NOT NULL UNIQUE,
  status TEXT NOT NULL,
  last_seen TEXT NOT NULL,
  due TEXT,
  recalls INTEGER NOT NULL
);
CREATE INDEX user_word_progress_last_seen ON user_word_progress (last_seen);
CREATE INDEX user_word_progress_due ON user_word_progress (due);

CREATE TABLE user_check_in (
  date TEXT PRIMARY KEY NOT NULL,
  count INTEGER NOT NULL
);

CREATE TABLE user_countdown (
  id TEXT PRIMARY KEY NOT NULL,
  label TEXT,
  date TEXT
);

CREATE TABLE user_essay_grading (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  created_at TEXT NOT NULL,
  exam_type TEXT NOT NULL,
  score INTEGER NOT NULL,
  max_score INTEGER NOT NULL,
  prompt TEXT NOT NULL,
  text TEXT NOT NULL,
  comments TEXT NOT NULL
);

CREATE TABLE user_paper_list (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  papers TEXT NOT NULL
);

CREATE TABLE user_download (
  id TEXT PRIMARY KEY NOT NULL,
  paper TEXT NOT NULL,
  script TEXT NOT NULL
);
`;
