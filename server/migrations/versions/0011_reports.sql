-- Covering indexes: Home and the reports aggregate tasks without reading their text. Each holds
-- every column that the read policy uses.
CREATE INDEX ON tasks (department_id, due_at)
    INCLUDE (facility_id, assignee_id, team_id, completed_at, status);
CREATE INDEX ON tasks (facility_id, completed_at) INCLUDE (department_id, assignee_id, created_at)
    WHERE is_closed AND status = 'done';
CREATE INDEX ON tasks (department_id, completed_at) INCLUDE (facility_id, assignee_id, team_id)
    WHERE due_at IS NULL;

-- A department's published assignments, without those that start on a day of leave or absence.
-- Row security hides the leave and absences of borrowed and transferred staff from its manager.
CREATE FUNCTION list_worked_shifts(
    shift_department_id uuid, range_start timestamptz, range_end timestamptz
) RETURNS TABLE (staff_id uuid, start_at timestamptz, end_at timestamptz)
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    RETURN QUERY
    SELECT p.staff_id, p.start_at, p.end_at
    FROM published_assignments p
    JOIN facilities f ON f.id = p.facility_id
    CROSS JOIN LATERAL (SELECT (p.start_at AT TIME ZONE f.time_zone)::date AS day) AS local_start
    WHERE p.department_id = shift_department_id
        AND shift_department_id = ANY ((SELECT get_managed_department_ids())::uuid[])
        -- The maximum duration implies the first condition, which bounds the index scan.
        AND p.start_at > range_start - interval '24 hours'
        AND p.start_at < range_end AND p.end_at > range_start
        AND NOT EXISTS (
            SELECT FROM absences a WHERE a.staff_id = p.staff_id AND a.date = local_start.day
        )
        AND NOT EXISTS (
            SELECT FROM leave_requests l
            WHERE l.staff_id = p.staff_id AND l.status = 'approved'
                AND local_start.day BETWEEN l.start_date AND l.end_date
        );
END $$;
