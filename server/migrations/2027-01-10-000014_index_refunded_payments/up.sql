CREATE INDEX payments_refunded_index ON payments (gym_id, paid_at, id) WHERE refunded_amount > 0;
