-- Checklists and photos on tasks, and the templates that repeat them.

CREATE TABLE task_templates (
    id uuid PRIMARY KEY,
    facility_id uuid NOT NULL,
    department_id uuid NOT NULL,
    team_id uuid,
    assignee_id uuid,
    title text NOT NULL CHECK (length(title) BETWEEN 1 AND 120),
    description text NOT NULL CHECK (length(description) <= 4000),
    priority text NOT NULL CHECK (priority IN ('low', 'normal', 'high', 'urgent')),
    checklist jsonb NOT NULL CHECK (jsonb_array_length(checklist) <= 40),
    schedule jsonb NOT NULL CHECK (schedule ->> 'kind' IN ('weekly', 'monthly', 'shifts')),
    is_paused boolean NOT NULL,
    -- Every occurrence that opens at or before this time has been created.
    generated_until timestamptz NOT NULL,
    updated_by uuid NOT NULL,
    version integer NOT NULL,
    UNIQUE (id, department_id),
    CHECK (team_id IS NULL OR assignee_id IS NULL),
    FOREIGN KEY (facility_id, department_id) REFERENCES departments (facility_id, id),
    FOREIGN KEY (department_id, team_id) REFERENCES teams (department_id, id),
    FOREIGN KEY (facility_id, assignee_id) REFERENCES staff (facility_id, id),
    FOREIGN KEY (facility_id, updated_by) REFERENCES staff (facility_id, id)
);
CREATE INDEX ON task_templates (department_id);
CREATE INDEX ON task_templates (facility_id);

CREATE TRIGGER require_unarchived_department AFTER INSERT OR UPDATE OF is_paused ON task_templates
    FOR EACH ROW WHEN (NOT NEW.is_paused) EXECUTE FUNCTION require_unarchived_department();
CREATE TRIGGER require_unarchived_team AFTER INSERT OR UPDATE OF is_paused, team_id ON task_templates
    FOR EACH ROW WHEN (NOT NEW.is_paused) EXECUTE FUNCTION require_unarchived_team();

ALTER TABLE task_templates ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE, DELETE ON task_templates TO koridor_app;
CREATE POLICY reader_select ON task_templates FOR SELECT
    USING (department_id = ANY ((SELECT get_visible_department_ids())::uuid[]));
CREATE POLICY manager_write ON task_templates
    USING (department_id = ANY ((SELECT get_managed_department_ids())::uuid[]))
    WITH CHECK (
        department_id = ANY ((SELECT get_managed_department_ids())::uuid[])
        AND updated_by = (SELECT get_current_staff_id())
    );

-- A task with a template_id is an occurrence. It can be answered from opens_at until due_at.
ALTER TABLE tasks
    ADD checklist jsonb NOT NULL DEFAULT '[]' CHECK (jsonb_array_length(checklist) <= 40),
    ADD answers jsonb NOT NULL DEFAULT '[]' CHECK (jsonb_array_length(answers) <= 200),
    ADD template_id uuid,
    ADD opens_at timestamptz,
    -- True if the occurrence goes to whoever is on shift, and a published shift overlaps it.
    ADD is_rostered boolean NOT NULL DEFAULT false,
    ADD FOREIGN KEY (template_id, department_id) REFERENCES task_templates (id, department_id),
    ADD CONSTRAINT tasks_occurrence_check CHECK (
        CASE WHEN template_id IS NULL THEN opens_at IS NULL AND NOT is_rostered
        ELSE (opens_at < due_at) IS TRUE END
    );

CREATE UNIQUE INDEX tasks_occurrence_key ON tasks (template_id, opens_at)
    WHERE template_id IS NOT NULL;
CREATE INDEX tasks_occurrence_due_idx ON tasks (department_id, due_at)
    WHERE template_id IS NOT NULL;
CREATE INDEX tasks_occurrence_assignee_idx ON tasks (assignee_id, due_at)
    WHERE template_id IS NOT NULL AND assignee_id IS NOT NULL;
CREATE INDEX tasks_occurrence_report_idx ON tasks (department_id, opens_at)
    INCLUDE (id, facility_id, assignee_id, due_at, status) WHERE template_id IS NOT NULL;

