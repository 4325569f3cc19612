-- Up Migration

-- Free space lets an update stay in its row's page, and so skip the indexes of unchanged columns.
ALTER TABLE accounts SET (fillfactor = 90);
ALTER TABLE application_counts SET (fillfactor = 90);
ALTER TABLE applications SET (fillfactor = 90);
ALTER TABLE pages SET (fillfactor = 85);
ALTER TABLE profiles SET (fillfactor = 85);
