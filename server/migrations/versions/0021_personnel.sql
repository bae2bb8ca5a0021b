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

-- Leave. A stored charge never changes; refunds are subtracted from it.

ALTER TABLE leave_requests
    DROP CONSTRAINT leave_requests_type_check,
    ADD CONSTRAINT leave_requests_type_check CHECK (type IN (
        'annual', 'sick', 'unpaid', 'compassionate', 'parental', 'time_off_in_lieu', 'other'
    )),
    ADD COLUMN charge_rule text NOT NULL DEFAULT 'calendar_days'
        CHECK (charge_rule IN ('calendar_days', 'working_days', 'civil_service')),
    ADD COLUMN start_year_refund numeric(4, 1) NOT NULL DEFAULT 0,
    ADD COLUMN next_year_refund numeric(4, 1) NOT NULL DEFAULT 0,
    ADD CHECK (start_year_refund BETWEEN 0 AND start_year_days),
    ADD CHECK (next_year_refund BETWEEN 0 AND next_year_days),
    -- Sick leave may fall within annual leave.
    DROP CONSTRAINT leave_requests_overlap,
    ADD CONSTRAINT leave_requests_overlap EXCLUDE USING gist (
        staff_id WITH =, daterange(start_date, end_date, '[]') WITH &&
    ) WHERE (status IN ('pending', 'approved') AND type <> 'sick'),
    ADD CONSTRAINT leave_requests_sick_overlap EXCLUDE USING gist (
        staff_id WITH =, daterange(start_date, end_date, '[]') WITH &&
    ) WHERE (status IN ('pending', 'approved') AND type <> 'annual');

-- A charge below the number of dates can only come from working days.
UPDATE leave_requests SET charge_rule = 'working_days'
WHERE start_year_days + next_year_days < end_date - start_date + 1;

GRANT UPDATE (end_date, start_year_refund, next_year_refund) ON leave_requests TO koridor_app;
ALTER POLICY manager_update ON leave_requests WITH CHECK (
    staff_id IN (SELECT list_supervised_staff_ids()) AND status <> 'withdrawn'
);

-- An update is either the caller's own decision, or a shortening or refund.
CREATE FUNCTION limit_leave_update() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF NEW.status <> 'pending' AND NEW.decided_by = get_current_staff_id()
        AND NEW.end_date = OLD.end_date
    THEN
        RETURN NEW;
    END IF;
    IF NEW.end_date > OLD.end_date THEN
        RAISE insufficient_privilege USING MESSAGE = 'end_date may not increase';
    END IF;
    PERFORM require_only_changed(
        OLD, NEW, ARRAY['end_date', 'start_year_refund', 'next_year_refund', 'version']
    );
    RETURN NEW;
END $$;
CREATE TRIGGER limit_manager_update BEFORE UPDATE ON leave_requests
    FOR EACH ROW WHEN (current_user = 'koridor_app' AND NEW.status <> 'withdrawn')
    EXECUTE FUNCTION limit_leave_update();

CREATE TABLE leave_events (
    id uuid PRIMARY KEY,
    facility_id uuid NOT NULL,
    request_id uuid NOT NULL REFERENCES leave_requests,
    staff_id uuid NOT NULL,
    kind text NOT NULL
        CHECK (kind IN ('approved', 'rejected', 'cancelled', 'shortened', 'sickness_refund')),
    actor_id uuid NOT NULL,
    at timestamptz NOT NULL,
    encrypted_note bytea,
    -- Negative when sick leave is cancelled, so that its days are charged again.
    refunded_days numeric(4, 1) NOT NULL DEFAULT 0,
    previous_end_date date,
    FOREIGN KEY (facility_id, staff_id) REFERENCES staff (facility_id, id),
    FOREIGN KEY (facility_id, actor_id) REFERENCES staff (facility_id, id)
);
CREATE INDEX ON leave_events (request_id, at);
CREATE INDEX ON leave_events (staff_id);
CREATE INDEX ON leave_events (actor_id);

INSERT INTO leave_events (id, facility_id, request_id, staff_id, kind, actor_id, at, encrypted_note)
SELECT gen_random_uuid(), facility_id, id, staff_id, status, decided_by, decided_at,
    encrypted_decision_note
