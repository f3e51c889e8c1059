-- The change log behind the desk's offline copy of a branch's members.
--
-- A write only marks an entry. A sync request numbers the marked entries that have committed, one
-- request per branch at a time, so revisions appear in order however the writes commit.
CREATE TABLE directory_revisions (
    gym_id uuid NOT NULL,
    branch_id uuid NOT NULL,
    revision bigint NOT NULL,
    -- Random. After an older backup is restored, a reused revision number has another token.
    token uuid NOT NULL,
    PRIMARY KEY (gym_id, branch_id, revision),
    FOREIGN KEY (gym_id, branch_id) REFERENCES branches
);

-- One row for each branch that a member has ever belonged to.
CREATE TABLE directory_entries (
    gym_id uuid NOT NULL,
    branch_id uuid NOT NULL,
    member_id uuid NOT NULL,
    -- NULL from a change of the member until a sync request numbers it.
    revision bigint,
    PRIMARY KEY (gym_id, branch_id, member_id),
    FOREIGN KEY (gym_id, member_id) REFERENCES members
);
CREATE INDEX directory_entries_revision_index
    ON directory_entries (gym_id, branch_id, revision, member_id);

CREATE FUNCTION mark_directory_entries() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP = 'INSERT' THEN
        INSERT INTO directory_entries SELECT gym_id, branch_id, id FROM new_rows;
    ELSE
        -- An entry that is already marked is still locked, so it is not numbered before commit.
        INSERT INTO directory_entries AS entries
        SELECT gym_id, branch_id, id FROM new_rows
        UNION
        SELECT gym_id, branch_id, id FROM old_rows
        ON CONFLICT (gym_id, branch_id, member_id) DO UPDATE SET revision = NULL
        WHERE entries.revision IS NOT NULL;
    END IF;
    RETURN NULL;
END
$$;
CREATE TRIGGER directory_entries_after_insert AFTER INSERT ON members
    REFERENCING NEW TABLE AS new_rows
    FOR EACH STATEMENT EXECUTE FUNCTION mark_directory_entries();
CREATE TRIGGER directory_entries_after_update AFTER UPDATE ON members
    REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows
    FOR EACH STATEMENT EXECUTE FUNCTION mark_directory_entries();

INSERT INTO directory_entries SELECT gym_id, branch_id, id FROM members;
