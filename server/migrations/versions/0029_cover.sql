-- The scheduling rules see the hours that each person really worked.

DROP FUNCTION list_commitments_as_manager, list_commitments;

-- The shifts, leave, absences, restrictions and day-off requests that row security shows. Worked
-- hours replace the period of an assignment, and stand alone for someone who handed the shift over.
CREATE FUNCTION list_commitments(
    staff_ids uuid[], range_start timestamptz, range_end timestamptz, time_zone text
) RETURNS TABLE (
    staff_id uuid, kind text, start_at timestamptz, end_at timestamptz, shift_id uuid,
    week_id uuid, is_published boolean, department_id uuid, has_worked_hours boolean,
    is_assigned boolean
)
LANGUAGE plpgsql STABLE SET search_path = public, pg_temp AS $$
#variable_conflict use_column
DECLARE
    first_date date := range_start AT TIME ZONE time_zone;
    last_date date := range_end AT TIME ZONE time_zone;
BEGIN
    RETURN QUERY
    WITH assigned AS (
        SELECT * FROM (
            SELECT staff_id, shift_id, start_at, end_at, week_id, department_id,
                false AS is_published
            FROM shift_assignments
            UNION ALL
            SELECT staff_id, shift_id, start_at, end_at, week_id, department_id, true
            FROM published_assignments
        ) copies
        WHERE staff_id = ANY (staff_ids) AND end_at > range_start AND start_at < range_end
            -- The maximum duration implies this condition, which bounds the index scan.
            AND end_at < range_end + interval '24 hours'
    ), worked AS (
        SELECT * FROM (
            SELECT DISTINCT ON (staff_id, shift_id)
                staff_id, shift_id, start_at, end_at, department_id
            FROM worked_hours WHERE staff_id = ANY (staff_ids)
            ORDER BY staff_id, shift_id, recorded_at DESC, id DESC
        ) latest
        -- An empty period leaves an assignment as planned, as an absence does.
        WHERE end_at > start_at AND end_at > range_start AND start_at < range_end
    )
    SELECT staff_id, 'shift', coalesce(w.start_at, a.start_at), coalesce(w.end_at, a.end_at),
        shift_id,
        coalesce(a.week_id, (SELECT s.week_id FROM published_shifts s WHERE s.id = w.shift_id)),
        coalesce(a.is_published, true), coalesce(a.department_id, w.department_id),
        w.shift_id IS NOT NULL, a.shift_id IS NOT NULL
    FROM assigned a FULL JOIN worked w USING (staff_id, shift_id)
    UNION ALL
    SELECT
        d.staff_id, d.kind, d.start_date::timestamp AT TIME ZONE time_zone,
        (d.end_date + 1)::timestamp AT TIME ZONE time_zone, NULL, NULL, false, NULL, false, false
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
    staff_id uuid, kind text, start_at timestamptz, end_at timestamptz, shift_id uuid,
    week_id uuid, is_published boolean, department_id uuid, has_worked_hours boolean,
    is_assigned boolean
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

-- The published shifts from now to the end of tomorrow, with the number of people who will be
-- there and the leader among them. It names nobody else, and no reason for a shortage.
CREATE OR REPLACE FUNCTION list_duty_shifts() RETURNS TABLE (
    id uuid, department_id uuid, start_at timestamptz, end_at timestamptz, location text,
    headcount integer, present_count integer, leader_id uuid
)
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    facility facilities;
    today date;
    department_ids uuid[] := get_managed_department_ids();
BEGIN
    SELECT * INTO facility FROM facilities f WHERE f.id = get_current_facility_id();
    today := now() AT TIME ZONE facility.time_zone;
    IF is_roster_shared() THEN
        department_ids := ARRAY(SELECT d.id FROM departments d WHERE d.facility_id = facility.id);
    END IF;
    RETURN QUERY
    -- NOT IN hashes each of these sets once. NOT EXISTS would read each person's whole history.
    WITH leave_days AS (
        SELECT l.staff_id, today + day_offset AS day
        FROM leave_requests l, generate_series(-1, 2) day_offset
        WHERE l.facility_id = facility.id AND l.status = 'approved' AND l.end_date >= today - 1
            AND today + day_offset BETWEEN l.start_date AND l.end_date
    ), absence_days AS (
        SELECT a.staff_id, a.date FROM absences a
        WHERE a.facility_id = facility.id AND a.date >= today - 1
    ), inactive_staff AS (
        SELECT s.id FROM staff s WHERE s.facility_id = facility.id AND NOT s.is_active
    )
    SELECT shift.id, shift.department_id, shift.start_at, shift.end_at, shift.location,
        shift.headcount, present.staff_count::integer, present.leader_id
    FROM published_shifts shift
    CROSS JOIN LATERAL (
        SELECT (shift.start_at AT TIME ZONE facility.time_zone)::date AS first_day,
            ((shift.end_at - interval '1 microsecond') AT TIME ZONE facility.time_zone)::date
                AS last_day
    ) days
    CROSS JOIN LATERAL (
        SELECT count(*) AS staff_count,
            (array_agg(holder.staff_id) FILTER (WHERE holder.role = 'leader'))[1] AS leader_id
        FROM (
            SELECT coalesce(handover.staff_id, p.staff_id) AS staff_id, p.role
            FROM published_assignments p
            -- Until a handover during the shift, the first person holds the slot.
            LEFT JOIN cover_requests handover ON handover.status = 'filled'
                AND (handover.shift_id, handover.replacement_id) = (p.shift_id, p.staff_id)
                AND handover.handover_at > now()
            WHERE p.shift_id = shift.id
        ) holder
        WHERE holder.staff_id NOT IN (TABLE inactive_staff)
            AND (holder.staff_id, first_day) NOT IN (TABLE absence_days)
            AND (holder.staff_id, first_day) NOT IN (TABLE leave_days)
            AND (holder.staff_id, last_day) NOT IN (TABLE leave_days)
    ) present
    WHERE shift.department_id = ANY (department_ids) AND shift.end_at > now()
        -- The maximum duration implies this condition, which bounds the index scan.
        AND shift.start_at > now() - interval '24 hours'
        AND shift.start_at < (today + 2)::timestamp AT TIME ZONE facility.time_zone
    ORDER BY shift.start_at, shift.end_at, shift.id;
END $$;
