-- The first four bytes of a ciphertext, for each key that a worker has encrypted with.
CREATE TABLE encryption_key_ids (
    key_id bytea PRIMARY KEY CHECK (length(key_id) = 4)
);
ALTER TABLE encryption_key_ids ENABLE ROW LEVEL SECURITY;
