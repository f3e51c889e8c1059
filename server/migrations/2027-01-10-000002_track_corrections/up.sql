-- What happened to a membership after its sale.
CREATE TABLE membership_events (
    gym_id uuid NOT NULL,
    id uuid NOT NULL,
    member_id uuid NOT NULL,
    membership_id uuid NOT NULL,
    kind text NOT NULL CHECK (kind IN ('frozen', 'unfrozen', 'freeze_removed', 'extended',
        'rescheduled', 'cancelled', 'plan_changed')),
    first_date date,
    last_date date,
    credit_amount numeric(10, 2),
    reason text,
    created_by uuid NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (gym_id, id),
    FOREIGN KEY (gym_id, member_id) REFERENCES members,
    FOREIGN KEY (gym_id, membership_id) REFERENCES memberships,
    FOREIGN KEY (gym_id, created_by) REFERENCES users (gym_id, id)
);
CREATE INDEX membership_events_member_index ON membership_events (gym_id, member_id);

-- A correction inserts its refund before the replacement, so that the new receipt's balance is right.
ALTER TABLE refunds
    ADD COLUMN replacement_payment_id uuid,
    ADD FOREIGN KEY (gym_id, replacement_payment_id) REFERENCES payments
        DEFERRABLE INITIALLY DEFERRED;
CREATE UNIQUE INDEX refunds_replacement_key ON refunds (gym_id, replacement_payment_id)
    WHERE replacement_payment_id IS NOT NULL;

-- The biometric ID that a deletion freed; a restoration takes it back if it is still free.
ALTER TABLE members ADD COLUMN released_biometric_id text;
CREATE INDEX members_deleted_index ON members (gym_id, deleted_at, id) WHERE deleted_at IS NOT NULL;
