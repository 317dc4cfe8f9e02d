export const circle = `
  CREATE TABLE posts (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    seq bigint GENERATED ALWAYS AS IDENTITY,
    parent_id uuid REFERENCES posts ON DELETE CASCADE,
    college_id text NOT NULL,
    author_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    category text,
    rating smallint CHECK (rating BETWEEN 1 AND 5),
    campus text,
    body text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    is_edited boolean NOT NULL DEFAULT false,
    reply_count integer NOT NULL DEFAULT 0,
    state text NOT NULL DEFAULT 'visible' CHECK (state IN ('visible', 'hidden')),
    CHECK ((category IS NULL) = (rating IS NULL))
  );
  CREATE INDEX posts_feed ON posts (college_id, seq) WHERE parent_id IS NULL;
  CREATE INDEX posts_reviews ON posts (college_id, category, seq) WHERE category IS NOT NULL;
  CREATE INDEX posts_replies ON posts (parent_id, seq) WHERE parent_id IS NOT NULL;
  CREATE INDEX posts_hidden ON posts (seq) WHERE state = 'hidden';
  CREATE INDEX ON posts (author_id);

  -- A trigger, so that the count also follows replies that go with a deleted account.
  CREATE FUNCTION count_replies() RETURNS trigger LANGUAGE plpgsql AS $$
  DECLARE
    change integer := (NEW.state IS NOT DISTINCT FROM 'visible')::integer
                    - (OLD.state IS NOT DISTINCT FROM 'visible')::integer;
  BEGIN
    UPDATE posts SET reply_count = reply_count + change WHERE id = coalesce(NEW.parent_id, OLD.parent_id);
    RETURN NULL;
  END $$;
  CREATE TRIGGER count_replies AFTER INSERT OR DELETE OR UPDATE OF state ON posts
    FOR EACH ROW EXECUTE FUNCTION count_replies();

  CREATE TABLE reports (
    post_id uuid REFERENCES posts ON DELETE CASCADE,
    reporter_id uuid REFERENCES accounts ON DELETE CASCADE,
    reason text NOT NULL,
    reported_body text NOT NULL,
    is_dismissed boolean NOT NULL DEFAULT false,
    PRIMARY KEY (post_id, reporter_id)
  );
  CREATE INDEX ON reports (reporter_id);
`;
