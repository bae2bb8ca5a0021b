-- Covering indexes: Home and the reports aggregate tasks without reading their text. Both hold
-- every column that the read policy uses.
CREATE INDEX ON tasks (department_id, due_at)
    INCLUDE (facility_id, assignee_id, team_id, completed_at, status);
CREATE INDEX ON tasks (facility_id, completed_at) INCLUDE (department_id, assignee_id, created_at)
    WHERE is_closed AND status = 'done';

-- The first condition grants nothing new: an admin manages every department. It replaces a linear
-- search of the department array on each row of a facility-wide aggregate.
ALTER POLICY reader_select ON tasks USING (
    facility_id = (SELECT get_administered_facility_id())
    OR department_id = ANY ((SELECT get_visible_department_ids())::uuid[])
    OR assignee_id = (SELECT get_current_staff_id())
);
ALTER POLICY reader_select ON published_assignments USING (
    facility_id = (SELECT get_administered_facility_id())
    OR department_id = ANY ((SELECT get_managed_department_ids())::uuid[])
    OR shift_id IN (SELECT list_own_published_shift_ids())
);
