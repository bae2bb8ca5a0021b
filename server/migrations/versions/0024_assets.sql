-- The maintenance department.

ALTER TABLE departments ADD is_maintenance boolean NOT NULL DEFAULT false;

CREATE FUNCTION is_maintenance_manager() RETURNS boolean
LANGUAGE plpgsql STABLE PARALLEL SAFE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    RETURN EXISTS (
        SELECT FROM department_managers JOIN departments ON departments.id = department_id
        WHERE staff_id = (SELECT get_current_staff_id()) AND is_maintenance AND NOT is_archived
    );
END $$;

-- The facility of a technician or a maintenance manager; null for everyone else.
CREATE OR REPLACE FUNCTION get_maintained_facility_id() RETURNS uuid
LANGUAGE plpgsql STABLE PARALLEL SAFE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    RETURN CASE WHEN has_role('technician') OR is_maintenance_manager()
        THEN get_current_facility_id() END;
END $$;

-- An editor is the ticket's technician, a manager of its department, a maintenance manager or an
-- admin. This runs per row, so only policies for writes call it.
CREATE OR REPLACE FUNCTION is_ticket_editor(department_id uuid, technician_id uuid) RETURNS boolean
LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN (technician_id = get_current_staff_id() AND has_role('technician')) IS TRUE
        OR department_id = ANY (get_managed_department_ids())
        OR (is_maintenance_manager() AND EXISTS (
            SELECT FROM departments
            WHERE id = department_id AND facility_id = get_current_facility_id()
        ));
END $$;

-- Assets.

ALTER TABLE files DROP CONSTRAINT files_owner_kind_check, ADD CONSTRAINT files_owner_kind_check
    CHECK (owner_kind IN ('conversation', 'staff', 'ticket', 'asset'));

CREATE TABLE assets (
    id uuid PRIMARY KEY,
    facility_id uuid NOT NULL,
    department_id uuid NOT NULL,
    name text NOT NULL CHECK (length(name) BETWEEN 1 AND 120),
    asset_number text NOT NULL CHECK (length(asset_number) BETWEEN 1 AND 60),
    category text NOT NULL CHECK (is_maintenance_category(category)),
    location text NOT NULL DEFAULT '' CHECK (length(location) <= 120),
    brand text NOT NULL DEFAULT '' CHECK (length(brand) <= 120),
    model text NOT NULL DEFAULT '' CHECK (length(model) <= 120),
    serial_number text NOT NULL DEFAULT '' CHECK (length(serial_number) <= 120),
    supplier text NOT NULL DEFAULT '' CHECK (length(supplier) <= 120),
    warranty_end_date date,
    photo_file_id uuid,
    status text NOT NULL DEFAULT 'in_use' CHECK (status IN ('in_use', 'out_of_use', 'retired')),
    -- When the status was last decided, which also orders the decisions that arrive late.
    status_set_at timestamptz NOT NULL DEFAULT now(),
    version integer NOT NULL DEFAULT 1,
    normalized_name text NOT NULL GENERATED ALWAYS AS (normalize_search_text(name)) STORED,
    normalized_number text NOT NULL
        GENERATED ALWAYS AS (normalize_search_text(asset_number)) STORED,
    normalized_serial_number text NOT NULL
        GENERATED ALWAYS AS (normalize_search_text(serial_number)) STORED,
    search_text text NOT NULL GENERATED ALWAYS AS (normalize_search_text(
        name || ' ' || asset_number || ' ' || location || ' ' || brand || ' ' || model || ' '
        || serial_number || ' ' || supplier
    )) STORED,
    UNIQUE (facility_id, id),
    CONSTRAINT assets_number_key UNIQUE (facility_id, normalized_number),
    FOREIGN KEY (facility_id, department_id) REFERENCES departments (facility_id, id),
    FOREIGN KEY (photo_file_id, facility_id) REFERENCES files (id, facility_id)
);
CREATE INDEX ON assets (facility_id, normalized_name, id);
CREATE INDEX ON assets (department_id, normalized_name, id);
CREATE INDEX ON assets (facility_id, normalized_serial_number);
CREATE INDEX ON assets (photo_file_id) WHERE photo_file_id IS NOT NULL;

