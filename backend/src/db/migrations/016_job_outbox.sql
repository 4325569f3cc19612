-- Up Migration

-- Jobs that are committed and not yet in graphile-worker's queue. See jobs/outbox.js.
CREATE TABLE job_outbox (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  task text NOT NULL,
  payload json NOT NULL,
  priority smallint NOT NULL
);
