-- The whole department reads a request, so it has no column for a reason.
CREATE TABLE cover_requests (
    id uuid PRIMARY KEY,
    facility_id uuid NOT NULL,
    department_id uuid NOT NULL,
    week_id uuid NOT NULL,
    -- A copy of the published assignment, which colleagues cannot read and a revision may delete.
    shift_id uuid NOT NULL,
    staff_id uuid NOT NULL,
    role text NOT NULL,
    start_at timestamptz NOT NULL,
    end_at timestamptz NOT NULL,
    location text NOT NULL,
    status text NOT NULL CHECK (status IN ('open', 'accepted', 'filled', 'cancelled')),
    replacement_id uuid,
    created_by uuid NOT NULL,
    created_at timestamptz NOT NULL,
    CHECK ((status IN ('accepted', 'filled')) = (replacement_id IS NOT NULL)),
    UNIQUE (id, facility_id),
    FOREIGN KEY (week_id, department_id, facility_id)
        REFERENCES shift_weeks (id, department_id, facility_id),
    FOREIGN KEY (facility_id, staff_id) REFERENCES staff (facility_id, id),
    FOREIGN KEY (facility_id, created_by) REFERENCES staff (facility_id, id)
);
CREATE UNIQUE INDEX cover_requests_assignment_key ON cover_requests (shift_id, staff_id)
    WHERE status IN ('open', 'accepted');
CREATE INDEX ON cover_requests (department_id, end_at);
CREATE INDEX ON cover_requests (staff_id, end_at);
CREATE INDEX ON cover_requests (week_id);

CREATE TABLE cover_offers (
    request_id uuid NOT NULL,
    staff_id uuid NOT NULL,
    facility_id uuid NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (request_id, staff_id),
    FOREIGN KEY (request_id, facility_id) REFERENCES cover_requests (id, facility_id),
    FOREIGN KEY (facility_id, staff_id) REFERENCES staff (facility_id, id)
);

ALTER TABLE cover_requests
    ADD FOREIGN KEY (id, replacement_id) REFERENCES cover_offers (request_id, staff_id);

CREATE FUNCTION resolve_cover_requests() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    UPDATE cover_requests request SET status = 'filled', start_at = p.start_at, end_at = p.end_at
    FROM published_assignments p
    WHERE request.week_id = NEW.id AND request.status = 'accepted'
        AND (p.shift_id, p.staff_id) = (request.shift_id, request.replacement_id);

    -- The revision dropped the replacement, or changed the assignment that colleagues offered for.
    UPDATE cover_requests request SET status = 'cancelled', replacement_id = NULL
    WHERE week_id = NEW.id AND (
        status = 'accepted' OR status = 'open' AND NOT EXISTS (
            SELECT FROM published_assignments p
            WHERE (p.shift_id, p.staff_id, p.start_at, p.end_at)
                = (request.shift_id, request.staff_id, request.start_at, request.end_at)
        )
    );

    UPDATE cover_requests request SET role = p.role, location = shift.location
    FROM published_assignments p JOIN published_shifts shift ON shift.id = p.shift_id
    WHERE request.week_id = NEW.id AND request.status = 'open'
        AND (p.shift_id, p.staff_id) = (request.shift_id, request.staff_id);
    RETURN NULL;
END $$;
-- Triggers fire in name order, so this one sees the rows that "publish" wrote.
CREATE TRIGGER resolve_cover AFTER UPDATE ON shift_weeks FOR EACH ROW
    WHEN (OLD.status <> 'published' AND NEW.status = 'published')
    EXECUTE FUNCTION resolve_cover_requests();

-- A transferred person can no longer read the request, so they could not withdraw the offer.
CREATE FUNCTION withdraw_previous_cover_offers() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    DELETE FROM cover_offers offer USING cover_requests request
    WHERE offer.request_id = request.id AND offer.staff_id = NEW.id
        AND request.department_id = OLD.department_id AND request.status = 'open';
    RETURN NULL;
END $$;

CREATE TRIGGER withdraw_previous_cover_offers AFTER UPDATE OF department_id ON staff
    FOR EACH ROW WHEN (OLD.department_id IS DISTINCT FROM NEW.department_id)
    EXECUTE FUNCTION withdraw_previous_cover_offers();

ALTER TABLE cover_requests ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE (status, replacement_id) ON cover_requests TO koridor_app;
-- The assigned person may belong to another department.
CREATE POLICY reader_select ON cover_requests FOR SELECT USING (
    department_id = ANY ((SELECT get_visible_department_ids())::uuid[])
    OR staff_id = (SELECT get_current_staff_id())
);
CREATE POLICY requester_insert ON cover_requests FOR INSERT WITH CHECK (
    created_by = (SELECT get_current_staff_id()) AND status = 'open'
    AND (staff_id = created_by OR department_id = ANY ((SELECT get_managed_department_ids())::uuid[]))
    AND (week_id, role, start_at, end_at, location) = (
        SELECT p.week_id, p.role, p.start_at, p.end_at, shift.location
        FROM published_assignments p JOIN published_shifts shift ON shift.id = p.shift_id
        WHERE p.shift_id = cover_requests.shift_id AND p.staff_id = cover_requests.staff_id
    )
);
CREATE POLICY requester_update ON cover_requests FOR UPDATE
    USING (staff_id = (SELECT get_current_staff_id()) AND created_by = staff_id AND status = 'open')
    WITH CHECK (staff_id = (SELECT get_current_staff_id()) AND status = 'cancelled');
CREATE POLICY manager_update ON cover_requests FOR UPDATE
    USING (department_id = ANY ((SELECT get_managed_department_ids())::uuid[]) AND status = 'open')
    WITH CHECK (
        department_id = ANY ((SELECT get_managed_department_ids())::uuid[])
        AND status IN ('accepted', 'cancelled')
    );

ALTER TABLE cover_offers ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, DELETE ON cover_offers TO koridor_app;
CREATE POLICY reader_select ON cover_offers FOR SELECT
    USING ((SELECT true FROM cover_requests WHERE id = request_id));
CREATE POLICY colleague_insert ON cover_offers FOR INSERT WITH CHECK (
    staff_id = (SELECT get_current_staff_id())
    AND (
        SELECT status = 'open' AND cover_requests.staff_id <> cover_offers.staff_id
        FROM cover_requests WHERE id = request_id
    )
);
CREATE POLICY colleague_delete ON cover_offers FOR DELETE USING (
    staff_id = (SELECT get_current_staff_id())
    AND (SELECT status = 'open' FROM cover_requests WHERE id = request_id)
);