CREATE TABLE asset_documents (
    file_id uuid PRIMARY KEY,
    facility_id uuid NOT NULL,
    asset_id uuid NOT NULL,
    FOREIGN KEY (file_id, facility_id) REFERENCES files (id, facility_id),
    FOREIGN KEY (facility_id, asset_id) REFERENCES assets (facility_id, id)
);
CREATE INDEX ON asset_documents (asset_id);

-- The periods out of use, which only record_asset_outage() writes.
CREATE TABLE asset_outages (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    facility_id uuid NOT NULL,
    asset_id uuid NOT NULL,
    start_at timestamptz NOT NULL,
    end_at timestamptz CHECK (end_at >= start_at),
    FOREIGN KEY (facility_id, asset_id) REFERENCES assets (facility_id, id)
);
CREATE INDEX ON asset_outages (asset_id);

CREATE TRIGGER require_unarchived_department
    AFTER INSERT OR UPDATE OF department_id, status ON assets
    FOR EACH ROW WHEN (NEW.status <> 'retired') EXECUTE FUNCTION require_unarchived_department();

CREATE FUNCTION increment_asset_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.version := OLD.version + 1;
    RETURN NEW;
END $$;
CREATE TRIGGER increment_version BEFORE UPDATE ON assets
    FOR EACH ROW EXECUTE FUNCTION increment_asset_version();

CREATE FUNCTION record_asset_outage() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    IF NEW.status = 'out_of_use' THEN
        INSERT INTO asset_outages (facility_id, asset_id, start_at)
        VALUES (NEW.facility_id, NEW.id, NEW.status_set_at);
    ELSE
        UPDATE asset_outages SET end_at = greatest(start_at, NEW.status_set_at)
        WHERE asset_id = NEW.id AND end_at IS NULL;
    END IF;
    RETURN NULL;
END $$;
CREATE TRIGGER record_first_outage AFTER INSERT ON assets
    FOR EACH ROW WHEN (NEW.status = 'out_of_use') EXECUTE FUNCTION record_asset_outage();
CREATE TRIGGER record_outage AFTER UPDATE OF status ON assets
    FOR EACH ROW WHEN (NEW.status <> OLD.status) EXECUTE FUNCTION record_asset_outage();

ALTER TABLE assets ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE (
    department_id, name, asset_number, category, location, brand, model, serial_number, supplier,
    warranty_end_date, photo_file_id, status, status_set_at
) ON assets TO koridor_app;
CREATE POLICY reader_select ON assets FOR SELECT
    USING (department_id = ANY ((SELECT get_visible_department_ids())::uuid[]));
CREATE POLICY editor_all ON assets USING (
    facility_id = (SELECT coalesce(get_maintained_facility_id(), get_administered_facility_id()))
    OR department_id = ANY ((SELECT get_managed_department_ids())::uuid[])
);

CREATE FUNCTION can_edit_asset(asset_id uuid) RETURNS boolean LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN EXISTS (
        SELECT FROM assets WHERE id = asset_id AND (
            facility_id = get_maintained_facility_id()
            OR department_id = ANY (get_managed_department_ids())
        )
    );
END $$;

ALTER TABLE asset_documents ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, DELETE ON asset_documents TO koridor_app;
CREATE POLICY reader_select ON asset_documents FOR SELECT
    USING ((SELECT true FROM assets WHERE assets.id = asset_id));
CREATE POLICY editor_insert ON asset_documents FOR INSERT WITH CHECK (
    can_edit_asset(asset_id) AND (SELECT owner_id = asset_id FROM files WHERE files.id = file_id)
);
CREATE POLICY editor_delete ON asset_documents FOR DELETE USING (can_edit_asset(asset_id));

