-- The local date of the spreadsheet import that created the member. The reminder job does not
-- catch up on what fell due before it.
ALTER TABLE members ADD COLUMN imported_on date;

CREATE TABLE notifications (
    gym_id uuid NOT NULL,
    id uuid NOT NULL,
    -- The employee addressed. When NULL the recipient is whoever signs in for member_id, so a
    -- corrected e-mail address takes the member's notifications with it.
    user_id uuid,
    member_id uuid,
    kind text NOT NULL,
    title text NOT NULL,
    body text NOT NULL,
    slot_id uuid,
    slot_date date,
    channel text NOT NULL CHECK (channel IN ('pending', 'app', 'email', 'none')),
    created_at timestamptz NOT NULL,
    read_at timestamptz,
    PRIMARY KEY (gym_id, id),
    FOREIGN KEY (gym_id, user_id) REFERENCES users (gym_id, id),
    FOREIGN KEY (gym_id, member_id) REFERENCES members,
    CHECK (user_id IS NOT NULL OR member_id IS NOT NULL)
);
CREATE INDEX notifications_member_index ON notifications (gym_id, member_id, created_at, id)
    WHERE member_id IS NOT NULL;
CREATE INDEX notifications_user_index ON notifications (gym_id, user_id, created_at, id)
    WHERE user_id IS NOT NULL;
CREATE INDEX notifications_user_unread_index ON notifications (gym_id, user_id)
    WHERE user_id IS NOT NULL AND read_at IS NULL;

-- A user with no row has everything switched on.
CREATE TABLE notification_preferences (
    gym_id uuid NOT NULL,
    user_id uuid NOT NULL,
    due_emails boolean NOT NULL,
    renewal_emails boolean NOT NULL,
    class_emails boolean NOT NULL,
    expiry_alerts boolean NOT NULL,
    class_alerts boolean NOT NULL,
    PRIMARY KEY (gym_id, user_id),
    FOREIGN KEY (gym_id, user_id) REFERENCES users (gym_id, id)
);

-- E-mail that has not been sent yet. The address and the text are looked up at each attempt.
CREATE TABLE mail_outbox (
    gym_id uuid NOT NULL,
    id uuid NOT NULL,
    notification_id uuid,
    invited_user_id uuid,
    attempt_count integer NOT NULL,
    next_attempt_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (gym_id, id),
    UNIQUE (gym_id, notification_id),
    FOREIGN KEY (gym_id, notification_id) REFERENCES notifications ON DELETE CASCADE,
    FOREIGN KEY (gym_id, invited_user_id) REFERENCES users (gym_id, id),
    CHECK (num_nonnulls(notification_id, invited_user_id) = 1)
);
CREATE INDEX mail_outbox_next_attempt_index ON mail_outbox (next_attempt_at);

-- The primary key alone prevents a second reminder of a kind on one date.
CREATE TABLE reminders (
    gym_id uuid NOT NULL,
    member_id uuid NOT NULL,
    kind text NOT NULL CHECK (kind IN ('due', 'renewal')),
    local_date date NOT NULL,
    -- The end date that a renewal reminder announced.
    end_date date,
    notification_id uuid NOT NULL,
    sent_at timestamptz NOT NULL,
    PRIMARY KEY (gym_id, member_id, kind, local_date),
    FOREIGN KEY (gym_id, member_id) REFERENCES members,
    FOREIGN KEY (gym_id, notification_id) REFERENCES notifications
        ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX reminders_notification_index ON reminders (gym_id, notification_id);

-- Not hashed, because every phone of the member has to display the same token.
CREATE TABLE check_in_tokens (
    gym_id uuid NOT NULL,
    member_id uuid NOT NULL,
    token text NOT NULL,
    PRIMARY KEY (gym_id, member_id),
    UNIQUE (gym_id, token),
    FOREIGN KEY (gym_id, member_id) REFERENCES members
);
