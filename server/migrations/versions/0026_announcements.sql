CREATE TABLE announcements (
    id uuid PRIMARY KEY,
    facility_id uuid NOT NULL,
    author_id uuid NOT NULL,
    title text NOT NULL CHECK (length(title) BETWEEN 1 AND 120),
    encrypted_body bytea NOT NULL,
    is_urgent boolean NOT NULL,
    -- The audience. An empty array leaves it unrestricted.
    department_ids uuid[] NOT NULL,
    roles text[] NOT NULL CHECK (roles <@ ARRAY['admin', 'manager', 'staff', 'technician']),
    end_date date NOT NULL,
    end_at timestamptz NOT NULL,
    revision integer NOT NULL CHECK (revision > 0),
    created_at timestamptz NOT NULL,
    corrected_at timestamptz,
    reminded_at timestamptz,
    withdrawn_at timestamptz,
    UNIQUE (id, facility_id),
    FOREIGN KEY (facility_id, author_id) REFERENCES staff (facility_id, id)
);
CREATE INDEX ON announcements (facility_id, created_at, id);
CREATE INDEX ON announcements (facility_id, end_at) WHERE withdrawn_at IS NULL;
CREATE INDEX ON announcements (author_id);

CREATE TABLE announcement_recipients (
    announcement_id uuid NOT NULL,
    staff_id uuid NOT NULL,
    facility_id uuid NOT NULL,
    confirmed_revision integer NOT NULL DEFAULT 0 CHECK (confirmed_revision >= 0),
    confirmed_at timestamptz,
    CHECK ((confirmed_revision = 0) = (confirmed_at IS NULL)),
    PRIMARY KEY (announcement_id, staff_id),
    FOREIGN KEY (announcement_id, facility_id) REFERENCES announcements (id, facility_id),
    FOREIGN KEY (facility_id, staff_id) REFERENCES staff (facility_id, id)
);
CREATE INDEX ON announcement_recipients (staff_id, announcement_id);

ALTER TABLE files
    DROP CONSTRAINT files_owner_kind_check,
    ADD CONSTRAINT files_owner_kind_check CHECK (
        owner_kind IN ('conversation', 'staff', 'ticket', 'asset', 'task', 'announcement')
    );

CREATE TABLE announcement_attachments (
    file_id uuid PRIMARY KEY,
    announcement_id uuid NOT NULL,
    facility_id uuid NOT NULL,
    FOREIGN KEY (announcement_id, facility_id) REFERENCES announcements (id, facility_id),
    FOREIGN KEY (file_id, announcement_id) REFERENCES files (id, owner_id)
);
CREATE INDEX ON announcement_attachments (announcement_id);

-- The policies of announcements and their recipients refer to each other, so they use functions.

CREATE FUNCTION list_received_announcement_ids() RETURNS SETOF uuid
LANGUAGE plpgsql STABLE PARALLEL SAFE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    RETURN QUERY SELECT announcement_id FROM announcement_recipients
    WHERE staff_id = (SELECT get_current_staff_id());
END $$;

CREATE FUNCTION list_editable_announcement_ids() RETURNS SETOF uuid
LANGUAGE plpgsql STABLE PARALLEL SAFE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    RETURN QUERY SELECT id FROM announcements
    WHERE author_id = (SELECT get_current_staff_id())
        OR facility_id = (SELECT get_administered_facility_id());
END $$;

ALTER TABLE announcements ENABLE ROW LEVEL SECURITY;
GRANT
    SELECT,
    INSERT,
    UPDATE (
        title, encrypted_body, is_urgent, end_date, end_at, revision, corrected_at, reminded_at,
        withdrawn_at
    )