ALTER TABLE asset_outages ENABLE ROW LEVEL SECURITY;
GRANT SELECT ON asset_outages TO koridor_app;
CREATE POLICY reader_select ON asset_outages FOR SELECT
    USING ((SELECT true FROM assets WHERE assets.id = asset_id));

CREATE POLICY asset_reader_select ON files FOR SELECT
    USING (owner_kind = 'asset' AND (SELECT true FROM assets WHERE assets.id = owner_id));

-- The app offers scanning to everyone once the facility has a register.
CREATE FUNCTION has_facility_assets() RETURNS boolean
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
    SELECT EXISTS (SELECT FROM assets WHERE facility_id = (SELECT get_current_facility_id()))
$$;

-- An import must know which of its numbers belong to assets that row security hides.
CREATE FUNCTION list_taken_asset_numbers(numbers text[]) RETURNS SETOF text
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
    SELECT asset_number FROM assets
    WHERE facility_id = (SELECT get_current_facility_id())
        AND normalized_number IN (SELECT normalize_search_text(unnest(numbers)))
$$;

-- Plans.

ALTER TABLE maintenance_plans
    ADD asset_id uuid,
    ADD is_calibration boolean NOT NULL DEFAULT false,
    ALTER interval_days DROP NOT NULL,
    ADD interval_months integer CHECK (interval_months BETWEEN 1 AND 60),
    -- The day that a monthly plan returns to after a shorter month.
    ADD day_of_month integer CHECK (day_of_month BETWEEN 1 AND 31),
    ADD lead_days integer NOT NULL DEFAULT 0 CHECK (lead_days BETWEEN 0 AND 90),
    -- The row stays, because its tickets reference it.
    ADD is_deleted boolean NOT NULL DEFAULT false,
    ADD CONSTRAINT maintenance_plans_interval_check CHECK (
        (interval_days IS NULL) <> (interval_months IS NULL)
        AND (interval_months IS NULL) = (day_of_month IS NULL)
        AND lead_days < coalesce(interval_days, interval_months * 28)
    ),
    ADD CONSTRAINT maintenance_plans_calibration_check
        CHECK (asset_id IS NOT NULL OR NOT is_calibration),
    ADD CONSTRAINT maintenance_plans_deleted_check CHECK (NOT (is_deleted AND is_active)),
    ADD FOREIGN KEY (facility_id, asset_id) REFERENCES assets (facility_id, id);
CREATE INDEX ON maintenance_plans (asset_id);
CREATE INDEX ON maintenance_plans (facility_id, next_due, id);
GRANT UPDATE (asset_id, is_calibration, interval_months, day_of_month, lead_days, is_deleted)
    ON maintenance_plans TO koridor_app;

-- A plan follows its asset's name and department, and is paused when the asset is retired.
CREATE FUNCTION update_asset_plans() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    UPDATE maintenance_plans SET
        asset = CASE WHEN asset = OLD.name THEN NEW.name ELSE asset END,
        department_id = NEW.department_id,
        is_active = is_active AND NEW.status <> 'retired'
    WHERE asset_id = NEW.id;
    RETURN NULL;
END $$;
CREATE TRIGGER update_plans AFTER UPDATE OF name, department_id, status ON assets
    FOR EACH ROW EXECUTE FUNCTION update_asset_plans();

-- Response and repair targets.

CREATE TABLE ticket_targets (
    facility_id uuid NOT NULL REFERENCES facilities,
    urgency text NOT NULL CHECK (urgency IN ('low', 'normal', 'high', 'critical')),
    response_minutes integer NOT NULL CHECK (response_minutes >= 1),
    repair_minutes integer NOT NULL CHECK (repair_minutes BETWEEN response_minutes AND 129600),
    PRIMARY KEY (facility_id, urgency)
);
ALTER TABLE ticket_targets ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE (response_minutes, repair_minutes) ON ticket_targets TO koridor_app;
CREATE POLICY member_select ON ticket_targets FOR SELECT
    USING (facility_id = (SELECT get_current_facility_id()));
