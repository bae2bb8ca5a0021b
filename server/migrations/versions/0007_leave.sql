CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TABLE staff_entitlements (
    staff_id uuid PRIMARY KEY,
    facility_id uuid NOT NULL,
    annual_leave_days integer NOT NULL DEFAULT 14 CHECK (annual_leave_days BETWEEN 0 AND 365),
    -- Null selects facilities.weekly_hours.
    weekly_hours integer CHECK (weekly_hours BETWEEN 1 AND 168),
    FOREIGN KEY (facility_id, staff_id) REFERENCES staff (facility_id, id)
);

CREATE FUNCTION insert_staff_entitlement() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    INSERT INTO staff_entitlements (staff_id, facility_id) VALUES (NEW.id, NEW.facility_id);
    RETURN NULL;
END $$;
CREATE TRIGGER insert_entitlement AFTER INSERT ON staff
    FOR EACH ROW EXECUTE FUNCTION insert_staff_entitlement();
INSERT INTO staff_entitlements (staff_id, facility_id) SELECT id, facility_id FROM staff;

CREATE TABLE leave_requests (
    id uuid PRIMARY KEY,
    facility_id uuid NOT NULL,
    staff_id uuid NOT NULL,
    type text NOT NULL CHECK (type IN ('annual', 'sick', 'unpaid', 'other')),
    start_date date NOT NULL,
    end_date date NOT NULL,
    -- The charge is stored so that a change of facilities.leave_counting leaves it as it was.
    start_year_days numeric(4, 1) NOT NULL CHECK (start_year_days >= 0),
    next_year_days numeric(4, 1) NOT NULL CHECK (next_year_days >= 0),
    status text NOT NULL
        CHECK (status IN ('pending', 'approved', 'rejected', 'withdrawn', 'cancelled')),
    encrypted_note bytea,
    created_by uuid NOT NULL,
    created_at timestamptz NOT NULL,
    -- The latest decision: approval, rejection or cancellation.
    decided_by uuid,
    decided_at timestamptz,
    encrypted_decision_note bytea,
    version integer NOT NULL,
    -- At most 366 days, so that a request covers at most two calendar years.
    CHECK (end_date - start_date BETWEEN 0 AND 365),
    CHECK ((decided_by IS NULL) = (decided_at IS NULL)),
    CONSTRAINT leave_requests_overlap EXCLUDE USING gist (
        staff_id WITH =, daterange(start_date, end_date, '[]') WITH &&
    ) WHERE (status IN ('pending', 'approved')),
    FOREIGN KEY (facility_id, staff_id) REFERENCES staff (facility_id, id),
    FOREIGN KEY (facility_id, created_by) REFERENCES staff (facility_id, id),
    FOREIGN KEY (facility_id, decided_by) REFERENCES staff (facility_id, id)
);
CREATE INDEX ON leave_requests (staff_id, start_date, id);
CREATE INDEX ON leave_requests (facility_id, start_date, id);
CREATE INDEX ON leave_requests (facility_id, status, end_date);

CREATE TABLE absences (
    id uuid PRIMARY KEY,
    facility_id uuid NOT NULL,
    staff_id uuid NOT NULL,
    date date NOT NULL,
    encrypted_reason bytea,
    recorded_by uuid NOT NULL,
    recorded_at timestamptz NOT NULL,
    CONSTRAINT absences_date_key UNIQUE (staff_id, date),
    FOREIGN KEY (facility_id, staff_id) REFERENCES staff (facility_id, id),
    FOREIGN KEY (facility_id, recorded_by) REFERENCES staff (facility_id, id)
);
CREATE INDEX ON absences (facility_id, date);

CREATE TABLE evaluations (
    id uuid PRIMARY KEY,
    facility_id uuid NOT NULL,
    staff_id uuid NOT NULL,
    evaluator_id uuid NOT NULL,
    period text NOT NULL CHECK (period ~ '^20[0-9]{2}-Q[1-4]$'),
    quality integer NOT NULL CHECK (quality BETWEEN 1 AND 5),
    punctuality integer NOT NULL CHECK (punctuality BETWEEN 1 AND 5),
    teamwork integer NOT NULL CHECK (teamwork BETWEEN 1 AND 5),
    initiative integer NOT NULL CHECK (initiative BETWEEN 1 AND 5),
    encrypted_comment bytea,
    updated_at timestamptz NOT NULL,
    CHECK (staff_id <> evaluator_id),
    CONSTRAINT evaluations_period_key UNIQUE (staff_id, period, evaluator_id),
    FOREIGN KEY (facility_id, staff_id) REFERENCES staff (facility_id, id),
    FOREIGN KEY (facility_id, evaluator_id) REFERENCES staff (facility_id, id)
);

