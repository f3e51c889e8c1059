DROP INDEX audit_entries_action_index, audit_entries_user_index, sessions_expiry_index;
ALTER TABLE audit_entries DROP COLUMN old_value, DROP COLUMN new_value;
DROP TABLE job_runs;
