CREATE TABLE tasks (
    id uuid PRIMARY KEY,
    facility_id uuid NOT NULL,
    department_id uuid NOT NULL,
    team_id uuid,
    assignee_id uuid,
    title text NOT NULL CHECK (length(title) BETWEEN 1 AND 120),
    description text NOT NULL CHECK (length(description) <= 4000),
    priority text NOT NULL CHECK (priority IN ('low', 'normal', 'high', 'urgent')),
    due_at timestamptz,
    status text NOT NULL CHECK (status IN ('open', 'in_progress', 'blocked', 'done', 'cancelled')),
    progress integer NOT NULL CHECK (progress BETWEEN 0 AND 100),
    created_by uuid NOT NULL,
    created_at timestamptz NOT NULL,
    completed_at timestamptz,
    updated_at timestamptz NOT NULL,
    field_updated_at jsonb NOT NULL,
    version integer NOT NULL,
    is_closed boolean NOT NULL GENERATED ALWAYS AS (status IN ('done', 'cancelled')) STORED,
    priority_rank integer NOT NULL GENERATED ALWAYS AS (
        CASE priority WHEN 'urgent' THEN 0 WHEN 'high' THEN 1 WHEN 'normal' THEN 2 ELSE 3 END
    ) STORED,
    -- Undated tasks sort last; a keyset comparison cannot use null.
    due_order timestamptz NOT NULL GENERATED ALWAYS AS (
        coalesce(due_at, '2099-12-31 23:59:59.999999+00')
    ) STORED,
    short_search_text text GENERATED ALWAYS AS (
        build_short_search_text(title || ' ' || description)
    ) STORED,
    long_search_text text GENERATED ALWAYS AS (
        build_long_search_text(title || ' ' || description)
    ) STORED,
    CHECK ((status = 'done') = (completed_at IS NOT NULL)),
    CHECK (status <> 'done' OR progress = 100),
    UNIQUE (id, facility_id),
    FOREIGN KEY (facility_id, department_id) REFERENCES departments (facility_id, id),
    FOREIGN KEY (department_id, team_id) REFERENCES teams (department_id, id),
    FOREIGN KEY (facility_id, assignee_id) REFERENCES staff (facility_id, id),
    FOREIGN KEY (facility_id, created_by) REFERENCES staff (facility_id, id)
);
CREATE INDEX ON tasks (facility_id, priority_rank, due_order, id) WHERE NOT is_closed;
CREATE INDEX ON tasks (department_id, priority_rank, due_order, id) WHERE NOT is_closed;
CREATE INDEX ON tasks (assignee_id) WHERE NOT is_closed;
CREATE INDEX ON tasks (facility_id, updated_at, id) WHERE is_closed;
-- A department's rows are spread over the whole table, so a search of them reads only this index.
CREATE INDEX ON tasks (department_id, updated_at, id)
    INCLUDE (facility_id, assignee_id, team_id, status, short_search_text) WHERE is_closed;
CREATE INDEX ON tasks (assignee_id, updated_at, id);

CREATE TABLE task_events (
    id uuid PRIMARY KEY,
    facility_id uuid NOT NULL,
    task_id uuid NOT NULL,
    actor_id uuid NOT NULL,
    outbox_item_id uuid NOT NULL,
    kind text NOT NULL CHECK (kind IN ('create', 'edit', 'status', 'assign', 'comment', 'progress')),
    payload jsonb NOT NULL,
    at timestamptz NOT NULL,
    FOREIGN KEY (task_id, facility_id) REFERENCES tasks (id, facility_id),
    FOREIGN KEY (facility_id, actor_id) REFERENCES staff (facility_id, id)
);
CREATE INDEX ON task_events (task_id, outbox_item_id);

ALTER TABLE tasks ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE ON tasks TO koridor_app;
-- The first condition spares an admin's aggregates a search of the department array on each row.
CREATE POLICY reader_select ON tasks FOR SELECT USING (
    facility_id = (SELECT get_administered_facility_id())
    OR department_id = ANY ((SELECT get_visible_department_ids())::uuid[])
    OR assignee_id = (SELECT get_current_staff_id())
);
CREATE POLICY manager_insert ON tasks FOR INSERT WITH CHECK (
    department_id = ANY ((SELECT get_managed_department_ids())::uuid[])
    AND created_by = (SELECT get_current_staff_id())
);
CREATE POLICY manager_update ON tasks FOR UPDATE
    USING (department_id = ANY ((SELECT get_managed_department_ids())::uuid[]));
CREATE POLICY assignee_update ON tasks FOR UPDATE
    USING (assignee_id = (SELECT get_current_staff_id()) AND NOT is_closed)
    WITH CHECK (assignee_id = (SELECT get_current_staff_id()) AND status <> 'cancelled');
CREATE POLICY claimant_update ON tasks FOR UPDATE
    USING (
        assignee_id IS NULL AND NOT is_closed
        AND team_id = ANY ((SELECT get_current_team_ids())::uuid[])
    )
    WITH CHECK (assignee_id = (SELECT get_current_staff_id()) AND status <> 'cancelled');

CREATE FUNCTION limit_task_update() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    -- Generated columns are not yet computed in a BEFORE trigger.
    metadata_columns CONSTANT text[] := ARRAY[
        'version', 'updated_at', 'field_updated_at',
        'is_closed', 'priority_rank', 'due_order', 'short_search_text', 'long_search_text'
    ];
BEGIN
    IF ARRAY[OLD.department_id, NEW.department_id] <@ get_managed_department_ids() THEN
        RETURN NEW;
    ELSIF OLD.assignee_id IS NULL THEN
        PERFORM require_only_changed(OLD, NEW, metadata_columns || ARRAY['assignee_id']);
    ELSE
        PERFORM require_only_changed(
            OLD, NEW, metadata_columns || ARRAY['status', 'progress', 'completed_at']);
    END IF;
    RETURN NEW;
END $$;
CREATE TRIGGER limit_update BEFORE UPDATE ON tasks
    FOR EACH ROW WHEN (current_user = 'koridor_app') EXECUTE FUNCTION limit_task_update();

ALTER TABLE task_events ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT ON task_events TO koridor_app;
-- A scalar subquery keeps the planner from hashing every visible task, as it may for EXISTS.
CREATE POLICY reader_select ON task_events FOR SELECT
    USING ((SELECT true FROM tasks WHERE tasks.id = task_id));
CREATE POLICY reader_insert ON task_events FOR INSERT WITH CHECK (
    actor_id = (SELECT get_current_staff_id())
    AND (
        SELECT kind = 'comment'
            OR assignee_id = actor_id
            OR department_id = ANY ((SELECT get_managed_department_ids())::uuid[])
        FROM tasks WHERE tasks.id = task_id
    )
);

CREATE TRIGGER require_unarchived_department
    AFTER INSERT OR UPDATE OF department_id ON tasks
    FOR EACH ROW EXECUTE FUNCTION require_unarchived_department();
CREATE TRIGGER require_unarchived_team
    AFTER INSERT OR UPDATE OF team_id ON tasks
    FOR EACH ROW EXECUTE FUNCTION require_unarchived_team();
