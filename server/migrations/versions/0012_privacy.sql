CREATE TABLE privacy_requests (
    id uuid PRIMARY KEY,
    facility_id uuid NOT NULL,
    staff_id uuid NOT NULL,
    kind text NOT NULL CHECK (kind IN ('data', 'deletion')),
    status text NOT NULL CHECK (status IN ('pending', 'completed', 'withdrawn')),
    created_at timestamptz NOT NULL,
    completed_at timestamptz,
    completed_by uuid,
    CHECK ((status = 'completed') = (completed_at IS NOT NULL)),
    CHECK ((status = 'completed') = (completed_by IS NOT NULL)),
    FOREIGN KEY (facility_id, staff_id) REFERENCES staff (facility_id, id),
    FOREIGN KEY (facility_id, completed_by) REFERENCES staff (facility_id, id)
);
CREATE UNIQUE INDEX privacy_requests_pending_key ON privacy_requests (staff_id, kind)
    WHERE status = 'pending';
CREATE INDEX ON privacy_requests (facility_id, created_at, id);

-- Completing a request changes rows that no admin may read, so only the owner completes one.
ALTER TABLE privacy_requests ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE (status) ON privacy_requests TO koridor_app;
CREATE POLICY self_or_admin_select ON privacy_requests FOR SELECT USING (
    staff_id = (SELECT get_current_staff_id())
    OR facility_id = (SELECT get_administered_facility_id())
);
CREATE POLICY self_insert ON privacy_requests FOR INSERT
    WITH CHECK (staff_id = (SELECT get_current_staff_id()) AND status = 'pending');
CREATE POLICY self_withdraw ON privacy_requests FOR UPDATE
    USING (staff_id = (SELECT get_current_staff_id()) AND status = 'pending')
    WITH CHECK (status = 'withdrawn');

-- The data file and anonymisation find what one person wrote.
CREATE INDEX ON tasks (created_by);
CREATE INDEX ON task_events (actor_id);
CREATE INDEX ON ticket_events (actor_id);
CREATE INDEX ON shift_weeks (approver_id);
CREATE INDEX ON leave_requests (created_by);
CREATE INDEX ON leave_requests (decided_by);
CREATE INDEX ON absences (recorded_by);
CREATE INDEX ON evaluations (evaluator_id);
CREATE INDEX ON conversations (created_by);

-- Anonymisation lists a facility's distinct locations, which have no recorded author.
CREATE INDEX ON shifts (facility_id, location);
CREATE INDEX ON published_shifts (facility_id, location);
