-- Roles belong to the cluster, so another database may have created this one.
DO $$
BEGIN
    IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'koridor_app') THEN
        CREATE ROLE koridor_app NOLOGIN;
        GRANT koridor_app TO CURRENT_USER;
    END IF;
EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
END $$;

GRANT USAGE ON SCHEMA public TO koridor_app;

CREATE FUNCTION normalize_search_text(value text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN replace(lower(regexp_replace(normalize(value, NFD), '[\u0300-\u036f]', '', 'g')), 'ı', 'i');

-- An index entry holds about 2,700 bytes, so a longer search text has its own, unindexed column.
CREATE FUNCTION build_short_search_text(value text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN CASE WHEN length(value) <= 400 THEN normalize_search_text(value) END;

CREATE FUNCTION build_long_search_text(value text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN CASE WHEN length(value) > 400 THEN normalize_search_text(value) END;

-- Tables. Foreign keys bypass row security, so each one includes facility_id.

CREATE TABLE facilities (
    id uuid PRIMARY KEY,
    name text NOT NULL CHECK (length(name) BETWEEN 1 AND 120),
    time_zone text NOT NULL,
    currency text NOT NULL CHECK (currency ~ '^[A-Z]{3}$'),
    leave_counting text NOT NULL CHECK (leave_counting IN ('calendar_days', 'working_days')),
    min_rest_hours integer NOT NULL CHECK (min_rest_hours BETWEEN 0 AND 48),
    weekly_hours integer NOT NULL CHECK (weekly_hours BETWEEN 1 AND 168),
    created_at timestamptz NOT NULL
);

CREATE TABLE departments (
    id uuid PRIMARY KEY,
    facility_id uuid NOT NULL REFERENCES facilities,
    name text NOT NULL CHECK (length(name) BETWEEN 1 AND 120),
    is_archived boolean NOT NULL DEFAULT false,
    UNIQUE (facility_id, id)
);
CREATE UNIQUE INDEX departments_name_key ON departments (facility_id, normalize_search_text(name));

CREATE TABLE staff (
    id uuid PRIMARY KEY,
    facility_id uuid NOT NULL REFERENCES facilities,
    department_id uuid,
    full_name text NOT NULL CHECK (length(full_name) <= 120),
    title text NOT NULL CHECK (length(title) <= 120),
    language text NOT NULL CHECK (language IN ('tr', 'en')),
    is_active boolean NOT NULL,
    is_anonymized boolean NOT NULL DEFAULT false,
    joined_at timestamptz,
    CHECK ((full_name = '') = is_anonymized),
    CHECK (NOT (is_active AND is_anonymized)),
    UNIQUE (facility_id, id),
    FOREIGN KEY (facility_id, department_id) REFERENCES departments (facility_id, id)
);
CREATE INDEX ON staff (department_id);

CREATE TABLE staff_contacts (
    staff_id uuid PRIMARY KEY,
    facility_id uuid NOT NULL,
    email text NOT NULL UNIQUE,
    phone text,
    FOREIGN KEY (facility_id, staff_id) REFERENCES staff (facility_id, id)
);

CREATE TABLE staff_roles (
    staff_id uuid NOT NULL,
    role text NOT NULL CHECK (role IN ('admin', 'manager', 'staff', 'technician')),
    facility_id uuid NOT NULL,
    PRIMARY KEY (staff_id, role),
    FOREIGN KEY (facility_id, staff_id) REFERENCES staff (facility_id, id)
);
CREATE INDEX ON staff_roles (facility_id, role);

CREATE TABLE department_managers (
    department_id uuid NOT NULL,
    staff_id uuid NOT NULL,
    facility_id uuid NOT NULL,
    -- Removing the manager role removes the person from every department that they manage.
    role text NOT NULL DEFAULT 'manager' CHECK (role = 'manager'),
    PRIMARY KEY (department_id, staff_id),
    FOREIGN KEY (staff_id, role) REFERENCES staff_roles
        ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
    FOREIGN KEY (facility_id, department_id) REFERENCES departments (facility_id, id),
    FOREIGN KEY (facility_id, staff_id) REFERENCES staff (facility_id, id)
);
CREATE INDEX ON department_managers (staff_id);

CREATE TABLE teams (
    id uuid PRIMARY KEY,
    facility_id uuid NOT NULL,
    department_id uuid NOT NULL,
    name text NOT NULL CHECK (length(name) BETWEEN 1 AND 120),
    is_archived boolean NOT NULL DEFAULT false,
    UNIQUE (facility_id, id),
    UNIQUE (department_id, id),
    FOREIGN KEY (facility_id, department_id) REFERENCES departments (facility_id, id)
);
CREATE UNIQUE INDEX teams_name_key ON teams (department_id, normalize_search_text(name));

CREATE TABLE team_members (
    team_id uuid NOT NULL,
    staff_id uuid NOT NULL,
    facility_id uuid NOT NULL,
    PRIMARY KEY (team_id, staff_id),
    FOREIGN KEY (facility_id, team_id) REFERENCES teams (facility_id, id) ON DELETE CASCADE,
    FOREIGN KEY (facility_id, staff_id) REFERENCES staff (facility_id, id)
);
CREATE INDEX ON team_members (staff_id);

CREATE TABLE login_codes (
    id uuid PRIMARY KEY,
    email_digest text NOT NULL,
    client_digest text NOT NULL,
    code_hash text NOT NULL,
    attempt_count integer NOT NULL,
    is_used boolean NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON login_codes (email_digest, created_at);
CREATE INDEX ON login_codes (client_digest, created_at);

CREATE TABLE auth_sessions (
    id uuid PRIMARY KEY,
    staff_id uuid NOT NULL REFERENCES staff,
    is_revoked boolean NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON auth_sessions (staff_id);

CREATE TABLE refresh_tokens (
    token_digest text PRIMARY KEY,
    auth_session_id uuid NOT NULL REFERENCES auth_sessions ON DELETE CASCADE,
    parent_digest text,
    is_superseded boolean NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON refresh_tokens (auth_session_id, is_superseded);

CREATE TABLE outbox_receipts (
    staff_id uuid NOT NULL REFERENCES staff,
    item_id uuid NOT NULL,
    status integer NOT NULL,
    error jsonb,
    superseded_fields text[] NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (staff_id, item_id)
);

CREATE TABLE audit_events (
    id uuid PRIMARY KEY,
    facility_id uuid NOT NULL,
    actor_id uuid NOT NULL,
    action text NOT NULL,
    subject_staff_id uuid,
    department_id uuid,
    details jsonb NOT NULL,
    created_at timestamptz NOT NULL,
    FOREIGN KEY (facility_id, actor_id) REFERENCES staff (facility_id, id),
    FOREIGN KEY (facility_id, subject_staff_id) REFERENCES staff (facility_id, id),
    FOREIGN KEY (facility_id, department_id) REFERENCES departments (facility_id, id)
);
CREATE INDEX ON audit_events (facility_id, created_at, id);

-- Identity. A policy calls these as `(SELECT f())`, which runs once per statement, not per row.
-- They are PL/pgSQL because it caches query plans for the life of a connection.

CREATE FUNCTION get_current_staff_id() RETURNS uuid
LANGUAGE plpgsql STABLE PARALLEL SAFE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    RETURN (
        SELECT id FROM staff
        WHERE id = nullif(current_setting('app.staff_id', true), '')::uuid AND is_active
    );
END $$;

CREATE FUNCTION get_current_facility_id() RETURNS uuid
LANGUAGE plpgsql STABLE PARALLEL SAFE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    RETURN (SELECT facility_id FROM staff WHERE id = (SELECT get_current_staff_id()));
END $$;

CREATE FUNCTION has_role(role_name text) RETURNS boolean
LANGUAGE plpgsql STABLE PARALLEL SAFE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    RETURN EXISTS (
        SELECT FROM staff_roles WHERE staff_id = (SELECT get_current_staff_id()) AND role = role_name
    );
END $$;

-- The facility of an admin; null for everyone else.
CREATE FUNCTION get_administered_facility_id() RETURNS uuid
LANGUAGE plpgsql STABLE PARALLEL SAFE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    RETURN CASE WHEN has_role('admin') THEN get_current_facility_id() END;
END $$;

-- Every department of the facility for an admin.
CREATE FUNCTION get_managed_department_ids() RETURNS uuid[]
LANGUAGE plpgsql STABLE PARALLEL SAFE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    IF has_role('admin') THEN
        RETURN ARRAY(
            SELECT id FROM departments WHERE facility_id = (SELECT get_current_facility_id())
        );
    END IF;
    RETURN ARRAY(
        SELECT department_id FROM department_managers
        WHERE staff_id = (SELECT get_current_staff_id())
    );
END $$;

CREATE FUNCTION get_visible_department_ids() RETURNS uuid[]
LANGUAGE plpgsql STABLE PARALLEL SAFE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    RETURN get_managed_department_ids() || ARRAY(
        SELECT department_id FROM staff
        WHERE id = (SELECT get_current_staff_id()) AND department_id IS NOT NULL
    );
END $$;

-- Everyone in the facility for an admin. Call it as `staff_id IN (SELECT list_managed_staff_ids())`.
CREATE FUNCTION list_managed_staff_ids() RETURNS SETOF uuid
LANGUAGE plpgsql STABLE PARALLEL SAFE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    IF has_role('admin') THEN
        RETURN QUERY SELECT id FROM staff WHERE facility_id = (SELECT get_current_facility_id());
    ELSE
        RETURN QUERY SELECT id FROM staff
        WHERE department_id = ANY ((SELECT get_managed_department_ids())::uuid[]);
    END IF;
END $$;

CREATE FUNCTION get_current_team_ids() RETURNS uuid[]
LANGUAGE plpgsql STABLE PARALLEL SAFE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    RETURN ARRAY(SELECT team_id FROM team_members WHERE staff_id = (SELECT get_current_staff_id()));
END $$;

-- Sets the identity of the transaction and describes it, in one round trip.
CREATE FUNCTION set_actor(actor_id uuid, auth_session_id uuid) RETURNS TABLE (
    facility_id uuid,
    department_id uuid,
    is_active boolean,
    has_valid_session boolean,
    roles text[],
    team_ids uuid[],
    managed_department_ids uuid[]
)
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    PERFORM set_config('app.staff_id', actor_id::text, true);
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
        get_current_team_ids(),
        get_managed_department_ids()
    FROM staff WHERE id = actor_id;
END $$;

-- Tells a hidden record (403) from an absent one (404), within the caller's facility only.
CREATE FUNCTION has_record(table_name text, record_id uuid) RETURNS boolean
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    is_present boolean;
BEGIN
    EXECUTE format(
        'SELECT EXISTS (SELECT FROM public.%I WHERE id = $1 AND facility_id = $2)', table_name
    ) INTO is_present USING record_id, get_current_facility_id();
    RETURN is_present;
END $$;

-- For BEFORE UPDATE triggers: row security limits rows, and this limits columns.
CREATE FUNCTION require_only_changed(old_row anyelement, new_row anyelement, column_names text[])
RETURNS void LANGUAGE plpgsql AS $$
BEGIN
    IF to_jsonb(old_row) - column_names <> to_jsonb(new_row) - column_names THEN
        RAISE insufficient_privilege USING MESSAGE = format('only %s may change', column_names);
    END IF;
END $$;

-- An archived department or team takes no people and no open work. FOR KEY SHARE waits for a
-- concurrent archiving, and needs SECURITY DEFINER because only admins pass the UPDATE policy.

CREATE FUNCTION require_unarchived_department() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    IF (SELECT is_archived FROM departments WHERE id = NEW.department_id FOR KEY SHARE) THEN
        RAISE 'department % is archived', NEW.department_id USING ERRCODE = 'KR001';
    END IF;
    RETURN NULL;
END $$;
CREATE TRIGGER require_unarchived_department
    AFTER INSERT OR UPDATE OF department_id, is_active ON staff
    FOR EACH ROW WHEN (NEW.is_active) EXECUTE FUNCTION require_unarchived_department();
CREATE TRIGGER require_unarchived_department
    AFTER INSERT ON department_managers
    FOR EACH ROW EXECUTE FUNCTION require_unarchived_department();
CREATE TRIGGER require_unarchived_department
    AFTER INSERT ON teams
    FOR EACH ROW EXECUTE FUNCTION require_unarchived_department();

CREATE FUNCTION require_unarchived_team() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    IF (SELECT is_archived FROM teams WHERE id = NEW.team_id FOR KEY SHARE) THEN
        RAISE 'team % is archived', NEW.team_id USING ERRCODE = 'KR001';
    END IF;
    RETURN NULL;
END $$;
CREATE TRIGGER require_unarchived_team
    AFTER INSERT ON team_members
    FOR EACH ROW EXECUTE FUNCTION require_unarchived_team();

-- Row security. Sign-in tables have neither a grant nor a policy: only the owner uses them.

ALTER TABLE alembic_version ENABLE ROW LEVEL SECURITY;
ALTER TABLE login_codes ENABLE ROW LEVEL SECURITY;
ALTER TABLE auth_sessions ENABLE ROW LEVEL SECURITY;
ALTER TABLE refresh_tokens ENABLE ROW LEVEL SECURITY;

ALTER TABLE facilities ENABLE ROW LEVEL SECURITY;
GRANT SELECT, UPDATE ON facilities TO koridor_app;
CREATE POLICY member_select ON facilities FOR SELECT
    USING (id = (SELECT get_current_facility_id()));
CREATE POLICY admin_update ON facilities FOR UPDATE
    USING (id = (SELECT get_administered_facility_id()));

GRANT SELECT, INSERT, UPDATE, DELETE ON departments, teams TO koridor_app;
GRANT SELECT, INSERT, UPDATE ON staff, staff_contacts TO koridor_app;
GRANT SELECT, INSERT, DELETE ON staff_roles, department_managers, team_members TO koridor_app;

DO $$
DECLARE
    table_name text;
BEGIN
    FOREACH table_name IN ARRAY ARRAY[
        'departments', 'department_managers', 'teams', 'team_members', 'staff', 'staff_roles'
    ] LOOP
        EXECUTE format('ALTER TABLE %I ENABLE ROW LEVEL SECURITY', table_name);
        EXECUTE format(
            'CREATE POLICY member_select ON %I FOR SELECT
             USING (facility_id = (SELECT get_current_facility_id()))', table_name);
        EXECUTE format(
            'CREATE POLICY admin_all ON %I
             USING (facility_id = (SELECT get_administered_facility_id()))', table_name);
    END LOOP;
END $$;

ALTER TABLE staff_contacts ENABLE ROW LEVEL SECURITY;
CREATE POLICY self_or_manager_select ON staff_contacts FOR SELECT USING (
    staff_id = (SELECT get_current_staff_id()) OR staff_id IN (SELECT list_managed_staff_ids())
);
CREATE POLICY admin_all ON staff_contacts
    USING (facility_id = (SELECT get_administered_facility_id()));

ALTER TABLE outbox_receipts ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE (superseded_fields) ON outbox_receipts TO koridor_app;
CREATE POLICY self_all ON outbox_receipts USING (staff_id = (SELECT get_current_staff_id()));

ALTER TABLE audit_events ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT ON audit_events TO koridor_app;
CREATE POLICY admin_select ON audit_events FOR SELECT
    USING (facility_id = (SELECT get_administered_facility_id()));
CREATE POLICY actor_insert ON audit_events FOR INSERT
    WITH CHECK (actor_id = (SELECT get_current_staff_id()));
