-- Without these, a filtered page reads and discards the rows of other branches or methods.
CREATE INDEX members_branch_status_index ON members (gym_id, branch_id, status, search_name, id)
    WHERE deleted_at IS NULL;
CREATE INDEX members_branch_due_index ON members (gym_id, branch_id, due_since, id)
    WHERE due_since IS NOT NULL AND deleted_at IS NULL;
CREATE INDEX payments_branch_time_index ON payments (gym_id, branch_id, paid_at, id);
CREATE INDEX payments_method_index ON payments (gym_id, method, paid_at, id);

-- Without this, a page of all branches' attendance sorts the whole day.
CREATE INDEX attendance_date_index ON attendance (gym_id, local_date, check_in, id);

-- The planner counts a search term's matches in this column's histogram. With the default of 100
-- entries, one chance match makes a rare term look common, and the plan then reads every name.
ALTER TABLE members ALTER COLUMN search_name SET STATISTICS 1000;
