-- The working copy, which only managers read.

CREATE TABLE shift_weeks (
    id uuid PRIMARY KEY,
    facility_id uuid NOT NULL,
    department_id uuid NOT NULL,
    week_start date NOT NULL CHECK (extract(isodow FROM week_start) = 1),
    status text NOT NULL CHECK (status IN ('draft', 'submitted', 'published', 'returned')),
    submitted_by uuid,
    submitted_at timestamptz,
    approver_id uuid,
    note text CHECK (length(note) BETWEEN 1 AND 1000),
    published_at timestamptz,
    updated_at timestamptz NOT NULL,
    version integer NOT NULL,
    CONSTRAINT shift_weeks_approver_check CHECK (approver_id <> submitted_by),
    CHECK (status = 'draft' OR (submitted_by IS NOT NULL AND submitted_at IS NOT NULL)),
    CHECK (status <> 'published' OR (approver_id IS NOT NULL AND published_at IS NOT NULL)),
    CHECK (status <> 'returned' OR (approver_id IS NOT NULL AND note IS NOT NULL)),
    UNIQUE (department_id, week_start),
    UNIQUE (id, department_id, facility_id),
    FOREIGN KEY (facility_id, department_id) REFERENCES departments (facility_id, id),
    FOREIGN KEY (facility_id, submitted_by) REFERENCES staff (facility_id, id),
    FOREIGN KEY (facility_id, approver_id) REFERENCES staff (facility_id, id)
);
CREATE INDEX ON shift_weeks (facility_id, status);

CREATE TABLE shifts (
    id uuid PRIMARY KEY,
    facility_id uuid NOT NULL,
    department_id uuid NOT NULL,
    week_id uuid NOT NULL,
    start_at timestamptz NOT NULL,
    end_at timestamptz NOT NULL,
    location text NOT NULL CHECK (length(location) <= 120),
    headcount integer NOT NULL CHECK (headcount BETWEEN 1 AND 50),
    updated_at timestamptz NOT NULL,
    field_updated_at jsonb NOT NULL,
    version integer NOT NULL,
    CONSTRAINT shifts_duration_check
        CHECK (end_at > start_at AND end_at - start_at <= interval '24 hours'),
    UNIQUE (id, week_id, department_id, facility_id, start_at, end_at),
    FOREIGN KEY (week_id, department_id, facility_id)
        REFERENCES shift_weeks (id, department_id, facility_id)
);
CREATE INDEX ON shifts (week_id);
CREATE INDEX ON shifts (department_id, start_at);

CREATE TABLE shift_assignments (
    facility_id uuid NOT NULL,
    department_id uuid NOT NULL,
    week_id uuid NOT NULL,
    shift_id uuid NOT NULL,
    staff_id uuid NOT NULL,
    role text NOT NULL CHECK (role IN ('leader', 'participant', 'supervisor')),
    -- The shift's times, for the exclusion constraint. The foreign key keeps them current.
    start_at timestamptz NOT NULL,
    end_at timestamptz NOT NULL,
    PRIMARY KEY (shift_id, staff_id),
    CONSTRAINT shift_assignments_overlap
        EXCLUDE USING gist (staff_id WITH =, tstzrange(start_at, end_at) WITH &&),
    FOREIGN KEY (shift_id, week_id, department_id, facility_id, start_at, end_at)
        REFERENCES shifts (id, week_id, department_id, facility_id, start_at, end_at)
        ON UPDATE CASCADE ON DELETE CASCADE,
    FOREIGN KEY (facility_id, staff_id) REFERENCES staff (facility_id, id)
);
CREATE UNIQUE INDEX shift_assignments_leader_key ON shift_assignments (shift_id)
    WHERE role = 'leader';
CREATE INDEX ON shift_assignments (week_id);
CREATE INDEX ON shift_assignments (staff_id, end_at);

-- The last approved version of each week. A shift keeps the id of its working copy.

CREATE TABLE published_shifts (
    id uuid PRIMARY KEY,
    facility_id uuid NOT NULL,
    department_id uuid NOT NULL,
    week_id uuid NOT NULL,
    start_at timestamptz NOT NULL,
    end_at timestamptz NOT NULL,
    location text NOT NULL,
    headcount integer NOT NULL,
    is_being_revised boolean NOT NULL DEFAULT false,
    UNIQUE (id, facility_id),
    FOREIGN KEY (week_id, department_id, facility_id)
        REFERENCES shift_weeks (id, department_id, facility_id)
);
CREATE INDEX ON published_shifts (week_id);
CREATE INDEX ON published_shifts (department_id, start_at);

