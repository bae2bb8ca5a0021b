DROP TRIGGER resolve_cover ON shift_weeks;
DROP FUNCTION resolve_cover_requests();

-- Makes the cover requests of a published week agree with its published assignments.
CREATE FUNCTION resolve_cover_requests(published_week_id uuid) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    PERFORM FROM shift_weeks
    WHERE id = published_week_id AND status = 'published' AND approver_id = get_current_staff_id();
    IF NOT FOUND THEN
        RAISE insufficient_privilege USING MESSAGE = format(
            'this actor did not publish week %s', published_week_id);
    END IF;

    UPDATE cover_requests request SET status = 'filled', start_at = p.start_at, end_at = p.end_at
    FROM published_assignments p
    WHERE request.week_id = published_week_id AND request.status = 'accepted'
        AND (p.shift_id, p.staff_id) = (request.shift_id, request.replacement_id);

    -- The revision dropped the replacement, or changed the assignment that colleagues offered for.
    UPDATE cover_requests request SET status = 'cancelled', replacement_id = NULL
    WHERE week_id = published_week_id AND (
        status = 'accepted' OR status = 'open' AND NOT EXISTS (
            SELECT FROM published_assignments p
            WHERE (p.shift_id, p.staff_id, p.start_at, p.end_at)
                = (request.shift_id, request.staff_id, request.start_at, request.end_at)
        )
    );

    UPDATE cover_requests request SET role = p.role, location = shift.location
    FROM published_assignments p JOIN published_shifts shift ON shift.id = p.shift_id
    WHERE request.week_id = published_week_id AND request.status = 'open'
        AND (p.shift_id, p.staff_id) = (request.shift_id, request.staff_id);
END $$;
