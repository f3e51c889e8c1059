-- One row per successful backup. A backup covers every gym of the server.
CREATE TABLE backups (
    created_at timestamptz PRIMARY KEY
);
