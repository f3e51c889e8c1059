ALTER TABLE members
    ADD COLUMN erased_at timestamptz,
    ADD CHECK (erased_at IS NULL OR deleted_at IS NOT NULL);

-- The codes mailed since the account last had no valid code.
ALTER TABLE accounts ADD COLUMN sent_code_count integer NOT NULL DEFAULT 0;
