-- Shift types. A type is archived, never deleted, because past shifts name it.

CREATE TABLE shift_types (
    id uuid PRIMARY KEY,
    facility_id uuid NOT NULL,
    department_id uuid NOT NULL,
    name text NOT NULL CHECK (length(name) BETWEEN 1 AND 120),
    start_time time NOT NULL,
    end_time time NOT NULL,
    location text NOT NULL CHECK (length(location) <= 120),
    -- The staffing pattern, from Monday to Sunday. A headcount of 0 creates no shift.
    weekday_headcounts integer[] NOT NULL CHECK (
        cardinality(weekday_headcounts) = 7
        AND 0 <= ALL (weekday_headcounts) AND 50 >= ALL (weekday_headcounts)
    ),
    holiday_headcount integer NOT NULL CHECK (holiday_headcount BETWEEN 0 AND 50),
    -- [{"name": ..., "count": ...}]
    required_qualifications jsonb NOT NULL DEFAULT '[]',
    is_archived boolean NOT NULL DEFAULT false,
    UNIQUE (id, department_id),
    FOREIGN KEY (facility_id, department_id) REFERENCES departments (facility_id, id)
);
CREATE INDEX ON shift_types (department_id);

ALTER TABLE shift_types ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE ON shift_types TO koridor_app;
CREATE POLICY facility_select ON shift_types FOR SELECT
    USING (facility_id = (SELECT get_current_facility_id()));
CREATE POLICY manager_all ON shift_types
    USING (department_id = ANY ((SELECT get_managed_department_ids())::uuid[]));

ALTER TABLE shifts ADD shift_type_id uuid,
    ADD FOREIGN KEY (shift_type_id, department_id) REFERENCES shift_types (id, department_id);
ALTER TABLE published_shifts ADD shift_type_id uuid,
    ADD FOREIGN KEY (shift_type_id, department_id) REFERENCES shift_types (id, department_id);

-- A department without a row has the server's defaults.
CREATE TABLE roster_settings (
    department_id uuid PRIMARY KEY,
    facility_id uuid NOT NULL,
    max_hours_in_7_days integer NOT NULL CHECK (max_hours_in_7_days BETWEEN 24 AND 168),
    day_off_request_limit integer NOT NULL CHECK (day_off_request_limit BETWEEN 0 AND 15),
    -- The day of the previous month on which requests close.
    day_off_deadline_day integer NOT NULL CHECK (day_off_deadline_day BETWEEN 1 AND 28),
    FOREIGN KEY (facility_id, department_id) REFERENCES departments (facility_id, id)
);

ALTER TABLE roster_settings ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE ON roster_settings TO koridor_app;
CREATE POLICY facility_select ON roster_settings FOR SELECT
    USING (facility_id = (SELECT get_current_facility_id()));
CREATE POLICY manager_all ON roster_settings
    USING (department_id = ANY ((SELECT get_managed_department_ids())::uuid[]));

-- Rules about people. A restriction has no column for its reason, which is usually health data.

CREATE TABLE work_restrictions (
    id uuid PRIMARY KEY,
    facility_id uuid NOT NULL,
    staff_id uuid NOT NULL,
    kind text NOT NULL CHECK (kind IN ('no_nights', 'no_weekends', 'not_rostered')),
    start_date date NOT NULL,
    end_date date CHECK (end_date >= start_date),
    FOREIGN KEY (facility_id, staff_id) REFERENCES staff (facility_id, id)
);
CREATE INDEX ON work_restrictions (staff_id);

CREATE TABLE qualifications (
    id uuid PRIMARY KEY,
    facility_id uuid NOT NULL,
    staff_id uuid NOT NULL,
    name text NOT NULL CHECK (length(name) BETWEEN 1 AND 120),
    expires_on date,
    -- The expiry date for which the reminder was sent.
    reminded_expiry date,
    FOREIGN KEY (facility_id, staff_id) REFERENCES staff (facility_id, id)
);
CREATE INDEX ON qualifications (staff_id);
CREATE INDEX ON qualifications (expires_on);

CREATE TABLE day_off_requests (
    facility_id uuid NOT NULL,
    staff_id uuid NOT NULL,
    date date NOT NULL,
    PRIMARY KEY (staff_id, date),
    FOREIGN KEY (facility_id, staff_id) REFERENCES staff (facility_id, id)
);

GRANT SELECT, INSERT, UPDATE, DELETE ON work_restrictions, qualifications TO koridor_app;
GRANT SELECT, INSERT, DELETE ON day_off_requests TO koridor_app;

