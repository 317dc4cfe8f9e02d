export const papers = `
  CREATE TABLE papers (
    id text PRIMARY KEY,
    subject text NOT NULL,
    label text NOT NULL,
    format text NOT NULL,
    title text NOT NULL,
    year integer NOT NULL,
    credit text NOT NULL,
    file_size integer NOT NULL,
    sha256 text NOT NULL,
    script jsonb,
    CHECK ((format = 'pdf') = (script IS NULL))
  );
`;