ON announcements TO koridor_app;
CREATE POLICY reader_select ON announcements FOR SELECT USING (
    author_id = (SELECT get_current_staff_id())
    OR facility_id = (SELECT get_administered_facility_id())
    OR id IN (SELECT list_received_announcement_ids())
);
CREATE POLICY author_insert ON announcements FOR INSERT WITH CHECK (
    author_id = (SELECT get_current_staff_id())
    AND (
        facility_id = (SELECT get_administered_facility_id())
        OR (department_ids <> '{}' AND department_ids <@ (SELECT get_managed_department_ids()))
    )
);
CREATE POLICY editor_update ON announcements FOR UPDATE USING (
    author_id = (SELECT get_current_staff_id())
    OR facility_id = (SELECT get_administered_facility_id())
);

-- Only update_announcement_recipients adds and removes rows, so nobody can widen an audience.
ALTER TABLE announcement_recipients ENABLE ROW LEVEL SECURITY;
GRANT SELECT, UPDATE (confirmed_revision, confirmed_at) ON announcement_recipients TO koridor_app;
CREATE POLICY reader_select ON announcement_recipients FOR SELECT USING (
    staff_id = (SELECT get_current_staff_id())
    OR announcement_id IN (SELECT list_editable_announcement_ids())
);
CREATE POLICY self_update ON announcement_recipients FOR UPDATE
    USING (staff_id = (SELECT get_current_staff_id()));

ALTER TABLE announcement_attachments ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, DELETE ON announcement_attachments TO koridor_app;
CREATE POLICY reader_select ON announcement_attachments FOR SELECT
    USING (EXISTS (SELECT FROM announcements WHERE id = announcement_id));
CREATE POLICY editor_insert ON announcement_attachments FOR INSERT
    WITH CHECK (announcement_id IN (SELECT list_editable_announcement_ids()));
CREATE POLICY editor_delete ON announcement_attachments FOR DELETE
    USING (announcement_id IN (SELECT list_editable_announcement_ids()));

CREATE POLICY announcement_reader_select ON files FOR SELECT USING (
    owner_kind = 'announcement' AND EXISTS (SELECT FROM announcements a WHERE a.id = owner_id)
);

-- Adds everyone in the audience, and removes those who left it before confirming. Returns who
-- changed. A person calls it for an announcement that they may edit; a job has no identity.
CREATE FUNCTION update_announcement_recipients(target_id uuid)
RETURNS TABLE (changed_staff_id uuid, is_added boolean)
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
    WITH target AS (
        SELECT * FROM announcements
        WHERE id = target_id AND withdrawn_at IS NULL AND end_at > now() AND (
            nullif(current_setting('app.staff_id', true), '') IS NULL
            OR id IN (SELECT list_editable_announcement_ids())
        )
    ), audience AS (
        SELECT s.id, s.facility_id FROM target t JOIN staff s ON s.facility_id = t.facility_id
        WHERE s.is_active AND s.id <> t.author_id
            AND (
                t.department_ids = '{}' OR s.department_id = ANY (t.department_ids)
                -- Uncorrelated, so that it runs once and not for each member of staff.
                OR s.id IN (
                    SELECT staff_id FROM department_managers
                    WHERE department_id IN (SELECT unnest(department_ids) FROM target)
                )
            )
            AND (
                t.roles = '{}'
                OR EXISTS (SELECT FROM staff_roles r WHERE r.staff_id = s.id AND r.role = ANY (t.roles))
            )
    ), added AS (
        INSERT INTO announcement_recipients (announcement_id, staff_id, facility_id)
        SELECT target_id, id, facility_id FROM audience
        WHERE id NOT IN (SELECT staff_id FROM announcement_recipients WHERE announcement_id = target_id)
        ORDER BY id
        ON CONFLICT DO NOTHING
        RETURNING staff_id
    ), removed AS (
        DELETE FROM announcement_recipients
        WHERE announcement_id = (SELECT id FROM target) AND confirmed_revision = 0
            AND staff_id NOT IN (SELECT id FROM audience)
        RETURNING staff_id
    )
    SELECT staff_id, true FROM added UNION ALL SELECT staff_id, false FROM removed
$$;