DO $$
DECLARE
    table_name text;
    is_manager text := 'facility_id = (SELECT get_administered_facility_id())
        OR staff_id IN (SELECT list_managed_staff_ids())';
BEGIN
    FOREACH table_name IN ARRAY ARRAY['work_restrictions', 'qualifications'] LOOP
        EXECUTE format('ALTER TABLE %I ENABLE ROW LEVEL SECURITY', table_name);
        EXECUTE format(
            'CREATE POLICY self_select ON %I FOR SELECT
             USING (staff_id = (SELECT get_current_staff_id()))', table_name);
        EXECUTE format('CREATE POLICY manager_all ON %I USING (%s)', table_name, is_manager);
    END LOOP;
    EXECUTE format(
        'CREATE POLICY manager_select ON day_off_requests FOR SELECT USING (%s)', is_manager);
END $$;

ALTER TABLE day_off_requests ENABLE ROW LEVEL SECURITY;
CREATE POLICY self_all ON day_off_requests USING (staff_id = (SELECT get_current_staff_id()));

DROP FUNCTION get_unavailable_time_ranges, get_weekly_hour_limits;

-- Everything that the scheduling rules read about people, as far as row security shows it.
CREATE FUNCTION list_commitments(
    staff_ids uuid[], range_start timestamptz, range_end timestamptz, time_zone text
) RETURNS TABLE (
    staff_id uuid, kind text, start_at timestamptz, end_at timestamptz,
    shift_id uuid, week_id uuid, is_published boolean
)
LANGUAGE plpgsql STABLE SET search_path = public, pg_temp AS $$
DECLARE
    first_date date := range_start AT TIME ZONE time_zone;
    last_date date := range_end AT TIME ZONE time_zone;
BEGIN
    RETURN QUERY
    SELECT s.staff_id, 'shift', s.start_at, s.end_at, s.shift_id, s.week_id, s.is_published
    FROM (
        SELECT a.staff_id, a.start_at, a.end_at, a.shift_id, a.week_id, false AS is_published
        FROM shift_assignments a
        UNION ALL
        SELECT p.staff_id, p.start_at, p.end_at, p.shift_id, p.week_id, true
        FROM published_assignments p
    ) s
    WHERE s.staff_id = ANY (staff_ids) AND s.end_at > range_start AND s.start_at < range_end
        -- The maximum duration implies this condition, which bounds the index scan.
        AND s.end_at < range_end + interval '24 hours'
    UNION ALL
    SELECT
        d.staff_id, d.kind, d.start_date::timestamp AT TIME ZONE time_zone,
        (d.end_date + 1)::timestamp AT TIME ZONE time_zone, NULL, NULL, false
    FROM (
        SELECT l.staff_id, 'leave' AS kind, l.start_date, l.end_date
        FROM leave_requests l WHERE l.status = 'approved'
        UNION ALL
        SELECT a.staff_id, 'absence', a.date, a.date FROM absences a
        UNION ALL
        SELECT r.staff_id, r.kind, r.start_date, coalesce(r.end_date, last_date)
        FROM work_restrictions r
        UNION ALL
        SELECT r.staff_id, 'day_off_request', r.date, r.date FROM day_off_requests r
    ) d
    WHERE d.staff_id = ANY (staff_ids) AND d.end_date >= first_date AND d.start_date <= last_date;
END $$;

-- A manager may assign anyone in the facility, so the rules need rows that row security hides.
-- This returns nothing to a caller who manages no department.
CREATE FUNCTION list_commitments_as_manager(
    staff_ids uuid[], range_start timestamptz, range_end timestamptz, time_zone text
) RETURNS TABLE (
    staff_id uuid, kind text, start_at timestamptz, end_at timestamptz,
    shift_id uuid, week_id uuid, is_published boolean
)
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    IF cardinality(get_managed_department_ids()) > 0 THEN
        RETURN QUERY SELECT * FROM list_commitments(
            ARRAY(
                SELECT id FROM staff
                WHERE id = ANY (staff_ids) AND facility_id = (SELECT get_current_facility_id())
            ),
            range_start, range_end, time_zone);
    END IF;
END $$;

-- Publishing.

-- Who submitted and approved the last publication, which discarding a revision restores.
ALTER TABLE shift_weeks ADD published_submitted_by uuid, ADD published_approver_id uuid,
    ADD FOREIGN KEY (facility_id, published_submitted_by) REFERENCES staff (facility_id, id),
    ADD FOREIGN KEY (facility_id, published_approver_id) REFERENCES staff (facility_id, id);
UPDATE shift_weeks SET published_submitted_by = submitted_by, published_approver_id = approver_id
WHERE published_at IS NOT NULL AND approver_id IS NOT NULL AND note IS NULL;

CREATE OR REPLACE FUNCTION publish_shift_week() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    DELETE FROM published_assignments WHERE week_id = NEW.id;
    DELETE FROM published_shifts
    WHERE week_id = NEW.id AND id NOT IN (SELECT id FROM shifts WHERE week_id = NEW.id);

    -- Remaining shifts are updated in place, so rows that reference them survive.
    UPDATE published_shifts
    SET start_at = shifts.start_at, end_at = shifts.end_at, location = shifts.location,
        headcount = shifts.headcount, shift_type_id = shifts.shift_type_id,
        is_being_revised = false
    FROM shifts
    WHERE shifts.week_id = NEW.id AND published_shifts.week_id = NEW.id
        AND shifts.id = published_shifts.id;

    INSERT INTO published_shifts (
        id, facility_id, department_id, week_id, start_at, end_at, location, headcount,
        shift_type_id
    )
    SELECT
        id, facility_id, department_id, week_id, start_at, end_at, location, headcount,
        shift_type_id
    FROM shifts
    WHERE week_id = NEW.id AND id NOT IN (SELECT id FROM published_shifts WHERE week_id = NEW.id);

    INSERT INTO published_assignments
        (facility_id, department_id, week_id, shift_id, staff_id, role, start_at, end_at)
    SELECT facility_id, department_id, week_id, shift_id, staff_id, role, start_at, end_at
    FROM shift_assignments WHERE week_id = NEW.id;

    UPDATE shift_weeks
    SET published_submitted_by = submitted_by, published_approver_id = approver_id
    WHERE id = NEW.id;
    RETURN NULL;
END $$;

-- Makes the working copy equal to the published one. It needs no approval, since it publishes
-- nothing new. Returns false if the caller has no such revision.
CREATE FUNCTION discard_week_revision(revised_week_id uuid) RETURNS boolean
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    PERFORM FROM shift_weeks
    WHERE id = revised_week_id AND department_id = ANY (get_managed_department_ids())
        AND status <> 'published' AND published_approver_id IS NOT NULL
    FOR UPDATE;
    IF NOT FOUND THEN
        RETURN false;
    END IF;

    DELETE FROM shifts WHERE week_id = revised_week_id;
    INSERT INTO shifts (
        id, facility_id, department_id, week_id, start_at, end_at, location, headcount,
        shift_type_id, updated_at, field_updated_at, version
    )
    SELECT
        id, facility_id, department_id, week_id, start_at, end_at, location, headcount,
        shift_type_id, now(), '{}', 1
    FROM published_shifts WHERE week_id = revised_week_id;
    INSERT INTO shift_assignments
        (facility_id, department_id, week_id, shift_id, staff_id, role, start_at, end_at)
    SELECT facility_id, department_id, week_id, shift_id, staff_id, role, start_at, end_at
    FROM published_assignments WHERE week_id = revised_week_id;

    UPDATE shift_weeks
    SET status = 'published', submitted_by = published_submitted_by,
        approver_id = published_approver_id, note = NULL, version = version + 1, updated_at = now()
    WHERE id = revised_week_id;
    RETURN true;
END $$;

-- What the latest revision that affected a person changed for them. A removed shift may no longer
-- exist, so the row has its times and no foreign key to it.
CREATE TABLE published_changes (
    facility_id uuid NOT NULL,
    department_id uuid NOT NULL,
    week_id uuid NOT NULL,
    staff_id uuid NOT NULL,
    shift_id uuid NOT NULL,
    kind text NOT NULL CHECK (kind IN ('added', 'edited', 'deleted')),
    start_at timestamptz NOT NULL,
    end_at timestamptz NOT NULL,
    PRIMARY KEY (week_id, staff_id, shift_id),
    FOREIGN KEY (week_id, department_id, facility_id)
        REFERENCES shift_weeks (id, department_id, facility_id),
    FOREIGN KEY (facility_id, staff_id) REFERENCES staff (facility_id, id)
);
CREATE INDEX ON published_changes (staff_id, start_at);

ALTER TABLE published_changes ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, DELETE ON published_changes TO koridor_app;
CREATE POLICY self_select ON published_changes FOR SELECT
    USING (staff_id = (SELECT get_current_staff_id()));
CREATE POLICY manager_all ON published_changes
    USING (department_id = ANY ((SELECT get_managed_department_ids())::uuid[]));
