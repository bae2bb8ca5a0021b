ALTER TABLE notifications
    -- Values for the kind's text and path: ids, dates and numbers.
    ADD COLUMN details jsonb,
    -- Set while the entry waits to be mailed.
    ADD COLUMN mail_priority smallint;
CREATE INDEX notifications_awaiting_mail_idx ON notifications (staff_id)
    WHERE mail_priority IS NOT NULL;

-- Inserts inbox entries in the transaction of the edit that causes them. A request reaches only
-- its own facility, which is looked up directly: an admin may just have deactivated themselves.
CREATE FUNCTION insert_notifications(entries json) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    INSERT INTO notifications (
        id, facility_id, staff_id, actor_id, kind, record_id, details, mail_priority, is_read,
        created_at
    )
    SELECT
        entry.id, recipient.facility_id, entry.staff_id, entry.actor_id, entry.kind,
        entry.record_id, entry.details, entry.mail_priority, false, entry.created_at
    FROM json_to_recordset(entries) AS entry (
        id uuid, staff_id uuid, actor_id uuid, kind text, record_id uuid, details jsonb,
        mail_priority smallint, created_at timestamptz
    )
    -- LIMIT keeps this an index lookup; a join would scan the staff for a single entry.
    CROSS JOIN LATERAL (
        SELECT facility_id FROM staff WHERE id = entry.staff_id AND is_active LIMIT 1
    ) AS recipient
    WHERE current_setting('role') <> 'koridor_app' OR recipient.facility_id = (
        SELECT facility_id FROM staff
        WHERE id = nullif(current_setting('app.staff_id', true), '')::uuid
    );
END $$;

ALTER TABLE notification_preferences
    ADD COLUMN is_mail_enabled boolean NOT NULL DEFAULT true,
    DROP CONSTRAINT notification_preferences_disabled_categories_check,
    ADD CHECK (disabled_categories <@ ARRAY[
        'tasks', 'shifts', 'maintenance', 'chat', 'leave', 'approvals', 'announcements', 'account'
    ]);
GRANT UPDATE (is_mail_enabled) ON notification_preferences TO koridor_app;

-- Null for a phone that registered without naming its platform.
ALTER TABLE auth_sessions
    ADD COLUMN push_platform text CHECK (push_platform IN ('android', 'ios'));

-- A token identifies one device, which receives only the pushes of its latest session.
DROP FUNCTION set_push_token(uuid, text);
CREATE FUNCTION set_push_token(auth_session_id uuid, new_token text, platform text DEFAULT NULL)
RETURNS void LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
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
    UPDATE auth_sessions SET push_token = new_token, push_platform = platform
    WHERE id = auth_session_id AND NOT is_revoked
        AND (push_token, push_platform) IS DISTINCT FROM (new_token, platform);
END $$;

-- A prepared mail holds its address and text until it leaves the queue. An alert or an invite
-- holds only its recipient's id, and is composed when it is sent.
CREATE TABLE mails (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    kind text NOT NULL CHECK (kind IN ('prepared', 'alert', 'invite')),
    priority smallint NOT NULL CHECK (priority BETWEEN 1 AND 5),
    facility_id uuid,
    staff_id uuid,
    encrypted_content bytea,
    status text NOT NULL DEFAULT 'queued' CHECK (status IN ('queued', 'sent', 'failed')),
    failure_cause text,
    reply_code smallint,
    attempt_count integer NOT NULL DEFAULT 0,
    -- The start of the latest attempt that reached the SMTP server. The rate limit counts these.
    attempted_at timestamptz,
    next_attempt_at timestamptz NOT NULL DEFAULT now(),
    expires_at timestamptz NOT NULL,
    FOREIGN KEY (facility_id, staff_id) REFERENCES staff (facility_id, id) MATCH FULL,
    CHECK ((kind = 'prepared') = (staff_id IS NULL)),
    CHECK ((kind = 'prepared' AND status = 'queued') = (encrypted_content IS NOT NULL))
);
CREATE INDEX mails_queue_idx ON mails (priority, next_attempt_at) WHERE status = 'queued';
CREATE INDEX ON mails (attempted_at);
CREATE UNIQUE INDEX mails_invite_key ON mails (staff_id) WHERE kind = 'invite';
CREATE UNIQUE INDEX mails_queued_alert_key ON mails (staff_id)
    WHERE kind = 'alert' AND status = 'queued';

ALTER TABLE mails ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, DELETE ON mails TO koridor_app;
CREATE POLICY admin_all ON mails
    USING (kind = 'invite' AND facility_id = (SELECT get_administered_facility_id()));
-- Only the server holds the key that encrypts a prepared mail, so nobody can forge one.
CREATE POLICY member_insert ON mails FOR INSERT
    WITH CHECK (kind = 'prepared' AND (SELECT get_current_staff_id()) IS NOT NULL);