-- The staff whose leave and absences the caller decides: the managed staff without the caller,
-- unless the caller is the facility's only active admin.
CREATE FUNCTION list_supervised_staff_ids() RETURNS SETOF uuid
LANGUAGE plpgsql STABLE PARALLEL SAFE SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    caller_id CONSTANT uuid := get_current_staff_id();
    is_only_admin CONSTANT boolean := ARRAY[caller_id] = ARRAY(
        SELECT id FROM staff JOIN staff_roles ON staff_id = id
        WHERE staff_roles.facility_id = (SELECT get_current_facility_id())
            AND role = 'admin' AND is_active
    );
BEGIN
    RETURN QUERY SELECT id FROM list_managed_staff_ids() AS id
    WHERE id <> caller_id OR is_only_admin;
END $$;

DO $$
DECLARE
    table_name text;
BEGIN
    FOREACH table_name IN ARRAY ARRAY[
        'staff_entitlements', 'leave_requests', 'absences', 'evaluations'
    ] LOOP
        EXECUTE format('ALTER TABLE %I ENABLE ROW LEVEL SECURITY', table_name);
        EXECUTE format(
            'CREATE POLICY self_or_manager_select ON %I FOR SELECT USING (
                staff_id = (SELECT get_current_staff_id())
                OR facility_id = (SELECT get_administered_facility_id())
                OR staff_id IN (SELECT list_managed_staff_ids())
            )', table_name);
    END LOOP;
END $$;

GRANT SELECT, UPDATE (annual_leave_days, weekly_hours) ON staff_entitlements TO koridor_app;
CREATE POLICY admin_update ON staff_entitlements FOR UPDATE
    USING (facility_id = (SELECT get_administered_facility_id()));

GRANT SELECT, INSERT, UPDATE (status, decided_by, decided_at, encrypted_decision_note, version)
    ON leave_requests TO koridor_app;
CREATE POLICY requester_insert ON leave_requests FOR INSERT WITH CHECK (
    staff_id = (SELECT get_current_staff_id()) AND created_by = staff_id
    AND status = 'pending' AND decided_by IS NULL AND encrypted_decision_note IS NULL
);
CREATE POLICY manager_insert ON leave_requests FOR INSERT WITH CHECK (
    staff_id IN (SELECT list_supervised_staff_ids())
    AND type = 'sick' AND status = 'approved'
    AND created_by = (SELECT get_current_staff_id()) AND decided_by = created_by
);
CREATE POLICY requester_update ON leave_requests FOR UPDATE
    USING (staff_id = (SELECT get_current_staff_id()) AND status = 'pending')
    WITH CHECK (staff_id = (SELECT get_current_staff_id()) AND status = 'withdrawn');
CREATE POLICY manager_update ON leave_requests FOR UPDATE
    USING (
        staff_id IN (SELECT list_supervised_staff_ids()) AND status IN ('pending', 'approved')
    )
    WITH CHECK (
        staff_id IN (SELECT list_supervised_staff_ids())
        AND status IN ('approved', 'rejected', 'cancelled')
        AND decided_by = (SELECT get_current_staff_id())
    );

CREATE FUNCTION limit_leave_withdrawal() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM require_only_changed(OLD, NEW, ARRAY['status', 'version']);
    RETURN NEW;
END $$;
CREATE TRIGGER limit_update BEFORE UPDATE ON leave_requests
    FOR EACH ROW WHEN (current_user = 'koridor_app' AND NEW.status = 'withdrawn')
    EXECUTE FUNCTION limit_leave_withdrawal();

GRANT SELECT, INSERT, UPDATE (date, encrypted_reason, recorded_by, recorded_at), DELETE
    ON absences TO koridor_app;
CREATE POLICY manager_all ON absences
    USING (staff_id IN (SELECT list_supervised_staff_ids()))
    WITH CHECK (
        staff_id IN (SELECT list_supervised_staff_ids())
        AND recorded_by = (SELECT get_current_staff_id())
    );

GRANT SELECT, INSERT, DELETE,
    UPDATE (quality, punctuality, teamwork, initiative, encrypted_comment, updated_at)
    ON evaluations TO koridor_app;
CREATE POLICY evaluator_all ON evaluations USING (
    evaluator_id = (SELECT get_current_staff_id())
    AND staff_id IN (SELECT list_managed_staff_ids())
);
