-- The time zone. Shifts were entered as local times, and reports count records by local date.

CREATE FUNCTION reject_redating_time_zone() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF EXISTS (
        SELECT FROM (
            SELECT start_at FROM shifts WHERE facility_id = OLD.id
            UNION ALL SELECT start_at FROM published_shifts WHERE facility_id = OLD.id
        ) AS planned
        WHERE start_at AT TIME ZONE OLD.time_zone <> start_at AT TIME ZONE NEW.time_zone
    ) OR EXISTS (
        SELECT FROM (
            SELECT unnest(ARRAY[due_at, completed_at]) FROM tasks WHERE facility_id = OLD.id
            UNION ALL
            SELECT unnest(ARRAY[reported_at, resolved_at]) FROM tickets WHERE facility_id = OLD.id
        ) AS reported (instant)
        WHERE instant < now()
            AND date(instant AT TIME ZONE OLD.time_zone) <> date(instant AT TIME ZONE NEW.time_zone)
    ) THEN
        RAISE check_violation USING
            CONSTRAINT = 'time_zone_keeps_dates',
            MESSAGE = format('time_zone (%s) would re-date stored records', NEW.time_zone);
    END IF;
    RETURN NEW;
END $$;
CREATE TRIGGER reject_redating_time_zone BEFORE UPDATE OF time_zone ON facilities FOR EACH ROW
    WHEN (current_user = 'koridor_app' AND OLD.time_zone <> NEW.time_zone)
    EXECUTE FUNCTION reject_redating_time_zone();

-- Annual leave. Null selects the statutory minimum of the person's employment type.

ALTER TABLE staff_entitlements
    ALTER COLUMN annual_leave_days DROP NOT NULL,
    ALTER COLUMN annual_leave_days DROP DEFAULT,
    -- Null for the people who predate this column, whose first month counts whole.
    ADD COLUMN added_on date;

-- Law 657, article 102, and Labour Law 4857, article 53. koridor_app has no grant.
CREATE VIEW current_leave_entitlements AS
SELECT e.staff_id, e.facility_id, coalesce(
    e.annual_leave_days,
    CASE coalesce(e.employment_type, f.employment_type) WHEN 'civil_servant' THEN 20 ELSE 14 END
) AS days
FROM staff_entitlements e JOIN facilities f ON f.id = e.facility_id;

CREATE FUNCTION record_leave_entitlement(changed_staff_id uuid, today date) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO leave_entitlements
    SELECT c.staff_id, extract(year FROM today), c.facility_id, c.days
    FROM current_leave_entitlements c
    WHERE c.staff_id = changed_staff_id AND c.days IS DISTINCT FROM (
        SELECT days FROM leave_entitlements
        WHERE staff_id = changed_staff_id ORDER BY year DESC LIMIT 1
    )
    ON CONFLICT (staff_id, year) DO UPDATE SET days = excluded.days;
END $$;
REVOKE EXECUTE ON FUNCTION record_leave_entitlement FROM PUBLIC;

CREATE OR REPLACE FUNCTION begin_employment(new_staff_id uuid, added_on date) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO employment_periods
    SELECT first_date, staff_id, facility_id, department_id, title, is_active AND is_member,
        employment_type, weekly_hours, start_date
    FROM current_employments, (
        VALUES (date '1999-01-01', false), (date_trunc('month', added_on)::date, true)
    ) AS periods (first_date, is_member)
    WHERE staff_id = new_staff_id;
    PERFORM record_leave_entitlement(new_staff_id, added_on);
END $$;

CREATE OR REPLACE FUNCTION insert_staff_entitlement() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    today CONSTANT date := get_facility_date(NEW.facility_id);
BEGIN
    INSERT INTO staff_entitlements (staff_id, facility_id, added_on)
    VALUES (NEW.id, NEW.facility_id, today);
    PERFORM begin_employment(NEW.id, today);
    RETURN NULL;
END $$;

CREATE OR REPLACE FUNCTION record_entitlement_change() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    today CONSTANT date := get_facility_date(NEW.facility_id);
BEGIN
    PERFORM record_employment(NEW.staff_id, date_trunc('month', today)::date);
    PERFORM record_leave_entitlement(NEW.staff_id, today);
    RETURN NULL;
END $$;

CREATE OR REPLACE FUNCTION record_default_change() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    today CONSTANT date := get_facility_date(NEW.id);
BEGIN
    PERFORM record_employment(id, date_trunc('month', today)::date),
        record_leave_entitlement(id, today)
    FROM staff WHERE facility_id = NEW.id;
    RETURN NULL;
END $$;

-- 14 days were everyone's default. No balance changes until a person's employment type does.
UPDATE staff_entitlements e SET annual_leave_days = NULL
FROM current_employments c
WHERE c.staff_id = e.staff_id AND c.employment_type = 'worker' AND e.annual_leave_days = 14;

-- Required hours. Koridor holds no worked hours from before a person's first department was
-- planned in it, nor from before they joined, so it requires none there.

