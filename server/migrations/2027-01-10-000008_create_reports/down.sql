DROP VIEW revenue_entries, report_figures;
-- CASCADE drops the triggers, and the functions that take or return these types.
DROP FUNCTION record_report_changes, update_membership_outcomes CASCADE;
DROP FUNCTION rebuild_report_totals, merge_report_changes, refresh_membership_outcomes;
DROP TYPE report_fact CASCADE;
DROP TABLE cash_reconciliations, report_totals, report_changes, membership_outcomes CASCADE;
ALTER TABLE memberships DROP COLUMN is_imported, DROP COLUMN cancelled_on;
