-- A person's own photo and phone number.

ALTER TABLE staff
    ADD COLUMN photo_file_id uuid UNIQUE,
    ADD FOREIGN KEY (photo_file_id, facility_id) REFERENCES files (id, facility_id);

CREATE POLICY staff_photo_select ON files FOR SELECT
    USING (owner_kind = 'staff' AND facility_id = (SELECT get_current_facility_id()));

CREATE POLICY self_update ON staff FOR UPDATE USING (id = (SELECT get_current_staff_id()));
CREATE POLICY self_update ON staff_contacts FOR UPDATE
    USING (staff_id = (SELECT get_current_staff_id()));

-- The trigger arguments name the columns that a person without the admin role may change.
CREATE FUNCTION limit_own_profile_update() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF NOT has_role('admin') THEN
        PERFORM require_only_changed(OLD, NEW, TG_ARGV);
    END IF;
    RETURN NEW;
END $$;
CREATE TRIGGER limit_update BEFORE UPDATE ON staff
    FOR EACH ROW WHEN (current_user = 'koridor_app')
    EXECUTE FUNCTION limit_own_profile_update('photo_file_id');
CREATE TRIGGER limit_update BEFORE UPDATE ON staff_contacts
    FOR EACH ROW WHEN (current_user = 'koridor_app')
    EXECUTE FUNCTION limit_own_profile_update('phone');

-- A facility keeps an active admin. Concurrent removals queue on the advisory lock, and under
-- READ COMMITTED the later one then sees the earlier one's commit.

CREATE FUNCTION require_active_admin() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    PERFORM pg_advisory_xact_lock(hashtextextended('staff-administration:' || OLD.facility_id, 0));
    IF NOT EXISTS (
        SELECT FROM staff_roles JOIN staff ON staff.id = staff_roles.staff_id
        WHERE staff_roles.facility_id = OLD.facility_id AND role = 'admin' AND is_active
    ) THEN
        RAISE check_violation USING
            CONSTRAINT = 'facility_has_active_admin',
            MESSAGE = format('facility %s must keep an active admin', OLD.facility_id);
    END IF;
    RETURN NULL;
END $$;
CREATE TRIGGER require_active_admin AFTER UPDATE OR DELETE ON staff_roles
    FOR EACH ROW WHEN (OLD.role = 'admin') EXECUTE FUNCTION require_active_admin();

CREATE FUNCTION is_admin(checked_staff_id uuid) RETURNS boolean LANGUAGE sql STABLE
RETURN EXISTS (SELECT FROM staff_roles WHERE staff_id = checked_staff_id AND role = 'admin');
CREATE TRIGGER require_active_admin AFTER UPDATE OF is_active ON staff
    FOR EACH ROW WHEN (OLD.is_active AND NOT NEW.is_active AND is_admin(OLD.id))
    EXECUTE FUNCTION require_active_admin();

-- A team holds only members of its department.

CREATE FUNCTION remove_from_previous_teams() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM team_members WHERE staff_id = NEW.id;
    RETURN NULL;
END $$;
CREATE TRIGGER remove_from_previous_teams AFTER UPDATE OF department_id ON staff
    FOR EACH ROW WHEN (OLD.department_id IS DISTINCT FROM NEW.department_id)
    EXECUTE FUNCTION remove_from_previous_teams();

-- Reactivation must not revive a token, and a session proves ownership of one address only.
-- The trigger argument names the column that holds the staff id.

CREATE FUNCTION revoke_staff_sessions() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    UPDATE auth_sessions SET is_revoked = true
    WHERE staff_id = (to_jsonb(NEW) ->> TG_ARGV[0])::uuid;
    RETURN NULL;
END $$;
CREATE TRIGGER revoke_sessions AFTER UPDATE OF is_active ON staff
    FOR EACH ROW WHEN (OLD.is_active AND NOT NEW.is_active)
    EXECUTE FUNCTION revoke_staff_sessions('id');
