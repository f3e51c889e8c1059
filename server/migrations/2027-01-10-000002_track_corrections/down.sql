DROP INDEX members_deleted_index;
ALTER TABLE members DROP COLUMN released_biometric_id;
ALTER TABLE refunds DROP COLUMN replacement_payment_id;
DROP TABLE membership_events;
