-- A reopened closure closes no day from the date of reopened_at on.
ALTER TABLE branch_closures
    ADD COLUMN reopened_at timestamptz,
    DROP CONSTRAINT branch_closures_no_overlap,
    ADD CONSTRAINT branch_closures_no_overlap EXCLUDE USING gist
        (branch_id WITH =, gym_id WITH =, daterange(start_date, end_date, '[]') WITH &&)
        WHERE (reopened_at IS NULL);

-- A slot that a reopened closure had cancelled. It stays cancelled, keeps its cancelled bookings,
-- and frees its date for a new slot of the batch.
ALTER TABLE slots
    ADD COLUMN is_replaced boolean NOT NULL DEFAULT false,
    ADD CONSTRAINT slots_is_replaced_check CHECK (NOT is_replaced OR cancelled_at IS NOT NULL),
    DROP CONSTRAINT slots_gym_id_batch_id_local_date_key;
CREATE UNIQUE INDEX slots_batch_date_key ON slots (gym_id, batch_id, local_date)
    WHERE NOT is_replaced;

ALTER TABLE membership_events
    -- The closure that caused the event, by its creation or by its reopening.
    ADD COLUMN closure_id uuid,
    ADD FOREIGN KEY (gym_id, closure_id) REFERENCES branch_closures,
    DROP CONSTRAINT membership_events_kind_check,
    ADD CONSTRAINT membership_events_kind_check CHECK (kind IN ('frozen', 'unfrozen',
        'freeze_removed', 'extended', 'extension_removed', 'rescheduled', 'cancelled',
        'plan_changed'));
CREATE INDEX membership_events_closure_index ON membership_events (gym_id, closure_id)
    WHERE closure_id IS NOT NULL;

-- A closure and its extensions were written in one transaction, with one created_at.
UPDATE membership_events AS events SET closure_id = closures.id
FROM branch_closures AS closures
WHERE events.kind = 'extended'
    AND (events.gym_id, events.created_at, events.created_by, events.last_date)
        = (closures.gym_id, closures.created_at, closures.created_by, closures.end_date);
