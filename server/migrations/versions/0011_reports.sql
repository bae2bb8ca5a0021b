-- Covering indexes: Home and the reports aggregate tasks without reading their text. Both include
-- assignee_id because the row security policy reads it.
CREATE INDEX ON tasks (department_id, due_at) INCLUDE (assignee_id, team_id, completed_at, status);
CREATE INDEX ON tasks (facility_id, completed_at)
    INCLUDE (department_id, assignee_id, created_at, status) WHERE is_closed;
