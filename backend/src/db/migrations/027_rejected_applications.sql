-- Up Migration

-- A rejection ends "Share my details".
UPDATE applications SET share_details = false WHERE share_details AND status = 'rejected';