CREATE TABLE published_assignments (
    facility_id uuid NOT NULL,
    department_id uuid NOT NULL,
    week_id uuid NOT NULL,
    shift_id uuid NOT NULL,
    staff_id uuid NOT NULL,
    role text NOT NULL,
    start_at timestamptz NOT NULL,
    end_at timestamptz NOT NULL,
    PRIMARY KEY (shift_id, staff_id),
    CONSTRAINT published_assignments_overlap
        EXCLUDE USING gist (staff_id WITH =, tstzrange(start_at, end_at) WITH &&),
    FOREIGN KEY (shift_id, facility_id) REFERENCES published_shifts (id, facility_id),
    FOREIGN KEY (facility_id, staff_id) REFERENCES staff (facility_id, id)
);
CREATE INDEX ON published_assignments (week_id);
CREATE INDEX ON published_assignments (staff_id, end_at) INCLUDE (shift_id);
CREATE INDEX ON published_assignments (department_id, start_at);

-- Publishing. The restricted role cannot write the published tables; only these triggers do.

CREATE FUNCTION publish_shift_week() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    DELETE FROM published_assignments WHERE week_id = NEW.id;
    DELETE FROM published_shifts
    WHERE week_id = NEW.id AND id NOT IN (SELECT id FROM shifts WHERE week_id = NEW.id);

    -- Remaining shifts are updated in place, so rows that reference them survive.
    UPDATE published_shifts
    SET start_at = shifts.start_at, end_at = shifts.end_at, location = shifts.location,
        headcount = shifts.headcount, is_being_revised = false
    FROM shifts
    WHERE shifts.week_id = NEW.id AND published_shifts.week_id = NEW.id
        AND shifts.id = published_shifts.id;

    INSERT INTO published_shifts
        (id, facility_id, department_id, week_id, start_at, end_at, location, headcount)
    SELECT id, facility_id, department_id, week_id, start_at, end_at, location, headcount
    FROM shifts
    WHERE week_id = NEW.id AND id NOT IN (SELECT id FROM published_shifts WHERE week_id = NEW.id);

    INSERT INTO published_assignments
        (facility_id, department_id, week_id, shift_id, staff_id, role, start_at, end_at)
    SELECT facility_id, department_id, week_id, shift_id, staff_id, role, start_at, end_at
    FROM shift_assignments WHERE week_id = NEW.id;
    RETURN NULL;
END $$;
CREATE TRIGGER publish AFTER UPDATE ON shift_weeks FOR EACH ROW
    WHEN (OLD.status <> 'published' AND NEW.status = 'published')
    EXECUTE FUNCTION publish_shift_week();

CREATE FUNCTION mark_shifts_as_being_revised() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    UPDATE published_shifts SET is_being_revised = true WHERE week_id = NEW.id;
    RETURN NULL;
END $$;
CREATE TRIGGER mark_revision AFTER UPDATE ON shift_weeks FOR EACH ROW
    WHEN (OLD.status = 'published' AND NEW.status <> 'published')
    EXECUTE FUNCTION mark_shifts_as_being_revised();

-- With shift_weeks_approver_check, this makes publishing take two different people.
CREATE FUNCTION limit_shift_week_update() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    column_names text[] := ARRAY['status', 'version', 'updated_at'];
BEGIN
    IF NEW.status = 'submitted' AND OLD.status IN ('draft', 'returned')
        AND NEW.submitted_by = get_current_staff_id() THEN
        column_names := column_names || ARRAY['submitted_by', 'submitted_at', 'approver_id', 'note'];
    ELSIF NEW.status IN ('published', 'returned') AND OLD.status = 'submitted'
        AND NEW.approver_id = get_current_staff_id() THEN
        column_names := column_names || ARRAY['approver_id', 'note', 'published_at'];
    ELSIF NEW.status <> 'draft' THEN
        RAISE insufficient_privilege USING MESSAGE = format(
            'this actor cannot change status from %s to %s', OLD.status, NEW.status);
    END IF;
    PERFORM require_only_changed(OLD, NEW, column_names);
    RETURN NEW;
END $$;
CREATE TRIGGER limit_update BEFORE UPDATE ON shift_weeks
    FOR EACH ROW WHEN (current_user = 'koridor_app') EXECUTE FUNCTION limit_shift_week_update();

-- A manager may assign anyone in the facility, so the scheduling rules need rows that row security
-- hides. These two functions return the minimum, and nothing to a caller who manages no department.

