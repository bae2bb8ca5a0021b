-- The person in app.staff_id: one row, or none if they are deactivated. koridor_app has no grant.
-- Policies call the functions below for every statement, and a nested call costs as much as a
-- query, so each reads this view directly. The planner drops the columns that it does not use.
CREATE VIEW current_staff AS
SELECT
    id,
    facility_id,
    department_id,
    ARRAY(SELECT role FROM staff_roles WHERE staff_id = staff.id) AS roles,
    ARRAY(SELECT team_id FROM team_members WHERE staff_id = staff.id) AS team_ids,
    CASE WHEN (SELECT true FROM staff_roles WHERE staff_id = staff.id AND role = 'admin')
        THEN ARRAY(SELECT d.id FROM departments d WHERE d.facility_id = staff.facility_id)
        ELSE ARRAY(SELECT m.department_id FROM department_managers m WHERE m.staff_id = staff.id)
    END AS managed_department_ids
FROM staff
WHERE id = (SELECT nullif(current_setting('app.staff_id', true), '')::uuid) AND is_active;

CREATE OR REPLACE FUNCTION get_current_staff_id() RETURNS uuid
LANGUAGE plpgsql STABLE PARALLEL SAFE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    RETURN (SELECT id FROM current_staff);
END $$;

CREATE OR REPLACE FUNCTION get_current_facility_id() RETURNS uuid
LANGUAGE plpgsql STABLE PARALLEL SAFE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    RETURN (SELECT facility_id FROM current_staff);
END $$;

CREATE OR REPLACE FUNCTION has_role(role_name text) RETURNS boolean
LANGUAGE plpgsql STABLE PARALLEL SAFE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    RETURN EXISTS (SELECT FROM current_staff WHERE role_name = ANY (roles));
END $$;

CREATE OR REPLACE FUNCTION get_administered_facility_id() RETURNS uuid
LANGUAGE plpgsql STABLE PARALLEL SAFE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    RETURN (SELECT facility_id FROM current_staff WHERE 'admin' = ANY (roles));
END $$;

CREATE OR REPLACE FUNCTION get_maintained_facility_id() RETURNS uuid
LANGUAGE plpgsql STABLE PARALLEL SAFE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    RETURN (SELECT facility_id FROM current_staff WHERE 'technician' = ANY (roles));
END $$;

CREATE OR REPLACE FUNCTION get_managed_department_ids() RETURNS uuid[]
LANGUAGE plpgsql STABLE PARALLEL SAFE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    RETURN coalesce((SELECT managed_department_ids FROM current_staff), '{}');
END $$;

CREATE OR REPLACE FUNCTION get_visible_department_ids() RETURNS uuid[]
LANGUAGE plpgsql STABLE PARALLEL SAFE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    RETURN coalesce(
        (SELECT array_remove(managed_department_ids || department_id, NULL) FROM current_staff),
        '{}'
    );
END $$;

CREATE OR REPLACE FUNCTION get_current_team_ids() RETURNS uuid[]
LANGUAGE plpgsql STABLE PARALLEL SAFE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    RETURN coalesce((SELECT team_ids FROM current_staff), '{}');
END $$;
