-- The first four bytes of a ciphertext, for each key that a worker has encrypted with.
CREATE TABLE encryption_key_ids (
    key_id bytea PRIMARY KEY CHECK (length(key_id) = 4)
);
ALTER TABLE encryption_key_ids ENABLE ROW LEVEL SECURITY;

-- A phone on which a member has signed in. It outlives the session.
CREATE TABLE trusted_phones (
    staff_id uuid NOT NULL REFERENCES staff,
    phone_digest text NOT NULL,
    last_used_at timestamptz NOT NULL,
    PRIMARY KEY (staff_id, phone_digest)
);
ALTER TABLE trusted_phones ENABLE ROW LEVEL SECURITY;

-- A code is checked only for the phone that requested it. Its link works on any phone.
ALTER TABLE login_codes
    DROP COLUMN client_digest,
    ADD COLUMN phone_digest text,
    ADD COLUMN link_digest text UNIQUE;

-- One row for each code request, wrong guess or mail that still counts towards a budget.
CREATE TABLE sign_in_budget_uses (
    id uuid PRIMARY KEY,
    budget_digest text NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sign_in_budget_uses (budget_digest, expires_at);
ALTER TABLE sign_in_budget_uses ENABLE ROW LEVEL SECURITY;
