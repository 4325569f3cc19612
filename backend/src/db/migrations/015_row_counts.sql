-- Up Migration

-- The exact number of rows in a table by status, for the moderators' overview. A count is the sum of
-- its rows here: it has as many as it has had concurrent writers, so that no writer waits for another.
CREATE TABLE row_counts (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  table_name text NOT NULL,
  status text NOT NULL,
  row_count integer NOT NULL
);
CREATE INDEX ON row_counts (table_name, status);

CREATE FUNCTION add_row_count(counted_table text, counted_status text, delta bigint) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  UPDATE row_counts SET row_count = row_count + delta WHERE id = (
    SELECT id FROM row_counts WHERE table_name = counted_table AND status = counted_status
    LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED
  );
  IF NOT FOUND THEN
    INSERT INTO row_counts (table_name, status, row_count) VALUES (counted_table, counted_status, delta);
  END IF;
END $$;

-- Both trigger functions take the name of the status column. Inserts are counted per statement, so
-- that a bulk load updates each count once.
CREATE FUNCTION count_inserted_rows() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM add_row_count(TG_TABLE_NAME, status, count(*))
  FROM (SELECT to_jsonb(inserted_rows) ->> TG_ARGV[0] AS status FROM inserted_rows) AS statuses
  GROUP BY status;
  RETURN NULL;
END $$;

CREATE FUNCTION count_changed_row() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  old_status text := to_jsonb(OLD) ->> TG_ARGV[0];
  new_status text := to_jsonb(NEW) ->> TG_ARGV[0];
BEGIN
  PERFORM add_row_count(TG_TABLE_NAME, old_status, -1);
  IF TG_OP = 'UPDATE' THEN PERFORM add_row_count(TG_TABLE_NAME, new_status, 1); END IF;
  RETURN NULL;
END $$;

CREATE PROCEDURE start_counting_rows(counted_table text, status_column text) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format(
    'CREATE TRIGGER count_inserted_rows AFTER INSERT ON %1$I REFERENCING NEW TABLE AS inserted_rows
      FOR EACH STATEMENT EXECUTE FUNCTION count_inserted_rows(%2$L);
    CREATE TRIGGER count_updated_row AFTER UPDATE OF %2$I ON %1$I
      FOR EACH ROW WHEN (OLD.%2$I <> NEW.%2$I) EXECUTE FUNCTION count_changed_row(%2$L);
    CREATE TRIGGER count_deleted_row AFTER DELETE ON %1$I
      FOR EACH ROW EXECUTE FUNCTION count_changed_row(%2$L);
    SELECT add_row_count(%1$L, %2$I::text, count(*)) FROM %1$I GROUP BY %2$I',
    counted_table, status_column
  );
END $$;

CALL start_counting_rows('accounts', 'kyc_status');
CALL start_counting_rows('pages', 'verification_status');
CALL start_counting_rows('identity_results', 'status');
CALL start_counting_rows('reports', 'status');
CALL start_counting_rows('contact_requests', 'reviewed');