-- Approved leave, and the working and published shifts of every week except excluded_week_id.
CREATE FUNCTION get_unavailable_time_ranges(
    staff_ids uuid[], range_start timestamptz, range_end timestamptz, excluded_week_id uuid
) RETURNS TABLE (staff_id uuid, start_at timestamptz, end_at timestamptz, kind text)
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    facility facilities;
BEGIN
    IF cardinality(get_managed_department_ids()) = 0 THEN
        RETURN;
    END IF;
    SELECT * INTO facility FROM facilities WHERE id = (SELECT get_current_facility_id());
    RETURN QUERY
    SELECT DISTINCT ranges.staff_id, ranges.start_at, ranges.end_at, ranges.kind
    FROM (
        SELECT a.facility_id, a.staff_id, a.start_at, a.end_at, 'shift' AS kind
        FROM shift_assignments a WHERE a.week_id IS DISTINCT FROM excluded_week_id
        UNION ALL
        SELECT p.facility_id, p.staff_id, p.start_at, p.end_at, 'shift'
        FROM published_assignments p WHERE p.week_id IS DISTINCT FROM excluded_week_id
        UNION ALL
        SELECT
            l.facility_id,
            l.staff_id,
            l.start_date::timestamp AT TIME ZONE facility.time_zone,
            (l.end_date + 1)::timestamp AT TIME ZONE facility.time_zone,
            'leave'
        FROM leave_requests l
        -- The overlap below implies the second condition, which bounds the index scan.
        WHERE l.status = 'approved'
            AND l.end_date >= (range_start AT TIME ZONE facility.time_zone)::date
    ) ranges
    WHERE ranges.facility_id = facility.id AND ranges.staff_id = ANY (staff_ids)
        AND ranges.end_at > range_start AND ranges.start_at < range_end;
END $$;

CREATE FUNCTION get_weekly_hour_limits(staff_ids uuid[])
RETURNS TABLE (staff_id uuid, weekly_hours integer)
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    IF cardinality(get_managed_department_ids()) = 0 THEN
        RETURN;
    END IF;
    RETURN QUERY
    SELECT e.staff_id, coalesce(e.weekly_hours, f.weekly_hours)
    FROM staff_entitlements e JOIN facilities f ON f.id = e.facility_id
    WHERE e.staff_id = ANY (staff_ids) AND f.id = (SELECT get_current_facility_id());
END $$;

-- Row security.

ALTER TABLE shift_weeks ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE ON shift_weeks TO koridor_app;
CREATE POLICY manager_all ON shift_weeks
    USING (department_id = ANY ((SELECT get_managed_department_ids())::uuid[]));
CREATE POLICY draft_insert ON shift_weeks AS RESTRICTIVE FOR INSERT
    WITH CHECK (status = 'draft' AND published_at IS NULL);

GRANT SELECT, INSERT, UPDATE, DELETE ON shifts TO koridor_app;
GRANT SELECT, INSERT, UPDATE (role), DELETE ON shift_assignments TO koridor_app;

DO $$
DECLARE
    table_name text;
BEGIN
    FOREACH table_name IN ARRAY ARRAY['shifts', 'shift_assignments'] LOOP
        EXECUTE format('ALTER TABLE %I ENABLE ROW LEVEL SECURITY', table_name);
        EXECUTE format(
            'CREATE POLICY manager_all ON %I
             USING (department_id = ANY ((SELECT get_managed_department_ids())::uuid[]))
             WITH CHECK ((SELECT status = ''draft'' FROM shift_weeks WHERE id = week_id))',
            table_name);
        EXECUTE format(
            'CREATE POLICY draft_update ON %I AS RESTRICTIVE FOR UPDATE
             USING ((SELECT status = ''draft'' FROM shift_weeks WHERE id = week_id))', table_name);
        EXECUTE format(
            'CREATE POLICY draft_delete ON %I AS RESTRICTIVE FOR DELETE
             USING ((SELECT status = ''draft'' FROM shift_weeks WHERE id = week_id))', table_name);
    END LOOP;
END $$;

-- A policy on published_assignments cannot query its own table without recursion.
CREATE FUNCTION list_own_published_shift_ids() RETURNS SETOF uuid
LANGUAGE plpgsql STABLE PARALLEL SAFE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    RETURN QUERY
    SELECT shift_id FROM published_assignments WHERE staff_id = (SELECT get_current_staff_id());
END $$;

GRANT SELECT ON published_shifts, published_assignments TO koridor_app;

ALTER TABLE published_shifts ENABLE ROW LEVEL SECURITY;
CREATE POLICY reader_select ON published_shifts FOR SELECT USING (
    department_id = ANY ((SELECT get_managed_department_ids())::uuid[])
    OR id IN (SELECT list_own_published_shift_ids())
);

ALTER TABLE published_assignments ENABLE ROW LEVEL SECURITY;
CREATE POLICY reader_select ON published_assignments FOR SELECT USING (
    facility_id = (SELECT get_administered_facility_id())
    OR department_id = ANY ((SELECT get_managed_department_ids())::uuid[])
    OR shift_id IN (SELECT list_own_published_shift_ids())
);

CREATE TRIGGER require_unarchived_department
    AFTER INSERT OR UPDATE OF end_at ON shifts
    FOR EACH ROW EXECUTE FUNCTION require_unarchived_department();
