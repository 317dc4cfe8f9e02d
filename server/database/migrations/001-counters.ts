export const counters = `
  CREATE TABLE counters (
    key text PRIMARY KEY,
    count bigint NOT NULL,
    expires_at timestamptz NOT NULL
  );
`;
