-- record_id has no foreign key: the kind decides its table, and the record may be deleted.
CREATE TABLE notifications (
    id uuid PRIMARY KEY,
    facility_id uuid NOT NULL,
    staff_id uuid NOT NULL,
    actor_id uuid,
    kind text NOT NULL,
    record_id uuid NOT NULL,
    is_read boolean NOT NULL,
    created_at timestamptz NOT NULL,
    FOREIGN KEY (facility_id, staff_id) REFERENCES staff (facility_id, id),
    FOREIGN KEY (facility_id, actor_id) REFERENCES staff (facility_id, id)
);
CREATE INDEX ON notifications (staff_id, created_at, id);
CREATE INDEX ON notifications (staff_id) WHERE NOT is_read;
CREATE INDEX ON notifications (created_at);

-- Without a row, every category is enabled.
CREATE TABLE notification_preferences (
    staff_id uuid PRIMARY KEY,
    facility_id uuid NOT NULL,
    disabled_categories text[] NOT NULL CHECK (
        disabled_categories <@ ARRAY['tasks', 'shifts', 'maintenance', 'chat', 'leave', 'approvals']
    ),
    FOREIGN KEY (facility_id, staff_id) REFERENCES staff (facility_id, id)
);

-- Only the owner inserts notifications, so nobody can forge one.
ALTER TABLE notifications ENABLE ROW LEVEL SECURITY;
GRANT SELECT, UPDATE (is_read) ON notifications TO koridor_app;
CREATE POLICY self_all ON notifications USING (staff_id = (SELECT get_current_staff_id()));

ALTER TABLE notification_preferences ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE (disabled_categories) ON notification_preferences TO koridor_app;
CREATE POLICY self_all ON notification_preferences
    USING (staff_id = (SELECT get_current_staff_id()));

-- Admins write the staff table; this lets a person change their own language and nothing else.
CREATE FUNCTION set_current_staff_language(new_language text) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    UPDATE staff SET language = new_language
    WHERE id = (SELECT get_current_staff_id()) AND language <> new_language;
END $$;

-- A push registration is part of a sign-in session, so it ends with that session.
ALTER TABLE auth_sessions ADD COLUMN push_token text UNIQUE;

-- A token identifies one device, which receives only the pushes of its latest session.
CREATE FUNCTION set_push_token(auth_session_id uuid, new_token text) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    PERFORM pg_advisory_xact_lock(hashtextextended('push-token:' || new_token, 0));
    IF NOT EXISTS (
        SELECT FROM auth_sessions
        WHERE id = auth_session_id AND staff_id = (SELECT get_current_staff_id())
    ) THEN
        RAISE insufficient_privilege USING MESSAGE = 'auth_session_id belongs to another person';
    END IF;
    UPDATE auth_sessions SET push_token = NULL
    WHERE push_token = new_token AND id <> auth_session_id;
    UPDATE auth_sessions SET push_token = new_token
    WHERE id = auth_session_id AND NOT is_revoked AND push_token IS DISTINCT FROM new_token;
END $$;
