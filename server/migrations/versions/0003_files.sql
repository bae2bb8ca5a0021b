CREATE TABLE files (
    id uuid PRIMARY KEY,
    facility_id uuid NOT NULL,
    uploader_id uuid NOT NULL,
    encrypted_name bytea NOT NULL,
    mime_type text NOT NULL CHECK (length(mime_type) <= 255),
    size_bytes integer NOT NULL CHECK (size_bytes > 0),
    width integer CHECK (width > 0),
    height integer CHECK (height > 0),
    is_stored boolean NOT NULL,
    owner_kind text CHECK (owner_kind IN ('conversation', 'staff', 'ticket')),
    owner_id uuid,
    created_at timestamptz NOT NULL,
    CHECK ((width IS NULL) = (height IS NULL)),
    CHECK ((owner_kind IS NULL) = (owner_id IS NULL)),
    CHECK (is_stored OR owner_id IS NULL),
    UNIQUE (id, facility_id),
    FOREIGN KEY (facility_id, uploader_id) REFERENCES staff (facility_id, id)
);
CREATE INDEX ON files (created_at) WHERE owner_id IS NULL;
CREATE INDEX ON files (uploader_id);

-- Each owning domain adds a SELECT policy for its owner_kind. PostgreSQL also applies that policy
-- to the updated row, so a file can be attached only to a record that the uploader reads.
ALTER TABLE files ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE (is_stored, owner_kind, owner_id), DELETE ON files TO koridor_app;
CREATE POLICY uploader_select ON files FOR SELECT
    USING (owner_id IS NULL AND uploader_id = (SELECT get_current_staff_id()));
CREATE POLICY uploader_insert ON files FOR INSERT
    WITH CHECK (owner_id IS NULL AND uploader_id = (SELECT get_current_staff_id()));
CREATE POLICY uploader_update ON files FOR UPDATE
    USING (owner_id IS NULL AND uploader_id = (SELECT get_current_staff_id()))
    WITH CHECK (uploader_id = (SELECT get_current_staff_id()));
-- The owning record's foreign key blocks the delete, so that record's write policy decides.
CREATE POLICY unreferenced_delete ON files FOR DELETE
    USING (owner_id IS NOT NULL AND facility_id = (SELECT get_current_facility_id()));
