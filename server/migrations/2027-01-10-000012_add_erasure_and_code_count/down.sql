ALTER TABLE accounts DROP COLUMN sent_code_count;
ALTER TABLE members DROP COLUMN erased_at;
