-- A revision usually changes a few assignments, so the unchanged ones stay in place.
CREATE OR REPLACE FUNCTION publish_shift_week() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    DELETE FROM published_assignments
    WHERE week_id = NEW.id AND (shift_id, staff_id, role, start_at, end_at) NOT IN (
        SELECT shift_id, staff_id, role, start_at, end_at
        FROM shift_assignments WHERE week_id = NEW.id
    );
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
    FROM shift_assignments
    WHERE week_id = NEW.id AND (shift_id, staff_id) NOT IN (
        SELECT shift_id, staff_id FROM published_assignments WHERE week_id = NEW.id
    );
    RETURN NULL;
END $$;
