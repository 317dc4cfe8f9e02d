export const accounts = `
  CREATE TABLE accounts (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text UNIQUE,
    mobile text UNIQUE,
    nickname text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    CHECK (email IS NOT NULL OR mobile IS NOT NULL)
  );

  CREATE TABLE sessions (
    token_hash text PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
  );
  CREATE INDEX ON sessions (account_id);

  CREATE TABLE codes (
    key text PRIMARY KEY,
    code_hash text NOT NULL,
    guesses_left integer NOT NULL,
    expires_at timestamptz NOT NULL
  );

  CREATE TABLE blocks (
    blocker_id uuid REFERENCES accounts ON DELETE CASCADE,
    blocked_id uuid REFERENCES accounts ON DELETE CASCADE,
    PRIMARY KEY (blocker_id, blocked_id)
  );
  CREATE INDEX ON blocks (blocked_id);
`;
