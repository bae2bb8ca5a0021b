-- Without is_local the identity lasts until the connection's next set_actor, so that a read needs
-- no transaction.
DROP FUNCTION set_actor;

CREATE FUNCTION set_actor(actor_id uuid, auth_session_id uuid, is_local boolean)
RETURNS TABLE (
    facility_id uuid,
    department_id uuid,
    is_active boolean,
    has_valid_session boolean,
    roles text[],
    team_ids uuid[],
    managed_department_ids uuid[],
    is_maintenance_manager boolean
)
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    PERFORM set_config('app.staff_id', actor_id::text, is_local);
    RETURN QUERY
    SELECT
        staff.facility_id,
        staff.department_id,
        staff.is_active,
        EXISTS (
            SELECT FROM auth_sessions
            WHERE id = auth_session_id AND staff_id = actor_id AND NOT is_revoked
        ),
        ARRAY(SELECT role FROM staff_roles WHERE staff_id = actor_id),
        current_staff.team_ids,
        current_staff.managed_department_ids,
        EXISTS (SELECT FROM department_managers WHERE staff_id = actor_id)
            AND is_maintenance_manager()
    FROM staff LEFT JOIN current_staff ON true
    WHERE staff.id = actor_id;
END $$;
