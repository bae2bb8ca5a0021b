-- Employment. staff and staff_entitlements hold today's values; employment_periods, their history.

ALTER TABLE facilities ADD COLUMN employment_type text NOT NULL DEFAULT 'worker'
    CHECK (employment_type IN ('civil_servant', 'worker'));

ALTER TABLE staff_entitlements
    -- Null selects facilities.employment_type.
    ADD COLUMN employment_type text CHECK (employment_type IN ('civil_servant', 'worker')),
    ADD COLUMN staff_number text CHECK (length(staff_number) BETWEEN 1 AND 32),
    ADD COLUMN start_date date,
    ADD CONSTRAINT staff_number_key UNIQUE (facility_id, staff_number);
GRANT UPDATE (employment_type, staff_number, start_date) ON staff_entitlements TO koridor_app;

CREATE FUNCTION get_facility_date(dated_facility_id uuid) RETURNS date LANGUAGE sql STABLE
RETURN (SELECT (now() AT TIME ZONE time_zone)::date FROM facilities WHERE id = dated_facility_id);

-- Today's values with the defaults resolved. koridor_app has no grant.
CREATE VIEW current_employments AS
SELECT
    s.id AS staff_id,
    s.facility_id,
    s.department_id,
    s.title,
    s.is_active,
    coalesce(e.employment_type, f.employment_type) AS employment_type,
    coalesce(e.weekly_hours, CASE
        WHEN coalesce(e.employment_type, f.employment_type) = f.employment_type THEN f.weekly_hours
        WHEN e.employment_type = 'civil_servant' THEN 40
        ELSE 45
    END) AS weekly_hours,
    e.start_date
FROM staff s JOIN staff_entitlements e ON e.staff_id = s.id JOIN facilities f ON f.id = s.facility_id;

-- A row applies until the person's next one. The first is inactive and covers the time before
-- they were added. Only the functions below write this table.
CREATE TABLE employment_periods (
    valid_from date NOT NULL,
    staff_id uuid NOT NULL,
    facility_id uuid NOT NULL,
    department_id uuid,
    title text NOT NULL,
    is_active boolean NOT NULL,
    employment_type text NOT NULL,
    weekly_hours integer NOT NULL,
    start_date date,
    PRIMARY KEY (staff_id, valid_from),
    FOREIGN KEY (facility_id, staff_id) REFERENCES staff (facility_id, id),
    FOREIGN KEY (facility_id, department_id) REFERENCES departments (facility_id, id)
        ON DELETE SET NULL (department_id)
);
CREATE INDEX ON employment_periods (department_id, valid_from);

-- A row applies until the person's next one. The earliest is their first year in Koridor.
CREATE TABLE leave_entitlements (
    staff_id uuid NOT NULL,
    year integer NOT NULL,
    facility_id uuid NOT NULL,
    days integer NOT NULL CHECK (days BETWEEN 0 AND 365),
    PRIMARY KEY (staff_id, year),
    FOREIGN KEY (facility_id, staff_id) REFERENCES staff (facility_id, id)
);

CREATE FUNCTION begin_employment(new_staff_id uuid, added_on date) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO employment_periods
    SELECT first_date, staff_id, facility_id, department_id, title, is_active AND is_member,
        employment_type, weekly_hours, start_date
    FROM current_employments, (
        VALUES (date '1999-01-01', false), (date_trunc('month', added_on)::date, true)
    ) AS periods (first_date, is_member)
    WHERE staff_id = new_staff_id;
    INSERT INTO leave_entitlements
    SELECT staff_id, extract(year FROM added_on), facility_id, annual_leave_days
    FROM staff_entitlements WHERE staff_id = new_staff_id;
END $$;

-- Applies each value that differs from the latest period, from app.effective_date if the
-- transaction set it and otherwise from default_date.
CREATE FUNCTION record_employment(changed_staff_id uuid, default_date date) RETURNS void
LANGUAGE plpgsql AS $$
DECLARE
    first_date CONSTANT date :=
        coalesce(nullif(current_setting('app.effective_date', true), '')::date, default_date);
    changes jsonb;
BEGIN
    SELECT jsonb_object_agg(key, value) INTO changes
    FROM current_employments c, jsonb_each(to_jsonb(c)), (
        SELECT to_jsonb(p) AS latest FROM employment_periods p
        WHERE p.staff_id = changed_staff_id ORDER BY valid_from DESC LIMIT 1
    ) AS stored
    WHERE c.staff_id = changed_staff_id AND value <> latest -> key;
    IF changes IS NULL THEN
        RETURN;
    END IF;
    INSERT INTO employment_periods
    SELECT first_date, staff_id, facility_id, department_id, title, is_active, employment_type,
        weekly_hours, start_date
    FROM employment_periods
    WHERE staff_id = changed_staff_id AND valid_from <= first_date ORDER BY valid_from DESC LIMIT 1
    ON CONFLICT DO NOTHING;
    UPDATE employment_periods p
    SET (department_id, title, is_active, employment_type, weekly_hours, start_date) = (
        SELECT department_id, title, is_active, employment_type, weekly_hours, start_date
        FROM jsonb_populate_record(p, changes)
    )
    WHERE staff_id = changed_staff_id AND valid_from >= first_date;
