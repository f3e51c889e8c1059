-- When a staff user last found another branch's member by pass or phone number. It lets that user
-- fetch the member's photo.
CREATE TABLE visitor_lookups (
    gym_id uuid NOT NULL,
    member_id uuid NOT NULL,
    user_id uuid NOT NULL,
    looked_up_at timestamptz NOT NULL,
    PRIMARY KEY (gym_id, member_id, user_id),
    FOREIGN KEY (gym_id, member_id) REFERENCES members,
    FOREIGN KEY (gym_id, user_id) REFERENCES users (gym_id, id)
);
