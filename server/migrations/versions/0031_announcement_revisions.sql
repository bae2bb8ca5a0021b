-- Who wrote the current revision, once it is no longer the first.
ALTER TABLE announcements
    ADD corrected_by uuid,
    ADD FOREIGN KEY (facility_id, corrected_by) REFERENCES staff (facility_id, id);
GRANT UPDATE (corrected_by) ON announcements TO koridor_app;

UPDATE announcements SET corrected_by = last_correction.actor_id
FROM (
    SELECT DISTINCT ON (1) (details ->> 'announcementId')::uuid AS announcement_id, actor_id
    FROM audit_events WHERE action = 'announcement_corrected'
    ORDER BY 1, created_at DESC
) AS last_correction
WHERE id = last_correction.announcement_id;

-- Every confirmation. announcement_recipients repeats each person's latest one.
CREATE TABLE announcement_confirmations (
    announcement_id uuid NOT NULL,
    staff_id uuid NOT NULL,
    revision integer NOT NULL CHECK (revision > 0),
    facility_id uuid NOT NULL,
    confirmed_at timestamptz NOT NULL,
    PRIMARY KEY (announcement_id, staff_id, revision),
    FOREIGN KEY (announcement_id, staff_id) REFERENCES announcement_recipients,
    FOREIGN KEY (facility_id, staff_id) REFERENCES staff (facility_id, id)
);
CREATE INDEX ON announcement_confirmations (staff_id);

INSERT INTO announcement_confirmations
SELECT announcement_id, staff_id, confirmed_revision, facility_id, confirmed_at
FROM announcement_recipients WHERE confirmed_revision > 0;

ALTER TABLE announcement_confirmations ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT ON announcement_confirmations TO koridor_app;
CREATE POLICY reader_select ON announcement_confirmations FOR SELECT USING (
    staff_id = (SELECT get_current_staff_id())
    OR announcement_id IN (SELECT list_editable_announcement_ids())
);
CREATE POLICY self_insert ON announcement_confirmations FOR INSERT WITH CHECK (
    staff_id = (SELECT get_current_staff_id())
    AND revision <= (SELECT a.revision FROM announcements a WHERE a.id = announcement_id)
);

-- The texts that corrections replaced. The current one is in announcements.
CREATE TABLE announcement_revisions (
    announcement_id uuid NOT NULL,
    revision integer NOT NULL CHECK (revision > 0),
    facility_id uuid NOT NULL,
    author_id uuid NOT NULL,
    title text NOT NULL CHECK (length(title) BETWEEN 1 AND 120),
    encrypted_body bytea NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (announcement_id, revision),
    FOREIGN KEY (announcement_id, facility_id) REFERENCES announcements (id, facility_id),
    FOREIGN KEY (facility_id, author_id) REFERENCES staff (facility_id, id)
);
CREATE INDEX ON announcement_revisions (author_id);

-- A correction may remove what should never have been sent, so a recipient keeps only the
-- revisions that they confirmed.
ALTER TABLE announcement_revisions ENABLE ROW LEVEL SECURITY;
GRANT SELECT ON announcement_revisions TO koridor_app;
CREATE POLICY reader_select ON announcement_revisions FOR SELECT USING (
    announcement_id IN (SELECT list_editable_announcement_ids())
    OR EXISTS (
        SELECT FROM announcement_confirmations c
        WHERE c.announcement_id = announcement_revisions.announcement_id
            AND c.staff_id = (SELECT get_current_staff_id())
            AND c.revision = announcement_revisions.revision
    )
);

CREATE FUNCTION store_announcement_revision() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    INSERT INTO announcement_revisions VALUES (
        OLD.id, OLD.revision, OLD.facility_id, coalesce(OLD.corrected_by, OLD.author_id), OLD.title,
        OLD.encrypted_body, coalesce(OLD.corrected_at, OLD.created_at)
    );
    RETURN NULL;
END $$;

-- Erasure and key rotation rewrite a text without changing its revision.
CREATE TRIGGER store_revision AFTER UPDATE OF revision ON announcements
FOR EACH ROW WHEN (NEW.revision <> OLD.revision) EXECUTE FUNCTION store_announcement_revision();

-- An attachment belongs to a range of revisions, which is open until a correction removes it.
ALTER TABLE announcement_attachments
    ADD first_revision integer NOT NULL DEFAULT 1,
    ADD last_revision integer,
    ADD CHECK (last_revision >= first_revision);
UPDATE announcement_attachments SET first_revision = a.revision
FROM announcements a WHERE a.id = announcement_id AND a.revision > 1;

REVOKE DELETE ON announcement_attachments FROM koridor_app;
GRANT UPDATE (last_revision) ON announcement_attachments TO koridor_app;
DROP POLICY editor_delete ON announcement_attachments;
CREATE POLICY editor_update ON announcement_attachments FOR UPDATE
    USING (last_revision IS NULL AND announcement_id IN (SELECT list_editable_announcement_ids()))
    WITH CHECK (true);
ALTER POLICY reader_select ON announcement_attachments USING (
    EXISTS (SELECT FROM announcements WHERE id = announcement_id)
    AND (
        last_revision IS NULL
        OR announcement_id IN (SELECT list_editable_announcement_ids())
        OR EXISTS (
            SELECT FROM announcement_confirmations c
            WHERE c.announcement_id = announcement_attachments.announcement_id
                AND c.staff_id = (SELECT get_current_staff_id())
                AND c.revision BETWEEN first_revision AND last_revision
        )
    )
);

-- A function, so that reading any other file does not prepare the policies of these tables.
-- Attaching a file returns it before its attachment row exists, hence the second condition.
CREATE FUNCTION can_read_announcement_file(target_id uuid, target_file_id uuid) RETURNS boolean
LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN EXISTS (SELECT FROM announcement_attachments WHERE file_id = target_file_id)
        OR target_id IN (SELECT list_editable_announcement_ids());
END $$;

ALTER POLICY announcement_reader_select ON files
    USING (owner_kind = 'announcement' AND can_read_announcement_file(owner_id, id));
