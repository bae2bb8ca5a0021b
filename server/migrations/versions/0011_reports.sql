-- Covering indexes: Home and the reports aggregate tasks without reading their text. Each holds
-- every column that the read policy uses.
CREATE INDEX ON tasks (department_id, due_at)
    INCLUDE (facility_id, assignee_id, team_id, completed_at, status);
CREATE INDEX ON tasks (facility_id, completed_at) INCLUDE (department_id, assignee_id, created_at)
    WHERE is_closed AND status = 'done';
CREATE INDEX ON tasks (department_id, completed_at) INCLUDE (facility_id, assignee_id, team_id)
    WHERE due_at IS NULL;
