-- Cover: requests to one colleague, swaps, and approval that takes effect at once.

DROP FUNCTION resolve_cover_requests(uuid);
DROP INDEX cover_requests_assignment_key;
DROP POLICY reader_select ON cover_requests;
DROP POLICY requester_update ON cover_requests;
DROP POLICY manager_update ON cover_requests;
DROP POLICY reader_select ON cover_offers;
DROP POLICY colleague_insert ON cover_offers;

ALTER TABLE cover_requests
    DROP CONSTRAINT cover_requests_status_check,
    DROP CONSTRAINT cover_requests_check,
    -- The one colleague who is asked. Null asks the whole department.
    ADD COLUMN invitee_id uuid CHECK (invitee_id <> staff_id),
    -- Set if the shift changed hands after it had started.
    ADD COLUMN handover_at timestamptz,
    ADD COLUMN approver_id uuid CHECK (approver_id NOT IN (staff_id, replacement_id)),
    ADD FOREIGN KEY (facility_id, invitee_id) REFERENCES staff (facility_id, id),
    ADD FOREIGN KEY (facility_id, approver_id) REFERENCES staff (facility_id, id);

-- An accepted request waited for its week's approval, so nothing has changed hands. Its offer
-- stands, and either approving that offer or publishing the week fills it.
UPDATE cover_requests SET status = 'open', replacement_id = NULL WHERE status = 'accepted';
UPDATE cover_requests SET status = 'expired' WHERE status = 'open' AND end_at <= now();
UPDATE cover_requests request SET status = 'superseded'
WHERE status = 'filled' AND ARRAY[replacement_id] <> ARRAY(
    SELECT p.staff_id FROM published_assignments p
    WHERE p.shift_id = request.shift_id AND p.staff_id IN (request.staff_id, request.replacement_id)
);

ALTER TABLE cover_requests
    ADD CHECK (
        status IN ('open', 'filled', 'superseded', 'cancelled', 'declined', 'outdated', 'expired')
    ),
    ADD CHECK ((status IN ('filled', 'superseded')) = (replacement_id IS NOT NULL));
CREATE UNIQUE INDEX cover_requests_assignment_key ON cover_requests (shift_id, staff_id)
    WHERE status = 'open';
CREATE INDEX ON cover_requests (shift_id) WHERE status = 'filled';
CREATE INDEX ON cover_requests (end_at) WHERE status = 'open';
CREATE INDEX ON cover_requests (invitee_id, end_at) WHERE invitee_id IS NOT NULL;

ALTER TABLE cover_offers
    ADD COLUMN status text NOT NULL DEFAULT 'agreed'
        CHECK (status IN ('proposed', 'agreed', 'declined', 'rejected', 'outdated')),
    -- For a swap, a copy of the published shift that the requester would take in return.
    ADD COLUMN return_shift_id uuid,
    ADD COLUMN return_start_at timestamptz,
    ADD COLUMN return_end_at timestamptz,
    ADD CHECK (num_nulls(return_shift_id, return_start_at, return_end_at) IN (0, 3));
ALTER TABLE cover_offers ALTER COLUMN status DROP DEFAULT;
CREATE INDEX ON cover_offers (staff_id);

GRANT UPDATE (invitee_id, role, start_at, end_at, location) ON cover_requests TO koridor_app;
-- The assigned person may belong to another department.
CREATE POLICY reader_select ON cover_requests FOR SELECT USING (
    invitee_id IS NULL AND department_id = ANY ((SELECT get_visible_department_ids())::uuid[])
    OR department_id = ANY ((SELECT get_managed_department_ids())::uuid[])
    OR (SELECT get_current_staff_id()) IN (staff_id, invitee_id)
);
CREATE POLICY undecided_insert ON cover_requests AS RESTRICTIVE FOR INSERT
    WITH CHECK (handover_at IS NULL AND approver_id IS NULL);
CREATE POLICY party_update ON cover_requests FOR UPDATE
    USING (status = 'open' AND (SELECT get_current_staff_id()) IN (created_by, invitee_id))
    WITH CHECK (
        status = 'cancelled' AND created_by = (SELECT get_current_staff_id())
        OR status = 'declined' AND invitee_id = (SELECT get_current_staff_id())
    );
-- A request can say that it is filled only if the published shift does.
CREATE POLICY manager_update ON cover_requests FOR UPDATE
    USING (
        department_id = ANY ((SELECT get_managed_department_ids())::uuid[])
        AND status IN ('open', 'filled')
    )
    WITH CHECK (
        department_id = ANY ((SELECT get_managed_department_ids())::uuid[])
        AND (status <> 'filled' OR EXISTS (
            SELECT FROM published_assignments p
            WHERE (p.shift_id, p.staff_id) = (cover_requests.shift_id, replacement_id)
        ))
    );