END $$;
REVOKE EXECUTE ON FUNCTION begin_employment, record_employment FROM PUBLIC;

CREATE OR REPLACE FUNCTION insert_staff_entitlement() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    INSERT INTO staff_entitlements (staff_id, facility_id) VALUES (NEW.id, NEW.facility_id);
    PERFORM begin_employment(NEW.id, get_facility_date(NEW.facility_id));
    RETURN NULL;
END $$;

CREATE FUNCTION record_staff_change() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    PERFORM record_employment(NEW.id, get_facility_date(NEW.facility_id));
    RETURN NULL;
END $$;
CREATE TRIGGER record_history AFTER UPDATE OF department_id, title, is_active ON staff
    FOR EACH ROW WHEN (OLD.* IS DISTINCT FROM NEW.*) EXECUTE FUNCTION record_staff_change();

-- Hours are settled by the month and leave by the year, so a change covers the open one.
CREATE FUNCTION record_entitlement_change() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    today CONSTANT date := get_facility_date(NEW.facility_id);
BEGIN
    PERFORM record_employment(NEW.staff_id, date_trunc('month', today)::date);
    IF NEW.annual_leave_days <> OLD.annual_leave_days THEN
        INSERT INTO leave_entitlements
        VALUES (NEW.staff_id, extract(year FROM today), NEW.facility_id, NEW.annual_leave_days)
        ON CONFLICT (staff_id, year) DO UPDATE SET days = excluded.days;
    END IF;
    RETURN NULL;
END $$;
CREATE TRIGGER record_history AFTER UPDATE ON staff_entitlements
    FOR EACH ROW WHEN (OLD.* IS DISTINCT FROM NEW.*) EXECUTE FUNCTION record_entitlement_change();

CREATE FUNCTION record_default_change() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    PERFORM record_employment(id, date_trunc('month', get_facility_date(NEW.id))::date)
    FROM staff WHERE facility_id = NEW.id;
    RETURN NULL;
END $$;
CREATE TRIGGER record_history AFTER UPDATE ON facilities FOR EACH ROW
    WHEN (OLD.employment_type <> NEW.employment_type OR OLD.weekly_hours <> NEW.weekly_hours)
    EXECUTE FUNCTION record_default_change();

-- Existing staff begin with their earliest record, so every year with leave has an entitlement.
SELECT begin_employment(s.id, least(
    get_facility_date(s.facility_id),
    s.joined_at::date,
    to_timestamp(first_change.version / 1000)::date,
    (SELECT min(start_at)::date FROM published_assignments WHERE staff_id = s.id),
    (SELECT min(start_date) FROM leave_requests
     WHERE staff_id = s.id AND status IN ('pending', 'approved'))
))
FROM staff s LEFT JOIN (
    SELECT record_id, min(version) AS version FROM directory_changes GROUP BY record_id
) AS first_change ON first_change.record_id = s.id;

-- The hours really worked on a shift. The latest row of a shift and person replaces the published
-- times. A person who left during a shift no longer has an assignment, so no key references one.
CREATE TABLE worked_hours (
    id uuid PRIMARY KEY,
    facility_id uuid NOT NULL,
    department_id uuid NOT NULL,
    shift_id uuid NOT NULL,
    staff_id uuid NOT NULL,
    start_at timestamptz NOT NULL,
    end_at timestamptz NOT NULL,
    encrypted_reason bytea,
    recorded_by uuid NOT NULL,
    recorded_at timestamptz NOT NULL,
    CHECK (end_at - start_at BETWEEN interval '0' AND interval '36 hours'),
    FOREIGN KEY (facility_id, department_id) REFERENCES departments (facility_id, id),
    FOREIGN KEY (facility_id, staff_id) REFERENCES staff (facility_id, id),
    FOREIGN KEY (facility_id, recorded_by) REFERENCES staff (facility_id, id)
);
CREATE INDEX ON worked_hours (staff_id, shift_id, recorded_at);
CREATE INDEX ON worked_hours (department_id, start_at);

DO $$
DECLARE
    table_name text;
BEGIN
    FOREACH table_name IN ARRAY ARRAY['employment_periods', 'leave_entitlements', 'worked_hours'] LOOP
        EXECUTE format('ALTER TABLE %I ENABLE ROW LEVEL SECURITY', table_name);
        EXECUTE format('GRANT SELECT ON %I TO koridor_app', table_name);
        EXECUTE format(
            'CREATE POLICY self_or_manager_select ON %I FOR SELECT USING (
                staff_id = (SELECT get_current_staff_id())
                OR facility_id = (SELECT get_administered_facility_id())
                OR staff_id IN (SELECT list_managed_staff_ids())
            )', table_name);
    END LOOP;
END $$;

GRANT INSERT ON worked_hours TO koridor_app;
CREATE POLICY shift_manager_all ON worked_hours
    USING (department_id = ANY ((SELECT get_managed_department_ids())::uuid[]))
    WITH CHECK (
        department_id = ANY ((SELECT get_managed_department_ids())::uuid[])
        AND recorded_by = (SELECT get_current_staff_id())
    );