CREATE POLICY maintenance_manager_all ON ticket_targets USING (
    facility_id = (SELECT get_current_facility_id())
    AND (SELECT has_role('admin') OR is_maintenance_manager())
);

-- A facility has no rows until someone changes the defaults.
CREATE FUNCTION list_ticket_targets(target_facility_id uuid)
RETURNS TABLE (urgency text, response_minutes integer, repair_minutes integer)
LANGUAGE sql STABLE AS $$
    SELECT
        defaults.urgency,
        coalesce(stored.response_minutes, defaults.response_minutes),
        coalesce(stored.repair_minutes, defaults.repair_minutes)
    FROM (
        VALUES ('critical', 30, 240), ('high', 120, 1440), ('normal', 480, 4320), ('low', 1440, 10080)
    ) defaults (urgency, response_minutes, repair_minutes)
    LEFT JOIN ticket_targets stored
        ON stored.facility_id = target_facility_id AND stored.urgency = defaults.urgency
$$;

-- Tickets.

ALTER TABLE tickets
    ADD asset_id uuid,
    ADD is_calibration boolean NOT NULL DEFAULT false,
    -- When work first started.
    ADD responded_at timestamptz,
    -- Stored, so that a change of the targets changes no earlier ticket. A planned ticket has no
    -- response target, and its repair_due_at is the end of its due date.
    ADD response_due_at timestamptz,
    ADD repair_due_at timestamptz,
    -- Set only while a critical ticket has no technician.
    ADD critical_since timestamptz,
    ADD escalated_at timestamptz,
    ADD CONSTRAINT tickets_calibration_check
        CHECK (NOT is_calibration OR (asset_id IS NOT NULL AND plan_id IS NOT NULL)),
    ADD FOREIGN KEY (facility_id, asset_id) REFERENCES assets (facility_id, id);
CREATE INDEX ON tickets (asset_id, cost_at, id) WHERE asset_id IS NOT NULL;
CREATE INDEX ON tickets (asset_id, due_date) WHERE is_open AND is_calibration;
-- A search of the whole facility reads this index alone, the read policy's columns included.
DROP INDEX tickets_facility_id_cost_at_id_idx;
CREATE INDEX tickets_facility_search_idx ON tickets (facility_id, cost_at, id)
    INCLUDE (department_id, reporter_id, status, is_open, short_search_text);
CREATE INDEX ON tickets (critical_since) WHERE critical_since IS NOT NULL;
GRANT UPDATE (asset_id, responded_at) ON tickets TO koridor_app;

CREATE FUNCTION set_ticket_deadlines() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF NEW.due_date IS NOT NULL THEN
        NEW.repair_due_at := coalesce(OLD.repair_due_at, (
            SELECT (NEW.due_date + 1)::timestamp AT TIME ZONE time_zone
            FROM facilities WHERE id = NEW.facility_id
        ));
    ELSIF OLD.repair_due_at IS NULL OR (OLD.is_open AND NEW.urgency <> OLD.urgency) THEN
        SELECT
            NEW.reported_at + make_interval(mins => response_minutes),
            NEW.reported_at + make_interval(mins => repair_minutes)
        INTO NEW.response_due_at, NEW.repair_due_at
        FROM list_ticket_targets(NEW.facility_id) WHERE urgency = NEW.urgency;
    END IF;
    IF NEW.urgency = 'critical' AND NEW.status = 'reported' THEN
        NEW.critical_since := coalesce(OLD.critical_since, now());
    ELSE
        NEW.critical_since := NULL;
        NEW.escalated_at := NULL;
    END IF;
    RETURN NEW;
END $$;
CREATE TRIGGER set_deadlines BEFORE INSERT OR UPDATE OF urgency, status ON tickets
    FOR EACH ROW EXECUTE FUNCTION set_ticket_deadlines();