CREATE VIEW first_counted_dates WITH (security_invoker) AS
SELECT e.staff_id, greatest(
    CASE
        -- A later first shift would change a month whose payroll is closed.
        WHEN least(department_date, own_date) < month_start + interval '2 months'
        THEN least(department_date, own_date)
        ELSE e.added_on
    END,
    -- A start date or an earlier shift shows that the person did not join when they were added.
    CASE WHEN p.start_date IS NULL AND (own_date IS NULL OR own_date >= e.added_on)
        THEN e.added_on
    END
) AS first_counted_date
FROM staff_entitlements e
JOIN facilities f ON f.id = e.facility_id
CROSS JOIN LATERAL (
    SELECT department_id, start_date FROM employment_periods
    WHERE staff_id = e.staff_id AND is_active
    ORDER BY department_id IS NULL, valid_from LIMIT 1
) AS p
CROSS JOIN LATERAL (
    SELECT
        date_trunc('month', e.added_on::timestamp) AS month_start,
        (SELECT date(start_at AT TIME ZONE f.time_zone) FROM shifts
         WHERE department_id = p.department_id ORDER BY start_at LIMIT 1) AS department_date,
        (SELECT date(start_at AT TIME ZONE f.time_zone) FROM published_assignments
         WHERE staff_id = e.staff_id ORDER BY end_at LIMIT 1) AS own_date
    -- Prevents inlining, which would run each subquery once per reference.
    OFFSET 0
) AS first_shifts
WHERE e.added_on IS NOT NULL;
GRANT SELECT ON first_counted_dates TO koridor_app;

DROP FUNCTION list_timesheet_periods;
CREATE FUNCTION list_timesheet_periods(month_start date, staff_ids uuid[], department_ids uuid[])
RETURNS TABLE (
    staff_id uuid, valid_from date, department_id uuid, title text, is_active boolean,
    employment_type text, weekly_hours integer, start_date date, staff_number text,
    first_counted_date date
)
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    readable_ids CONSTANT uuid[] := filter_timesheet_staff_ids(month_start, staff_ids || ARRAY(
        SELECT p.staff_id FROM employment_periods p WHERE p.department_id = ANY (department_ids)
    ));
BEGIN
    RETURN QUERY
    SELECT p.staff_id, p.valid_from, p.department_id, p.title, p.is_active, p.employment_type,
        p.weekly_hours, p.start_date, e.staff_number,
        (SELECT c.first_counted_date FROM first_counted_dates c WHERE c.staff_id = p.staff_id)
    FROM employment_periods p JOIN staff_entitlements e ON e.staff_id = p.staff_id
    WHERE p.staff_id = ANY (readable_ids) AND p.valid_from < month_start + interval '1 month';
END $$;

-- A shift that stays published after the person's deactivation is no longer counted.
CREATE OR REPLACE FUNCTION list_timesheet_shifts(month_start date, staff_ids uuid[], department_ids uuid[])
RETURNS TABLE (
    staff_id uuid, shift_id uuid, department_id uuid, start_at timestamptz, end_at timestamptz,
    is_corrected boolean, is_counted boolean, title text
)
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    zone CONSTANT text := (SELECT time_zone FROM facilities WHERE id = get_current_facility_id());
    range_start CONSTANT timestamptz := (month_start - 6)::timestamp AT TIME ZONE zone;
    range_end CONSTANT timestamptz := (month_start + interval '1 month') AT TIME ZONE zone;
    readable_ids CONSTANT uuid[] := filter_timesheet_staff_ids(month_start, staff_ids);
    managed_ids CONSTANT uuid[] :=
        ARRAY(SELECT unnest(department_ids) INTERSECT SELECT unnest(get_managed_department_ids()));
BEGIN
    RETURN QUERY
    WITH shifts AS (
        SELECT p.staff_id, p.shift_id, p.department_id, p.start_at, p.end_at, false AS is_corrected
        FROM published_assignments p
        WHERE (p.staff_id = ANY (readable_ids) OR p.department_id = ANY (managed_ids))
            -- The conditions on start_at imply those on end_at, which bound an index scan.
            AND p.start_at >= range_start AND p.start_at < range_end
            AND p.end_at > range_start AND p.end_at < range_end + interval '24 hours'
            AND NOT EXISTS (
                SELECT FROM worked_hours w WHERE w.staff_id = p.staff_id AND w.shift_id = p.shift_id
            )
        UNION ALL
        SELECT w.staff_id, w.shift_id, w.department_id, w.start_at, w.end_at, true
        FROM worked_hours w
        WHERE (w.staff_id = ANY (readable_ids) OR w.department_id = ANY (managed_ids))
            AND w.start_at >= range_start AND w.start_at < range_end
            AND NOT EXISTS (
                SELECT FROM worked_hours later
                WHERE later.staff_id = w.staff_id AND later.shift_id = w.shift_id
                    AND (later.recorded_at, later.id) > (w.recorded_at, w.id)
            )
    )
    SELECT s.*,
        s.is_corrected OR NOT (
            EXISTS (SELECT FROM absences a WHERE a.staff_id = s.staff_id AND a.date = start_day)
            OR EXISTS (
                SELECT FROM leave_requests l
                WHERE l.staff_id = s.staff_id AND l.status = 'approved'
                    AND l.start_date <= start_day AND l.end_date >= start_day
            )
            -- The last active period that began before this day was followed by an inactive one.
            OR coalesce((
                SELECT max(e.valid_from) FILTER (WHERE e.is_active)
                    < max(e.valid_from) FILTER (WHERE NOT e.is_active AND e.valid_from < start_day)
                FROM employment_periods e
                WHERE e.staff_id = s.staff_id AND e.valid_from <= start_day
            ), false)
        ),
        (SELECT e.title FROM employment_periods e
         WHERE e.staff_id = s.staff_id AND e.valid_from <= start_day
         ORDER BY e.valid_from DESC LIMIT 1)
    FROM shifts s, LATERAL (SELECT (s.start_at AT TIME ZONE zone)::date AS start_day) AS local_start;
END $$;

-- Redaction now resumes after a whole table, so one that stopped within a table starts again.
UPDATE privacy_requests SET redaction_cursor = NULL, kept_text_count = 0
WHERE redaction_cursor IS NOT NULL;
