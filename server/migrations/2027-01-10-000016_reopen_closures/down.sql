DELETE FROM membership_events WHERE kind = 'extension_removed';
ALTER TABLE membership_events
    DROP COLUMN closure_id,
    DROP CONSTRAINT membership_events_kind_check,
    ADD CONSTRAINT membership_events_kind_check CHECK (kind IN ('frozen', 'unfrozen',
        'freeze_removed', 'extended', 'rescheduled', 'cancelled', 'plan_changed'));

DELETE FROM bookings WHERE (gym_id, slot_id) IN (SELECT gym_id, id FROM slots WHERE is_replaced);
DELETE FROM slots WHERE is_replaced;
ALTER TABLE slots DROP COLUMN is_replaced, ADD UNIQUE (gym_id, batch_id, local_date);

DELETE FROM branch_closures WHERE reopened_at IS NOT NULL;
ALTER TABLE branch_closures
    DROP CONSTRAINT branch_closures_no_overlap,
    DROP COLUMN reopened_at,
    ADD CONSTRAINT branch_closures_no_overlap EXCLUDE USING gist
        (branch_id WITH =, gym_id WITH =, daterange(start_date, end_date, '[]') WITH &&);