-- Assigning urgency fires the trigger above.
UPDATE tickets SET urgency = urgency, responded_at = coalesce(
    (
        SELECT min(at) FROM ticket_events
        WHERE ticket_id = tickets.id AND payload ->> 'status' IN ('in_progress', 'resolved')
    ),
    resolved_at
);

ALTER POLICY reporter_insert ON tickets WITH CHECK (
    reporter_id = (SELECT get_current_staff_id())
    AND status = 'reported' AND labour_cost = 0 AND materials_cost = 0
    AND responded_at IS NULL AND escalated_at IS NULL
);
-- limit_ticket_update() lets a closed ticket change only its asset.
CREATE POLICY editor_link_update ON tickets FOR UPDATE
    USING (status = 'closed' AND is_ticket_editor(department_id, technician_id));

CREATE OR REPLACE FUNCTION limit_ticket_update() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    -- Generated columns are not yet computed in a BEFORE trigger.
    metadata_columns CONSTANT text[] := ARRAY[
        'version', 'updated_at',
        'total_cost', 'cost_at', 'is_open', 'urgency_rank', 'normalized_asset',
        'short_search_text', 'long_search_text', 'critical_since', 'escalated_at'
    ];
BEGIN
    IF OLD.status = 'closed' THEN
        PERFORM require_only_changed(
            OLD, NEW, metadata_columns || ARRAY['asset_id', 'field_updated_at']);
    ELSIF is_ticket_editor(OLD.department_id, OLD.technician_id)
        AND is_ticket_editor(NEW.department_id, OLD.technician_id)
    THEN
        RETURN NEW;
    ELSIF OLD.status = 'reported' AND NEW.status = 'assigned'
        AND NEW.technician_id = get_current_staff_id() AND has_role('technician')
    THEN
        PERFORM require_only_changed(
            OLD, NEW, metadata_columns || ARRAY['technician_id', 'status', 'field_updated_at']);
    ELSE
        -- A reporter who adds or removes a photo increments the version.
        PERFORM require_only_changed(OLD, NEW, metadata_columns);
    END IF;
    RETURN NEW;
END $$;

-- What anyone in the facility learns from a label, by the asset's id, number or serial number.
CREATE FUNCTION find_asset_labels(label_id uuid, label_code text) RETURNS TABLE (
    id uuid,
    department_id uuid,
    name text,
    asset_number text,
    category text,
    location text,
    status text,
    has_open_fault boolean
)
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    code CONSTANT text := nullif(normalize_search_text(label_code), '');
    own_facility_id CONSTANT uuid := get_current_facility_id();
BEGIN
    RETURN QUERY
    SELECT a.id, a.department_id, a.name, a.asset_number, a.category, a.location, a.status, EXISTS (
        SELECT FROM tickets WHERE asset_id = a.id AND is_open AND plan_id IS NULL
    )
    FROM assets a
    WHERE a.facility_id = own_facility_id
        AND (a.id = label_id OR normalized_number = code OR normalized_serial_number = code)
    ORDER BY normalized_number = code DESC, normalized_name
    LIMIT 20;
END $$;

-- The reporter of an open fault takes its asset out of use, and its editor also puts it back. A
-- late return yields to a later decision; a late removal does not. Returns whether status changed.
CREATE FUNCTION set_ticket_asset_status(ticket_id uuid, is_in_use boolean, decided_at timestamptz)
RETURNS boolean LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    new_status CONSTANT text := CASE WHEN is_in_use THEN 'in_use' ELSE 'out_of_use' END;
    asset assets;
BEGIN
    SELECT assets.* INTO asset FROM assets JOIN tickets ON tickets.asset_id = assets.id
    WHERE tickets.id = ticket_id AND tickets.status <> 'closed' AND (
        is_ticket_editor(tickets.department_id, technician_id)
        OR (reporter_id = get_current_staff_id() AND is_open AND NOT is_in_use)
    )
    FOR NO KEY UPDATE OF assets;
    IF NOT FOUND THEN
        RAISE insufficient_privilege USING MESSAGE = format('no asset of ticket %s', ticket_id);
    ELSIF asset.status = 'retired' OR (is_in_use AND decided_at < asset.status_set_at) THEN
        RETURN false;
    END IF;
    UPDATE assets SET status = new_status, status_set_at = greatest(status_set_at, decided_at)
    WHERE id = asset.id;
    RETURN asset.status <> new_status;