FROM leave_requests WHERE decided_by IS NOT NULL AND status IN ('approved', 'rejected', 'cancelled')
UNION ALL
-- A cancellation overwrote its approval, which the audit log still has, without its note.
SELECT gen_random_uuid(), r.facility_id, r.id, r.staff_id, 'approved', a.actor_id, a.created_at, NULL
FROM leave_requests r JOIN audit_events a ON a.details ->> 'requestId' = r.id::text
WHERE r.status = 'cancelled' AND a.action = 'leave_approved';

-- The rows of kind 'opening' add up to the first year's opening balance less its entitlement.
CREATE TABLE leave_adjustments (
    id uuid PRIMARY KEY,
    facility_id uuid NOT NULL,
    staff_id uuid NOT NULL,
    year integer NOT NULL,
    kind text NOT NULL CHECK (kind IN ('opening', 'manual')),
    days numeric(6, 1) NOT NULL CHECK (days % 0.5 = 0),
    encrypted_note bytea,
    created_by uuid NOT NULL,
    created_at timestamptz NOT NULL,
    FOREIGN KEY (facility_id, staff_id) REFERENCES staff (facility_id, id),
    FOREIGN KEY (facility_id, created_by) REFERENCES staff (facility_id, id)
);
CREATE INDEX ON leave_adjustments (staff_id);

DO $$
DECLARE
    table_name text;
BEGIN
    FOREACH table_name IN ARRAY ARRAY['leave_events', 'leave_adjustments'] LOOP
        EXECUTE format('ALTER TABLE %I ENABLE ROW LEVEL SECURITY', table_name);
        EXECUTE format('GRANT SELECT, INSERT ON %I TO koridor_app', table_name);
        EXECUTE format(
            'CREATE POLICY self_or_manager_select ON %I FOR SELECT USING (
                staff_id = (SELECT get_current_staff_id())
                OR facility_id = (SELECT get_administered_facility_id())
                OR staff_id IN (SELECT list_managed_staff_ids())
            )', table_name);
    END LOOP;
END $$;
CREATE POLICY manager_insert ON leave_events FOR INSERT WITH CHECK (
    staff_id IN (SELECT list_supervised_staff_ids())
    AND actor_id = (SELECT get_current_staff_id())
    AND staff_id = (SELECT r.staff_id FROM leave_requests r WHERE r.id = request_id)
);
CREATE POLICY admin_insert ON leave_adjustments FOR INSERT WITH CHECK (
    facility_id = (SELECT get_administered_facility_id())
    AND created_by = (SELECT get_current_staff_id())
);

-- A row decides what carries into from_year and each later year, until the next row.
CREATE TABLE carry_over_rules (
    facility_id uuid NOT NULL REFERENCES facilities,
    employment_type text NOT NULL CHECK (employment_type IN ('civil_servant', 'worker')),
    from_year integer NOT NULL,
    policy text NOT NULL CHECK (policy IN ('none', 'one_year', 'no_expiry')),
    PRIMARY KEY (facility_id, employment_type, from_year)
);
ALTER TABLE carry_over_rules ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, DELETE ON carry_over_rules TO koridor_app;
CREATE POLICY member_select ON carry_over_rules FOR SELECT
    USING (facility_id = (SELECT get_current_facility_id()));
CREATE POLICY admin_all ON carry_over_rules
    USING (facility_id = (SELECT get_administered_facility_id()));

-- Timesheets. A department's managers keep the months that a person spent in it, although row
-- security hides that person's records from them after a move.

DROP FUNCTION list_worked_shifts;

CREATE FUNCTION filter_timesheet_staff_ids(month_start date, staff_ids uuid[]) RETURNS uuid[]
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    managed_ids CONSTANT uuid[] := get_managed_department_ids();
BEGIN
    RETURN ARRAY(
        SELECT s.id FROM staff s
        WHERE s.id = ANY (staff_ids) AND (
            s.id = (SELECT get_current_staff_id())
            OR s.facility_id = (SELECT get_administered_facility_id())
            OR s.department_id = ANY (managed_ids)
            OR EXISTS (
                SELECT FROM employment_periods p
                WHERE p.staff_id = s.id AND p.department_id = ANY (managed_ids)
                    AND p.valid_from < month_start + interval '1 month'
                    AND NOT EXISTS (
                        SELECT FROM employment_periods later
                        WHERE later.staff_id = s.id
                            AND later.valid_from > p.valid_from AND later.valid_from <= month_start
                    )
            )
        )
    );
END $$;