-- Lists and task reports leave occurrences out, and a missed one never closes, so their indexes
-- leave them out too. An index-only scan needs every column of the read policies, now also id.
DROP INDEX
    tasks_assignee_id_idx,
    tasks_department_id_completed_at_facility_id_assignee_id_te_idx,
    tasks_department_id_due_at_facility_id_assignee_id_team_id__idx,
    tasks_department_id_priority_rank_due_order_id_idx,
    tasks_department_id_updated_at_id_facility_id_assignee_id_t_idx,
    tasks_facility_id_completed_at_department_id_assignee_id_cr_idx,
    tasks_facility_id_priority_rank_due_order_id_idx,
    tasks_facility_id_updated_at_id_idx;
-- Deleting a team or a department checks its foreign key, which no partial index serves.
CREATE INDEX tasks_team_idx ON tasks (department_id, team_id);
CREATE INDEX tasks_active_assignee_idx ON tasks (assignee_id)
    WHERE NOT is_closed AND template_id IS NULL;
CREATE INDEX tasks_active_department_idx ON tasks (department_id, priority_rank, due_order, id)
    WHERE NOT is_closed AND template_id IS NULL;
CREATE INDEX tasks_active_facility_idx ON tasks (facility_id, priority_rank, due_order, id)
    WHERE NOT is_closed AND template_id IS NULL;
CREATE INDEX tasks_closed_department_idx ON tasks (department_id, updated_at, id)
    INCLUDE (facility_id, assignee_id, team_id, status, short_search_text)
    WHERE is_closed AND template_id IS NULL;
CREATE INDEX tasks_closed_facility_idx ON tasks (facility_id, updated_at, id)
    WHERE is_closed AND template_id IS NULL;
CREATE INDEX tasks_done_facility_idx ON tasks (facility_id, completed_at)
    INCLUDE (id, department_id, assignee_id, created_at)
    WHERE is_closed AND status = 'done' AND template_id IS NULL;
CREATE INDEX tasks_dated_report_idx ON tasks (department_id, due_at)
    INCLUDE (id, facility_id, assignee_id, team_id, completed_at, status)
    WHERE template_id IS NULL;
CREATE INDEX tasks_undated_report_idx ON tasks (department_id, completed_at)
    INCLUDE (id, facility_id, assignee_id, team_id) WHERE due_at IS NULL;

-- Who is on shift is read from the published roster each time, so it follows every swap.
CREATE VIEW task_shift_members AS
SELECT t.id AS task_id, t.department_id, a.staff_id
FROM tasks t
JOIN published_assignments a ON a.department_id = t.department_id
    AND a.start_at < t.due_at AND a.end_at > t.opens_at
    -- The maximum duration of a shift implies this condition, which bounds the index scan.
    AND a.start_at > t.opens_at - interval '24 hours'
WHERE t.template_id IS NOT NULL AND t.assignee_id IS NULL AND t.team_id IS NULL;

-- The occurrences of the caller's shifts, for as long as a queued answer can still arrive.
CREATE FUNCTION list_own_shift_task_ids() RETURNS SETOF uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER PARALLEL SAFE SET search_path = public, pg_temp AS $$
BEGIN
    RETURN QUERY
    SELECT DISTINCT t.id
    FROM published_assignments a
    JOIN tasks t ON t.department_id = a.department_id AND t.template_id IS NOT NULL
        AND t.due_at > a.start_at AND t.opens_at < a.end_at
    WHERE a.staff_id = (SELECT get_current_staff_id())
        -- The caller's own department is readable anyway.
        AND a.department_id <> ALL ((SELECT get_visible_department_ids())::uuid[])
        AND a.end_at > now() - interval '31 days'
        AND t.assignee_id IS NULL AND t.team_id IS NULL;
END $$;

CREATE FUNCTION can_answer_occurrence(occurrence_id uuid) RETURNS boolean
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    task tasks;
BEGIN
    SELECT * INTO task FROM tasks WHERE id = occurrence_id AND template_id IS NOT NULL;
    IF NOT FOUND THEN
        RETURN false;
    ELSIF task.department_id = ANY (get_managed_department_ids()) THEN
        RETURN true;
    ELSIF task.assignee_id IS NOT NULL THEN
        RETURN (task.assignee_id = get_current_staff_id()) IS TRUE;
    ELSIF task.team_id IS NOT NULL THEN
        RETURN task.team_id = ANY (get_current_team_ids());
    END IF;
    RETURN NOT task.is_rostered AND task.department_id = ANY (get_visible_department_ids())
        OR EXISTS (
            SELECT FROM task_shift_members
            WHERE task_id = task.id AND staff_id = get_current_staff_id()
        );
END $$;