CREATE FUNCTION limit_cover_request_update() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF OLD.department_id <> ALL (get_managed_department_ids()) THEN
        PERFORM require_only_changed(OLD, NEW, ARRAY['status']);
    END IF;
    RETURN NEW;
END $$;
CREATE TRIGGER limit_update BEFORE UPDATE ON cover_requests
    FOR EACH ROW WHEN (current_user = 'koridor_app') EXECUTE FUNCTION limit_cover_request_update();

GRANT UPDATE (status) ON cover_offers TO koridor_app;
-- A swap names one of the colleague's own shifts, so other colleagues read no offer.
CREATE POLICY party_select ON cover_offers FOR SELECT USING ((
    SELECT (SELECT get_current_staff_id()) IN (request.staff_id, cover_offers.staff_id)
        OR request.department_id = ANY ((SELECT get_managed_department_ids())::uuid[])
    FROM cover_requests request WHERE request.id = request_id
));
CREATE POLICY colleague_insert ON cover_offers FOR INSERT WITH CHECK (
    staff_id = (SELECT get_current_staff_id())
    AND status = CASE WHEN return_shift_id IS NULL THEN 'agreed' ELSE 'proposed' END
    AND (
        SELECT request.status = 'open' AND request.staff_id <> cover_offers.staff_id
            AND coalesce(request.invitee_id = cover_offers.staff_id, true)
        FROM cover_requests request WHERE request.id = request_id
    )
);
-- Only the requester agrees to a swap.
CREATE POLICY decider_update ON cover_offers FOR UPDATE
    USING (status IN ('proposed', 'agreed') AND (
        SELECT request.status = 'open' FROM cover_requests request WHERE request.id = request_id
    ))
    WITH CHECK ((
        SELECT CASE WHEN cover_offers.status IN ('agreed', 'declined')
            THEN request.staff_id = (SELECT get_current_staff_id())
            ELSE cover_offers.status IN ('rejected', 'outdated')
                AND request.department_id = ANY ((SELECT get_managed_department_ids())::uuid[])
        END
        FROM cover_requests request WHERE request.id = request_id
    ));

-- Locks every week that approving an offer may change. Some belong to departments that the
-- approver does not manage, where one of the two people has a draft assignment.
CREATE FUNCTION lock_cover_weeks(cover_request_id uuid, offer_staff_id uuid) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    request cover_requests;
    offer cover_offers;
    max_rest CONSTANT interval := '48 hours';
BEGIN
    SELECT * INTO request FROM cover_requests
    WHERE id = cover_request_id AND department_id = ANY (get_managed_department_ids());
    SELECT * INTO offer FROM cover_offers WHERE request_id = request.id AND staff_id = offer_staff_id;
    PERFORM FROM shift_weeks
    WHERE id IN (
        SELECT request.week_id
        UNION SELECT week_id FROM published_shifts WHERE id = offer.return_shift_id
        UNION SELECT week_id FROM shift_assignments
        WHERE staff_id = offer.staff_id AND end_at > request.start_at - max_rest
            AND start_at < request.end_at + max_rest
        UNION SELECT week_id FROM shift_assignments
        WHERE staff_id = request.staff_id AND end_at > offer.return_start_at - max_rest
            AND start_at < offer.return_end_at + max_rest
    )
    ORDER BY week_start, id
    FOR UPDATE;
END $$;

-- Fills a request: its shift, and a swap's return shift, change hands in the published and the
-- working copy. Returns each changed week, with each person who lost a draft assignment in it.
CREATE FUNCTION fill_cover_request(
    cover_request_id uuid, offer_staff_id uuid, handover_time timestamptz
) RETURNS TABLE (changed_week_id uuid, removed_staff_id uuid)
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    request cover_requests;
    offer cover_offers;
    min_rest interval;
    lost_rows published_assignments[];
    lost_drafts shift_assignments[];
    gained published_assignments;
    working_shift shifts;
    working_role text;
    week_ids uuid[] := '{}';
    removed_ids uuid[] := '{}';
