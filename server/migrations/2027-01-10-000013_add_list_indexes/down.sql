ALTER TABLE members ALTER COLUMN search_name SET STATISTICS -1;
DROP INDEX members_branch_status_index, members_branch_due_index, payments_branch_time_index,
    payments_method_index, attendance_date_index;