-- An admin who mistypes their own address stays signed in and can correct it.
CREATE TRIGGER revoke_sessions AFTER UPDATE OF email ON staff_contacts
    FOR EACH ROW
    WHEN (OLD.email <> NEW.email AND NEW.staff_id IS DISTINCT FROM get_current_staff_id())
    EXECUTE FUNCTION revoke_staff_sessions('staff_id');

-- An address is unique across facilities, so an import preview must know which ones are taken.
CREATE FUNCTION list_emails_of_other_facilities(emails text[]) RETURNS SETOF text
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    RETURN QUERY SELECT email FROM staff_contacts
    WHERE email IN (SELECT unnest(emails))
        AND facility_id <> (SELECT get_administered_facility_id());
END $$;

-- The directory's change log: a version per transaction, with the records that it changed.

CREATE TABLE directory_changes (
    facility_id uuid NOT NULL REFERENCES facilities,
    version bigint NOT NULL,
    record_id uuid NOT NULL,
    PRIMARY KEY (facility_id, version, record_id)
);

ALTER TABLE directory_changes ENABLE ROW LEVEL SECURITY;
GRANT SELECT ON directory_changes TO koridor_app;
CREATE POLICY member_select ON directory_changes FOR SELECT
    USING (facility_id = (SELECT get_current_facility_id()));

-- Runs at commit, and its lock makes versions visible in ascending order. A version is the time in
-- epoch milliseconds, so a restored database never reuses one that a phone has already seen.
-- The trigger arguments name the columns that hold the facility id and the record id.
CREATE FUNCTION log_directory_change() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    changed_row CONSTANT jsonb := to_jsonb(coalesce(NEW, OLD));
    changed_facility_id CONSTANT uuid := changed_row ->> TG_ARGV[0];
    setting_name CONSTANT text := 'app.directory_version_' || md5(changed_facility_id::text);
    transaction_version bigint := nullif(current_setting(setting_name, true), '');
BEGIN
    IF transaction_version IS NULL THEN
        PERFORM pg_advisory_xact_lock(hashtextextended('directory:' || changed_facility_id, 0));
        SELECT greatest(max(version) + 1, extract(epoch FROM now()) * 1000) INTO transaction_version
        FROM directory_changes WHERE facility_id = changed_facility_id;
        PERFORM set_config(setting_name, transaction_version::text, true);
    END IF;
    INSERT INTO directory_changes
    VALUES (changed_facility_id, transaction_version, (changed_row ->> TG_ARGV[1])::uuid)
    ON CONFLICT DO NOTHING;
    RETURN NULL;
END $$;

CREATE CONSTRAINT TRIGGER log_directory_change AFTER INSERT OR UPDATE ON facilities
    INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION log_directory_change('id', 'id');
CREATE CONSTRAINT TRIGGER log_directory_change AFTER INSERT OR UPDATE OR DELETE ON departments
    INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION log_directory_change('facility_id', 'id');
CREATE CONSTRAINT TRIGGER log_directory_change AFTER INSERT OR DELETE ON department_managers
    INITIALLY DEFERRED FOR EACH ROW
    EXECUTE FUNCTION log_directory_change('facility_id', 'department_id');
CREATE CONSTRAINT TRIGGER log_directory_change AFTER INSERT OR UPDATE OR DELETE ON teams
    INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION log_directory_change('facility_id', 'id');
CREATE CONSTRAINT TRIGGER log_directory_change AFTER INSERT OR DELETE ON team_members
    INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION log_directory_change('facility_id', 'team_id');
CREATE CONSTRAINT TRIGGER log_directory_change AFTER INSERT OR UPDATE OF
    department_id, full_name, title, photo_file_id, is_active, is_anonymized, joined_at ON staff
    INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION log_directory_change('facility_id', 'id');
CREATE CONSTRAINT TRIGGER log_directory_change AFTER INSERT OR DELETE ON staff_roles
    INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION log_directory_change('facility_id', 'staff_id');