BEGIN
    SELECT * INTO request FROM cover_requests
    WHERE id = cover_request_id AND status = 'open'
        AND department_id = ANY (get_managed_department_ids())
        AND get_current_staff_id() NOT IN (staff_id, offer_staff_id)
    FOR UPDATE;
    SELECT * INTO offer FROM cover_offers
    WHERE request_id = request.id AND staff_id = offer_staff_id AND status = 'agreed';
    IF NOT FOUND THEN
        RAISE insufficient_privilege USING MESSAGE = format(
            'this actor cannot approve an offer of staff %s for request %s',
            offer_staff_id, cover_request_id);
    END IF;
    SELECT make_interval(hours => min_rest_hours) INTO min_rest
    FROM facilities WHERE id = request.facility_id;

    -- Both people leave their shifts first, so that the constraints see only the final state.
    WITH lost AS (
        DELETE FROM published_assignments p
        WHERE department_id = request.department_id AND (shift_id, staff_id, start_at, end_at) IN (
            (request.shift_id, request.staff_id, request.start_at, request.end_at),
            (offer.return_shift_id, offer.staff_id, offer.return_start_at, offer.return_end_at)
        )
        RETURNING p
    )
    SELECT array_agg(p) INTO lost_rows FROM lost;
    IF cardinality(lost_rows) IS DISTINCT FROM 1 + num_nonnulls(offer.return_shift_id) THEN
        RAISE check_violation USING MESSAGE = format(
            'the published shifts differ from those of request %s', cover_request_id);
    END IF;
    WITH lost AS (
        DELETE FROM shift_assignments a USING unnest(lost_rows) p
        WHERE (a.shift_id, a.staff_id) = (p.shift_id, p.staff_id)
        RETURNING a
    )
    SELECT array_agg(a) INTO lost_drafts FROM lost;

    FOREACH gained IN ARRAY lost_rows LOOP
        gained.staff_id := CASE gained.staff_id
            WHEN request.staff_id THEN offer.staff_id ELSE request.staff_id END;
        INSERT INTO published_assignments SELECT (gained).*;

        WITH removed AS (
            DELETE FROM shift_assignments a
            WHERE a.staff_id = gained.staff_id AND a.shift_id <> gained.shift_id
                AND a.end_at > gained.start_at - min_rest AND a.start_at < gained.end_at + min_rest
                AND (a.shift_id, a.start_at, a.end_at) NOT IN (
                    SELECT shift_id, start_at, end_at FROM published_assignments
                    WHERE staff_id = a.staff_id AND shift_id = a.shift_id
                )
            RETURNING a.week_id, a.staff_id
        )
        SELECT week_ids || array_agg(week_id), removed_ids || array_agg(staff_id)
        INTO week_ids, removed_ids FROM removed;

        week_ids := week_ids || gained.week_id;
        SELECT * INTO working_shift FROM shifts WHERE id = gained.shift_id;
        -- A draft may have moved the shift onto another shift of the person who gains it.
        IF EXISTS (
            SELECT FROM (
                SELECT staff_id, shift_id, start_at, end_at FROM shift_assignments
                UNION ALL SELECT staff_id, shift_id, start_at, end_at FROM published_assignments
            ) a
            WHERE a.staff_id = gained.staff_id AND a.shift_id <> gained.shift_id
                AND a.end_at > working_shift.start_at AND a.start_at < working_shift.end_at
        ) THEN
            removed_ids := removed_ids || gained.staff_id;
            CONTINUE;
        END IF;
        removed_ids := removed_ids || NULL::uuid;
        CONTINUE WHEN working_shift.id IS NULL;

        SELECT role INTO working_role FROM unnest(lost_drafts) WHERE shift_id = gained.shift_id;
        INSERT INTO shift_assignments AS a
            (facility_id, department_id, week_id, shift_id, staff_id, role, start_at, end_at)
        VALUES (
            gained.facility_id, gained.department_id, gained.week_id, gained.shift_id,
            gained.staff_id, coalesce(working_role, 'participant'),
            working_shift.start_at, working_shift.end_at
        )
        ON CONFLICT (shift_id, staff_id) DO UPDATE SET role = 'leader'
        WHERE excluded.role = 'leader';
    END LOOP;

    UPDATE shift_weeks SET version = version + 1, updated_at = now() WHERE id = ANY (week_ids);
    UPDATE cover_requests
    SET status = 'filled', replacement_id = offer.staff_id, handover_at = handover_time,
        approver_id = get_current_staff_id()
    WHERE id = request.id;
    RETURN QUERY SELECT DISTINCT * FROM unnest(week_ids, removed_ids);
END $$;

-- On duty now, and the shared roster.

CREATE TABLE duty_settings (
    facility_id uuid PRIMARY KEY REFERENCES facilities (id),
    is_roster_shared boolean NOT NULL
);
ALTER TABLE duty_settings ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE ON duty_settings TO koridor_app;
CREATE POLICY member_select ON duty_settings FOR SELECT
    USING (facility_id = (SELECT get_current_facility_id()));
