-- With branch_id in the index, a page of one branch skips the other branches' payments unread.
DROP INDEX payments_method_index;
CREATE INDEX payments_method_index ON payments (gym_id, method, paid_at, id, branch_id);