-- The people from other departments who are on the shift of an occurrence that the caller answers.
CREATE FUNCTION list_visiting_staff_ids(occurrence_id uuid) RETURNS SETOF uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    RETURN QUERY
    SELECT DISTINCT member.staff_id
    FROM task_shift_members member JOIN staff ON staff.id = member.staff_id
    WHERE member.task_id = occurrence_id
        AND staff.department_id IS DISTINCT FROM member.department_id
        AND (SELECT can_answer_occurrence(occurrence_id));
END $$;

CREATE POLICY shift_member_select ON tasks FOR SELECT
    USING (id IN (SELECT list_own_shift_task_ids()));
CREATE POLICY occurrence_update ON tasks FOR UPDATE
    USING (template_id IS NOT NULL AND status <> 'cancelled' AND can_answer_occurrence(id));
-- The history's foreign key keeps every occurrence that someone has touched.
GRANT DELETE ON tasks TO koridor_app;
CREATE POLICY manager_delete ON tasks FOR DELETE USING (
    template_id IS NOT NULL AND due_at > now()
    AND department_id = ANY ((SELECT get_managed_department_ids())::uuid[])
);

CREATE OR REPLACE FUNCTION limit_task_update() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    -- Generated columns are not yet computed in a BEFORE trigger.
    metadata_columns CONSTANT text[] := ARRAY[
        'version', 'updated_at', 'field_updated_at',
        'is_closed', 'priority_rank', 'due_order', 'short_search_text', 'long_search_text'
    ];
BEGIN
    IF NOT NEW.answers @> OLD.answers THEN
        RAISE insufficient_privilege USING MESSAGE = 'answers may only be appended';
    END IF;
    IF ARRAY[OLD.department_id, NEW.department_id] <@ get_managed_department_ids() THEN
        RETURN NEW;
    ELSIF OLD.assignee_id IS NULL AND OLD.template_id IS NULL THEN
        PERFORM require_only_changed(OLD, NEW, metadata_columns || ARRAY['assignee_id']);
    ELSE
        PERFORM require_only_changed(
            OLD, NEW, metadata_columns || ARRAY['status', 'progress', 'completed_at', 'answers']);
    END IF;
    RETURN NEW;
END $$;

ALTER TABLE task_events DROP CONSTRAINT task_events_kind_check, ADD CONSTRAINT task_events_kind_check
    CHECK (kind IN (
        'create', 'edit', 'status', 'assign', 'comment', 'progress',
        'answer', 'photo_add', 'photo_remove'
    ));
CREATE POLICY occurrence_insert ON task_events FOR INSERT
    WITH CHECK (actor_id = (SELECT get_current_staff_id()) AND can_answer_occurrence(task_id));

CREATE TABLE task_photos (
    file_id uuid PRIMARY KEY,
    facility_id uuid NOT NULL,
    task_id uuid NOT NULL,
    slot_index integer NOT NULL CHECK (slot_index BETWEEN 0 AND 4),
    added_by uuid NOT NULL,
    UNIQUE (task_id, slot_index),
    FOREIGN KEY (task_id, facility_id) REFERENCES tasks (id, facility_id),
    FOREIGN KEY (file_id, facility_id) REFERENCES files (id, facility_id),
    FOREIGN KEY (facility_id, added_by) REFERENCES staff (facility_id, id)
);
CREATE INDEX ON task_photos (added_by);

ALTER TABLE task_photos ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, DELETE ON task_photos TO koridor_app;
CREATE POLICY reader_select ON task_photos FOR SELECT
    USING ((SELECT true FROM tasks WHERE id = task_id));
CREATE POLICY worker_insert ON task_photos FOR INSERT WITH CHECK (
    added_by = (SELECT get_current_staff_id())
    AND (SELECT owner_id = task_id FROM files WHERE id = file_id)
    AND (
        SELECT assignee_id = added_by OR can_answer_occurrence(id)
            OR department_id = ANY ((SELECT get_managed_department_ids())::uuid[])
        FROM tasks WHERE id = task_id
    )
);
CREATE POLICY author_delete ON task_photos FOR DELETE USING (
    added_by = (SELECT get_current_staff_id())
    OR (
        SELECT department_id = ANY ((SELECT get_managed_department_ids())::uuid[])
        FROM tasks WHERE id = task_id
    )
);

ALTER TABLE files DROP CONSTRAINT files_owner_kind_check, ADD CONSTRAINT files_owner_kind_check
    CHECK (owner_kind IN ('conversation', 'staff', 'ticket', 'asset', 'task'));
CREATE POLICY task_reader_select ON files FOR SELECT
    USING (owner_kind = 'task' AND (SELECT true FROM tasks WHERE id = owner_id));
