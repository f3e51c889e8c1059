CREATE TABLE batches (
    gym_id uuid NOT NULL,
    id uuid NOT NULL,
    branch_id uuid NOT NULL,
    name text NOT NULL,
    trainer_id uuid NOT NULL,
    -- ISO weekdays, ascending: 1 is Monday.
    weekdays integer[] NOT NULL CHECK (weekdays <@ '{1,2,3,4,5,6,7}' AND weekdays <> '{}'),
    -- Wall-clock time in the gym's time zone.
    start_time time NOT NULL,
    duration_min integer NOT NULL CHECK (duration_min > 0),
    capacity integer NOT NULL CHECK (capacity BETWEEN 1 AND 500),
    room text,
    -- The last date that may have a slot.
    end_date date,
    -- The last date for which slots have been generated.
    generated_through date NOT NULL,
    PRIMARY KEY (gym_id, id),
    FOREIGN KEY (gym_id, branch_id) REFERENCES branches,
    FOREIGN KEY (gym_id, trainer_id) REFERENCES users (gym_id, id)
);
CREATE INDEX batches_name_index ON batches (gym_id, name, id);

-- The batch's terms are copied, so editing a batch never changes a past slot. A slot is done when
-- it is not cancelled and ends_at has passed; no job has to mark it.
CREATE TABLE slots (
    gym_id uuid NOT NULL,
    id uuid NOT NULL,
    batch_id uuid NOT NULL,
    branch_id uuid NOT NULL,
    name text NOT NULL,
    trainer_id uuid NOT NULL,
    room text,
    -- The date of starts_at in the gym's time zone. It never changes.
    local_date date NOT NULL,
    starts_at timestamptz NOT NULL,
    ends_at timestamptz NOT NULL,
    capacity integer NOT NULL CHECK (capacity BETWEEN 1 AND 500),
    -- trainer_id and capacity were set for this slot alone, so a batch edit keeps them.
    has_substitute boolean NOT NULL DEFAULT false,
    has_own_capacity boolean NOT NULL DEFAULT false,
    -- Bookings that hold a seat: booked_at IS NOT NULL AND cancelled_at IS NULL.
    booked_count integer NOT NULL DEFAULT 0,
    -- Bookings by state. no_show_count includes late cancellations.
    waitlist_count integer NOT NULL DEFAULT 0,
    attended_count integer NOT NULL DEFAULT 0,
    no_show_count integer NOT NULL DEFAULT 0,
    cancelled_at timestamptz,
    cancellation_reason text,
    PRIMARY KEY (gym_id, id),
    UNIQUE (gym_id, batch_id, local_date),
    FOREIGN KEY (gym_id, batch_id) REFERENCES batches,
    FOREIGN KEY (gym_id, branch_id) REFERENCES branches,
    FOREIGN KEY (gym_id, trainer_id) REFERENCES users (gym_id, id),
    CHECK (starts_at < ends_at),
    CONSTRAINT slots_booked_count_check CHECK (booked_count BETWEEN 0 AND capacity)
);
CREATE INDEX slots_date_index ON slots (gym_id, local_date, starts_at, id);
CREATE INDEX slots_branch_date_index ON slots (gym_id, branch_id, local_date, starts_at, id);
CREATE INDEX slots_trainer_date_index ON slots (gym_id, trainer_id, local_date, starts_at, id);

-- A row changes only while its slot is locked.
CREATE TABLE bookings (
    gym_id uuid NOT NULL,
    id uuid NOT NULL,
    slot_id uuid NOT NULL,
    member_id uuid NOT NULL,
    -- A copy of the slot's local_date.
    local_date date NOT NULL,
    state text NOT NULL
        CHECK (state IN ('waitlisted', 'booked', 'cancelled', 'attended', 'no_show')),
    -- The order of the waitlist.
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    is_late_cancellation boolean NOT NULL DEFAULT false,
    -- The attendance that covers an attended booking.
    attendance_id uuid,
    created_by uuid NOT NULL,
    created_at timestamptz NOT NULL,
    -- When the booking got its seat; NULL for a waitlist entry that never did.
    booked_at timestamptz,
    cancelled_at timestamptz,
    PRIMARY KEY (gym_id, id),
    FOREIGN KEY (gym_id, slot_id) REFERENCES slots,
    FOREIGN KEY (gym_id, member_id) REFERENCES members,
    FOREIGN KEY (gym_id, attendance_id) REFERENCES attendance,
    FOREIGN KEY (gym_id, created_by) REFERENCES users (gym_id, id),
    CHECK ((cancelled_at IS NOT NULL) = (state = 'cancelled' OR is_late_cancellation))
);
CREATE UNIQUE INDEX bookings_live_key ON bookings (gym_id, slot_id, member_id)
    WHERE cancelled_at IS NULL;
CREATE INDEX bookings_slot_index ON bookings (gym_id, slot_id, state, sequence_number);
CREATE INDEX bookings_member_index ON bookings (gym_id, member_id, local_date);
-- The rows that change state when their slot has passed.
CREATE INDEX bookings_unsettled_index ON bookings (gym_id, local_date)
    WHERE state = 'waitlisted' OR (state = 'cancelled' AND is_late_cancellation);

CREATE TABLE branch_closures (
    gym_id uuid NOT NULL,
    id uuid NOT NULL,
    branch_id uuid NOT NULL,
    start_date date NOT NULL,
    end_date date NOT NULL,
    reason text NOT NULL,
    extends_plans boolean NOT NULL,
    created_by uuid NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (gym_id, id),
    FOREIGN KEY (gym_id, branch_id) REFERENCES branches,
    FOREIGN KEY (gym_id, created_by) REFERENCES users (gym_id, id),
    CHECK (start_date <= end_date),
    CONSTRAINT branch_closures_no_overlap EXCLUDE USING gist
        (branch_id WITH =, gym_id WITH =, daterange(start_date, end_date, '[]') WITH &&)
);
CREATE INDEX branch_closures_end_date_index ON branch_closures (gym_id, end_date);
