-- A passkey belongs to an account, so it signs in to every gym of that address.
CREATE TABLE passkeys (
    id uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    -- SHA-256 of the credential id, which is stored nowhere.
    credential_id_hash bytea NOT NULL UNIQUE,
    -- JSON: the public key, the signature counter and the flags.
    credential text NOT NULL,
    name text NOT NULL,
    created_at timestamptz NOT NULL,
    last_used_at timestamptz
);
CREATE INDEX passkeys_account_index ON passkeys (account_id);

-- A challenge that was issued and not answered yet.
CREATE TABLE passkey_ceremonies (
    id uuid PRIMARY KEY,
    -- The account that registers a passkey; NULL for a sign-in.
    account_id uuid REFERENCES accounts ON DELETE CASCADE,
    state text NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX passkey_ceremonies_expiry_index ON passkey_ceremonies (expires_at);
