DROP FUNCTION mark_directory_entries CASCADE;
DROP TABLE directory_entries, directory_revisions;
