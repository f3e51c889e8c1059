-- The local date on which each daily job last finished.
CREATE TABLE job_runs (
    gym_id uuid NOT NULL REFERENCES gyms,
    job_name text NOT NULL,
    local_date date NOT NULL,
    PRIMARY KEY (gym_id, job_name)
);

CREATE INDEX sessions_expiry_index ON sessions (expires_at);

ALTER TABLE audit_entries ADD COLUMN old_value text, ADD COLUMN new_value text;
CREATE INDEX audit_entries_user_index ON audit_entries (gym_id, user_id, created_at, id);
CREATE INDEX audit_entries_action_index ON audit_entries (gym_id, action, created_at, id);
