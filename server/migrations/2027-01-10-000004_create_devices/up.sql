-- A device has a serial number if it speaks ADMS, and a key if it posts JSON.
CREATE TABLE devices (
    gym_id uuid NOT NULL,
    id uuid NOT NULL,
    branch_id uuid NOT NULL,
    name text NOT NULL,
    direction text NOT NULL CHECK (direction IN ('entry', 'exit', 'both')),
    serial_number text,
    key_hash bytea,
    pinned_address text,
    -- The last other address that used serial_number. Refused until staff approve it.
    pending_address text,
    -- The UTC offset sent in the last handshake, and the one that a CHECK command was sent for.
    utc_offset_seconds integer,
    announced_offset_seconds integer,
    fault text CHECK (fault IN ('wrong_clock', 'wrong_mode')),
    last_seen_at timestamptz,
    created_at timestamptz NOT NULL,
    removed_at timestamptz,
    PRIMARY KEY (gym_id, id),
    FOREIGN KEY (gym_id, branch_id) REFERENCES branches,
    CHECK ((serial_number IS NULL) <> (key_hash IS NULL))
);
CREATE UNIQUE INDEX devices_serial_number_key ON devices (serial_number) WHERE removed_at IS NULL;
CREATE UNIQUE INDEX devices_key_hash_key ON devices (key_hash);

CREATE TABLE punches (
    gym_id uuid NOT NULL,
    device_id uuid NOT NULL,
    biometric_id text NOT NULL,
    -- The time as sent: local for ADMS, UTC for JSON. It is the key instead of punched_at, so that
    -- a punch sent again after a change of UTC offset is still a repeat.
    device_time timestamp NOT NULL,
    punched_at timestamptz NOT NULL,
    branch_id uuid NOT NULL,
    direction text NOT NULL CHECK (direction IN ('entry', 'exit', 'both')),
    status text NOT NULL CHECK (status IN
        ('matched', 'undone', 'unmatched', 'ignored', 'before_registration', 'in_future')),
    member_id uuid,
    received_at timestamptz NOT NULL,
    PRIMARY KEY (gym_id, device_id, biometric_id, device_time),
    FOREIGN KEY (gym_id, device_id) REFERENCES devices,
    FOREIGN KEY (gym_id, member_id) REFERENCES members,
    CHECK ((status IN ('matched', 'undone')) = (member_id IS NOT NULL))
);
CREATE INDEX punches_member_index ON punches (gym_id, member_id, punched_at)
    WHERE member_id IS NOT NULL;
CREATE INDEX punches_unmatched_index ON punches (gym_id, branch_id, biometric_id)
    WHERE status = 'unmatched';
CREATE INDEX punches_flagged_index
    ON punches (gym_id, device_id, received_at, device_time, biometric_id)
    WHERE status IN ('before_registration', 'in_future');

-- One row for the punches with status 'unmatched' of each biometric ID.
CREATE TABLE unmatched_punches (
    gym_id uuid NOT NULL,
    branch_id uuid NOT NULL,
    biometric_id text NOT NULL,
    punch_count integer NOT NULL,
    last_punched_at timestamptz NOT NULL,
    is_ignored boolean NOT NULL DEFAULT false,
    PRIMARY KEY (gym_id, branch_id, biometric_id),
    FOREIGN KEY (gym_id, branch_id) REFERENCES branches
);
CREATE INDEX unmatched_punches_time_index
    ON unmatched_punches (gym_id, branch_id, is_ignored, last_punched_at);

CREATE TABLE unreadable_punches (
    gym_id uuid NOT NULL,
    device_id uuid NOT NULL,
    line text NOT NULL,
    received_at timestamptz NOT NULL,
    PRIMARY KEY (gym_id, device_id, line),
    FOREIGN KEY (gym_id, device_id) REFERENCES devices
);
CREATE INDEX unreadable_punches_time_index
    ON unreadable_punches (gym_id, device_id, received_at, line);

CREATE INDEX attendance_flagged_index ON attendance (gym_id, member_id) WHERE is_flagged;