-- The periods, up to the month's end, of staff_ids and of everyone who was ever in department_ids.
CREATE FUNCTION list_timesheet_periods(month_start date, staff_ids uuid[], department_ids uuid[])
RETURNS TABLE (
    staff_id uuid, valid_from date, department_id uuid, title text, is_active boolean,
    employment_type text, weekly_hours integer, start_date date, staff_number text
)
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    readable_ids CONSTANT uuid[] := filter_timesheet_staff_ids(month_start, staff_ids || ARRAY(
        SELECT p.staff_id FROM employment_periods p WHERE p.department_id = ANY (department_ids)
    ));
BEGIN
    RETURN QUERY
    SELECT p.staff_id, p.valid_from, p.department_id, p.title, p.is_active, p.employment_type,
        p.weekly_hours, p.start_date, e.staff_number
    FROM employment_periods p JOIN staff_entitlements e ON e.staff_id = p.staff_id
    WHERE p.staff_id = ANY (readable_ids) AND p.valid_from < month_start + interval '1 month';
END $$;

-- Approved leave and absences within the month. An absence has no leave_type.
CREATE FUNCTION list_timesheet_days_off(month_start date, staff_ids uuid[]) RETURNS TABLE (
    staff_id uuid, start_date date, end_date date, leave_type text, charge_rule text
)
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    month_end CONSTANT date := month_start + interval '1 month - 1 day';
    readable_ids CONSTANT uuid[] := filter_timesheet_staff_ids(month_start, staff_ids);
BEGIN
    RETURN QUERY
    SELECT l.staff_id, greatest(l.start_date, month_start), least(l.end_date, month_end), l.type,
        l.charge_rule
    FROM leave_requests l
    WHERE l.staff_id = ANY (readable_ids) AND l.status = 'approved'
        AND l.start_date <= month_end AND l.end_date >= month_start
    UNION ALL
    SELECT a.staff_id, a.date, a.date, NULL, NULL FROM absences a
    WHERE a.staff_id = ANY (readable_ids) AND a.date BETWEEN month_start AND month_end;
END $$;

-- The shifts of staff_ids and of department_ids that start in the month or in the week before it.
-- A published shift counts unless it starts on a day off; hours recorded as worked always count.
CREATE FUNCTION list_timesheet_shifts(month_start date, staff_ids uuid[], department_ids uuid[])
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
        ),
        (SELECT e.title FROM employment_periods e
         WHERE e.staff_id = s.staff_id AND e.valid_from <= start_day
         ORDER BY e.valid_from DESC LIMIT 1)
    FROM shifts s, LATERAL (SELECT (s.start_at AT TIME ZONE zone)::date AS start_day) AS local_start;
END $$;

-- Keyed digests of addresses and staff numbers that are no longer in use, so that importing an old
-- list does not create their people again. After a deletion, staff_id is null.
CREATE TABLE former_identifiers (
    facility_id uuid NOT NULL REFERENCES facilities,
    digest text NOT NULL,
    staff_id uuid,
    PRIMARY KEY (facility_id, digest),
    FOREIGN KEY (facility_id, staff_id) REFERENCES staff (facility_id, id)
);
ALTER TABLE former_identifiers ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE ON former_identifiers TO koridor_app;
CREATE POLICY admin_all ON former_identifiers
    USING (facility_id = (SELECT get_administered_facility_id()));

-- Privacy. A deletion's identifiers stay, encrypted, only until its redaction job has finished.

ALTER TABLE privacy_requests
    ADD COLUMN encrypted_identifiers bytea,
    ADD COLUMN redaction_cursor jsonb,
    ADD COLUMN redacted_text_count integer,
    ADD COLUMN kept_text_count integer;

-- Phones drop what they have stored when this number changes.
ALTER TABLE facilities ADD COLUMN erasure_count integer NOT NULL DEFAULT 0;

-- An admin records and withdraws the request of someone who can no longer sign in.
CREATE POLICY admin_insert ON privacy_requests FOR INSERT WITH CHECK (
    facility_id = (SELECT get_administered_facility_id()) AND status = 'pending'
    AND EXISTS (SELECT FROM staff WHERE id = staff_id AND NOT is_active AND NOT is_anonymized)
);
CREATE POLICY admin_withdraw ON privacy_requests FOR UPDATE
    USING (
        facility_id = (SELECT get_administered_facility_id()) AND status = 'pending'
        AND EXISTS (SELECT FROM staff WHERE id = staff_id AND NOT is_active)
    )
    WITH CHECK (status = 'withdrawn');