CREATE POLICY admin_all ON duty_settings
    USING (facility_id = (SELECT get_administered_facility_id()));

CREATE TABLE department_phones (
    department_id uuid PRIMARY KEY,
    facility_id uuid NOT NULL,
    phone text NOT NULL CHECK (length(phone) BETWEEN 1 AND 120),
    FOREIGN KEY (facility_id, department_id) REFERENCES departments (facility_id, id)
        ON DELETE CASCADE
);

CREATE FUNCTION is_roster_shared() RETURNS boolean
LANGUAGE plpgsql STABLE PARALLEL SAFE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    RETURN EXISTS (
        SELECT FROM duty_settings settings JOIN current_staff USING (facility_id)
        WHERE settings.is_roster_shared
    );
END $$;

-- The actor's own department while the roster is shared, and otherwise null.
CREATE FUNCTION get_shared_department_id() RETURNS uuid
LANGUAGE plpgsql STABLE PARALLEL SAFE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    RETURN (
        SELECT department_id FROM duty_settings settings JOIN current_staff USING (facility_id)
        WHERE settings.is_roster_shared
    );
END $$;
CREATE POLICY shared_select ON published_shifts FOR SELECT
    USING (department_id = (SELECT get_shared_department_id()));
CREATE POLICY shared_select ON published_assignments FOR SELECT
    USING (department_id = (SELECT get_shared_department_id()));

ALTER TABLE department_phones ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE, DELETE ON department_phones TO koridor_app;
CREATE POLICY manager_all ON department_phones
    USING (department_id = ANY ((SELECT get_managed_department_ids())::uuid[]));
CREATE POLICY shared_select ON department_phones FOR SELECT
    USING (facility_id = (SELECT get_current_facility_id()) AND (SELECT is_roster_shared()));

-- The published shifts from now to the end of tomorrow, with the number of people who will be
-- there and the leader among them. It names nobody else, and no reason for a shortage.
CREATE FUNCTION list_duty_shifts() RETURNS TABLE (
    id uuid, department_id uuid, start_at timestamptz, end_at timestamptz, location text,
    headcount integer, present_count integer, leader_id uuid
)
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    facility facilities;
    department_ids uuid[] := get_managed_department_ids();
BEGIN
    SELECT * INTO facility FROM facilities f WHERE f.id = get_current_facility_id();
    IF is_roster_shared() THEN
        department_ids := ARRAY(SELECT d.id FROM departments d WHERE d.facility_id = facility.id);
    END IF;
    RETURN QUERY
    SELECT shift.id, shift.department_id, shift.start_at, shift.end_at, shift.location,
        shift.headcount, present.staff_count::integer, present.leader_id
    FROM published_shifts shift
    CROSS JOIN LATERAL (
        SELECT count(*) AS staff_count,
            (array_agg(person.id) FILTER (WHERE p.role = 'leader'))[1] AS leader_id
        FROM published_assignments p
        -- Until a handover during the shift, the first person holds the slot.
        LEFT JOIN cover_requests handover ON handover.status = 'filled'
            AND (handover.shift_id, handover.replacement_id) = (p.shift_id, p.staff_id)
            AND handover.handover_at > now()
        JOIN staff person ON person.id = coalesce(handover.staff_id, p.staff_id)
        WHERE p.shift_id = shift.id AND person.is_active
            AND NOT EXISTS (
                SELECT FROM leave_requests l
                WHERE l.staff_id = person.id AND l.status = 'approved'
                    AND l.end_date >= (p.start_at AT TIME ZONE facility.time_zone)::date
                    AND l.start_date::timestamp < p.end_at AT TIME ZONE facility.time_zone
            )
            AND NOT EXISTS (
                SELECT FROM absences a
                WHERE a.staff_id = person.id
                    AND a.date = (p.start_at AT TIME ZONE facility.time_zone)::date
            )
    ) present
    WHERE shift.department_id = ANY (department_ids) AND shift.end_at > now()
        -- The maximum duration implies this condition, which bounds the index scan.
        AND shift.start_at > now() - interval '24 hours'
        AND shift.start_at < ((now() AT TIME ZONE facility.time_zone)::date + 2)::timestamp
            AT TIME ZONE facility.time_zone
    ORDER BY shift.start_at, shift.end_at, shift.id;
END $$;

-- The service ends the offers of a person who moves, and tells both people.
DROP TRIGGER withdraw_previous_cover_offers ON staff;
DROP FUNCTION withdraw_previous_cover_offers();
