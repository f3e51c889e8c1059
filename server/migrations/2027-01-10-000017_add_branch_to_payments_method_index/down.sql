DROP INDEX payments_method_index;
CREATE INDEX payments_method_index ON payments (gym_id, method, paid_at, id);