END $$;

-- Calibrations are append-only: resolving a reopened ticket adds a row, and the latest counts.

CREATE TABLE calibrations (
    id uuid PRIMARY KEY,
    facility_id uuid NOT NULL,
    asset_id uuid NOT NULL,
    ticket_id uuid NOT NULL,
    result text NOT NULL CHECK (result IN ('passed', 'restricted', 'failed')),
    report_number text NOT NULL CHECK (length(report_number) BETWEEN 1 AND 60),
    calibration_date date NOT NULL,
    valid_until date CHECK (valid_until > calibration_date),
    certificate_file_id uuid UNIQUE,
    recorded_at timestamptz NOT NULL,
    is_latest boolean NOT NULL DEFAULT true,
    -- A failed calibration has no validity, so another is due at once.
    expiry_date date NOT NULL GENERATED ALWAYS AS (coalesce(valid_until, calibration_date)) STORED,
    CHECK ((result = 'failed') = (valid_until IS NULL)),
    FOREIGN KEY (facility_id, asset_id) REFERENCES assets (facility_id, id),
    FOREIGN KEY (ticket_id, facility_id) REFERENCES tickets (id, facility_id),
    FOREIGN KEY (certificate_file_id, facility_id) REFERENCES files (id, facility_id)
);
CREATE INDEX ON calibrations (asset_id, recorded_at);
CREATE UNIQUE INDEX ON calibrations (asset_id) WHERE is_latest;
CREATE INDEX ON calibrations (facility_id, expiry_date) WHERE is_latest;

-- A result that arrives after a later one is kept, but does not count.
CREATE FUNCTION mark_latest_calibration() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    PERFORM FROM assets WHERE id = NEW.asset_id FOR NO KEY UPDATE;
    UPDATE calibrations SET is_latest = false
    WHERE asset_id = NEW.asset_id AND is_latest AND recorded_at <= NEW.recorded_at;
    NEW.is_latest := NOT EXISTS (
        SELECT FROM calibrations WHERE asset_id = NEW.asset_id AND is_latest
    );
    RETURN NEW;
END $$;
CREATE TRIGGER mark_latest BEFORE INSERT ON calibrations
    FOR EACH ROW EXECUTE FUNCTION mark_latest_calibration();

ALTER TABLE calibrations ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT ON calibrations TO koridor_app;
CREATE POLICY reader_select ON calibrations FOR SELECT USING (
    facility_id = (SELECT coalesce(get_maintained_facility_id(), get_administered_facility_id()))
    OR (SELECT true FROM assets WHERE assets.id = asset_id)
);
-- A policy that read files directly would recurse through certificate_reader_select.
CREATE FUNCTION is_ticket_file(file_id uuid, ticket_id uuid) RETURNS boolean
LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN EXISTS (SELECT FROM files WHERE id = file_id AND owner_id = ticket_id);
END $$;
CREATE POLICY editor_insert ON calibrations FOR INSERT WITH CHECK (
    can_edit_ticket(ticket_id)
    AND (
        SELECT is_calibration AND tickets.asset_id = calibrations.asset_id
        FROM tickets WHERE tickets.id = ticket_id
    )
    AND (certificate_file_id IS NULL OR is_ticket_file(certificate_file_id, ticket_id))
);
-- A certificate stays readable after its asset has moved to another department.
CREATE POLICY certificate_reader_select ON files FOR SELECT USING (
    owner_kind = 'ticket' AND (SELECT true FROM calibrations WHERE certificate_file_id = files.id)
);
