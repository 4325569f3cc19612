-- Up Migration

-- A write appends its change of a count, which is cheaper than updating a row and never waits for
-- another writer. The task `compactRowCounts` merges the rows.
ALTER TABLE row_counts DROP COLUMN id;
DROP INDEX row_counts_table_name_status_idx;

DROP PROCEDURE start_counting_rows;
DROP FUNCTION add_row_count, count_inserted_rows, count_changed_row CASCADE;

CREATE PROCEDURE start_counting_rows(counted_table text, status_column text) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format(
    'CREATE FUNCTION %3$I() RETURNS trigger LANGUAGE plpgsql AS $body$
    BEGIN
      IF TG_OP <> ''INSERT'' THEN INSERT INTO row_counts VALUES (%1$L, OLD.%2$I, -1); END IF;
      IF TG_OP <> ''DELETE'' THEN INSERT INTO row_counts VALUES (%1$L, NEW.%2$I, 1); END IF;
      RETURN NULL;
    END $body$;
    CREATE TRIGGER count_row AFTER INSERT OR DELETE ON %1$I FOR EACH ROW EXECUTE FUNCTION %3$I();
    CREATE TRIGGER count_updated_row AFTER UPDATE OF %2$I ON %1$I
      FOR EACH ROW WHEN (OLD.%2$I <> NEW.%2$I) EXECUTE FUNCTION %3$I();
    DELETE FROM row_counts WHERE table_name = %1$L;
    INSERT INTO row_counts SELECT %1$L, %2$I, count(*) FROM %1$I GROUP BY %2$I',
    counted_table, status_column, 'count_' || counted_table
  );
END $$;

CALL start_counting_rows('accounts', 'kyc_status');
CALL start_counting_rows('pages', 'verification_status');
CALL start_counting_rows('identity_results', 'status');
CALL start_counting_rows('reports', 'status');
CALL start_counting_rows('contact_requests', 'reviewed');
