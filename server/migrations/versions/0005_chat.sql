CREATE TABLE conversations (
    id uuid PRIMARY KEY,
    facility_id uuid NOT NULL,
    kind text NOT NULL CHECK (kind IN ('department', 'group', 'direct')),
    -- A channel has the id of its department.
    department_id uuid CHECK (department_id = id),
    name text CHECK (length(name) BETWEEN 1 AND 120),
    created_by uuid,
    peer_id uuid CHECK (peer_id <> created_by),
    last_sequence_number integer NOT NULL,
    created_at timestamptz NOT NULL,
    CHECK ((kind = 'department') = (department_id IS NOT NULL)),
    CHECK ((kind = 'department') = (created_by IS NULL)),
    CHECK ((kind = 'group') = (name IS NOT NULL)),
    CHECK ((kind = 'direct') = (peer_id IS NOT NULL)),
    UNIQUE (id, facility_id),
    FOREIGN KEY (facility_id, department_id) REFERENCES departments (facility_id, id)
        ON DELETE CASCADE,
    FOREIGN KEY (facility_id, created_by) REFERENCES staff (facility_id, id),
    FOREIGN KEY (facility_id, peer_id) REFERENCES staff (facility_id, id)
);
CREATE UNIQUE INDEX conversations_direct_key
    ON conversations (least(created_by, peer_id), greatest(created_by, peer_id))
    WHERE kind = 'direct';

CREATE TABLE conversation_members (
    conversation_id uuid NOT NULL,
    staff_id uuid NOT NULL,
    facility_id uuid NOT NULL,
    joined_sequence_number integer NOT NULL,
    last_read_sequence_number integer NOT NULL DEFAULT 0 CHECK (last_read_sequence_number >= 0),
    last_read_at timestamptz,
    PRIMARY KEY (conversation_id, staff_id),
    FOREIGN KEY (conversation_id, facility_id) REFERENCES conversations (id, facility_id),
    FOREIGN KEY (facility_id, staff_id) REFERENCES staff (facility_id, id)
);
CREATE INDEX ON conversation_members (staff_id, conversation_id);

ALTER TABLE files ADD UNIQUE (id, owner_id);

CREATE TABLE messages (
    id uuid PRIMARY KEY,
    facility_id uuid NOT NULL,
    conversation_id uuid NOT NULL,
    sequence_number integer NOT NULL,
    sender_id uuid NOT NULL,
    kind text NOT NULL CHECK (kind IN (
        'user', 'group_created', 'group_renamed', 'members_added', 'member_removed', 'member_left'
    )),
    encrypted_body bytea NOT NULL,
    file_id uuid,
    subject_staff_ids uuid[] NOT NULL,
    sent_at timestamptz NOT NULL,
    UNIQUE (conversation_id, sequence_number),
    FOREIGN KEY (conversation_id, facility_id) REFERENCES conversations (id, facility_id),
    FOREIGN KEY (facility_id, sender_id) REFERENCES staff (facility_id, id),
    FOREIGN KEY (file_id, conversation_id) REFERENCES files (id, owner_id)
);
CREATE INDEX ON messages (sender_id, conversation_id, sequence_number);
CREATE UNIQUE INDEX ON messages (file_id) WHERE file_id IS NOT NULL;

-- Sequence numbers start at 1 and have no gaps. The conversation's row lock lasts until the
-- commit, so a reader that sees number n also sees every lower number.

CREATE FUNCTION assign_message_sequence_number() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    UPDATE conversations SET last_sequence_number = last_sequence_number + 1
    WHERE id = NEW.conversation_id
    RETURNING last_sequence_number INTO NEW.sequence_number;
    RETURN NEW;
END $$;
CREATE TRIGGER assign_sequence_number BEFORE INSERT ON messages
    FOR EACH ROW EXECUTE FUNCTION assign_message_sequence_number();

CREATE FUNCTION assign_joined_sequence_number() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    SELECT last_sequence_number INTO NEW.joined_sequence_number
    FROM conversations WHERE id = NEW.conversation_id;
    RETURN NEW;
END $$;
CREATE TRIGGER assign_sequence_number BEFORE INSERT ON conversation_members
    FOR EACH ROW EXECUTE FUNCTION assign_joined_sequence_number();

-- Only members add members, so the first ones are added with the conversation.
CREATE FUNCTION add_initial_members() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    INSERT INTO conversation_members (conversation_id, staff_id, facility_id)
    SELECT NEW.id, staff_id, NEW.facility_id
    FROM unnest(ARRAY[NEW.created_by, NEW.peer_id]) AS staff_id
    WHERE staff_id IS NOT NULL;
    RETURN NULL;
END $$;
CREATE TRIGGER add_initial_members AFTER INSERT ON conversations
    FOR EACH ROW EXECUTE FUNCTION add_initial_members();

-- Every department has a channel, whose members are its active staff and managers.

CREATE FUNCTION create_department_channel() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    INSERT INTO conversations (id, facility_id, kind, department_id, last_sequence_number, created_at)
    VALUES (NEW.id, NEW.facility_id, 'department', NEW.id, 0, now());
    RETURN NULL;
END $$;
CREATE TRIGGER create_channel AFTER INSERT ON departments
    FOR EACH ROW EXECUTE FUNCTION create_department_channel();

-- The trigger argument names the column that holds the staff id.
CREATE FUNCTION update_channel_memberships() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    member_id CONSTANT uuid := to_jsonb(coalesce(NEW, OLD)) ->> TG_ARGV[0];
    member staff;
    channel_ids uuid[];
BEGIN
    -- Without the lock, a transfer and a concurrent manager removal would each keep the channel.
    SELECT * INTO member FROM staff WHERE id = member_id FOR NO KEY UPDATE;
    channel_ids := ARRAY(
        SELECT department_id FROM department_managers WHERE staff_id = member_id AND member.is_active
        UNION
        SELECT member.department_id WHERE member.department_id IS NOT NULL AND member.is_active
    );
    DELETE FROM conversation_members
    WHERE staff_id = member_id
        AND conversation_id <> ALL (channel_ids)
        AND (SELECT kind = 'department' FROM conversations WHERE id = conversation_id);
    INSERT INTO conversation_members (conversation_id, staff_id, facility_id)
    SELECT unnest(channel_ids), member_id, member.facility_id
    ON CONFLICT DO NOTHING;
    RETURN NULL;
END $$;
CREATE TRIGGER update_channel_memberships AFTER INSERT OR UPDATE OF department_id, is_active ON staff
    FOR EACH ROW EXECUTE FUNCTION update_channel_memberships('id');
CREATE TRIGGER update_channel_memberships AFTER INSERT OR DELETE ON department_managers
    FOR EACH ROW EXECUTE FUNCTION update_channel_memberships('staff_id');

-- Row security. Membership alone gives access; no role does.

CREATE FUNCTION list_current_conversation_ids() RETURNS SETOF uuid
LANGUAGE plpgsql STABLE PARALLEL SAFE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    RETURN QUERY SELECT conversation_id FROM conversation_members
    WHERE staff_id = (SELECT get_current_staff_id());
END $$;

ALTER TABLE conversations ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE (name) ON conversations TO koridor_app;
CREATE POLICY member_select ON conversations FOR SELECT
    USING (id IN (SELECT list_current_conversation_ids()));
CREATE POLICY creator_insert ON conversations FOR INSERT
    WITH CHECK (created_by = (SELECT get_current_staff_id()) AND last_sequence_number = 0);
CREATE POLICY group_member_update ON conversations FOR UPDATE
    USING (kind = 'group' AND id IN (SELECT list_current_conversation_ids()));

ALTER TABLE conversation_members ENABLE ROW LEVEL SECURITY;
GRANT
    SELECT,
    INSERT (conversation_id, staff_id, facility_id),
    UPDATE (last_read_sequence_number, last_read_at),
    DELETE
ON conversation_members TO koridor_app;
CREATE POLICY member_select ON conversation_members FOR SELECT
    USING (conversation_id IN (SELECT list_current_conversation_ids()));
CREATE POLICY group_member_insert ON conversation_members FOR INSERT
    WITH CHECK ((SELECT kind = 'group' FROM conversations WHERE id = conversation_id));
CREATE POLICY group_member_delete ON conversation_members FOR DELETE
    USING ((SELECT kind = 'group' FROM conversations WHERE id = conversation_id));
CREATE POLICY self_update ON conversation_members FOR UPDATE
    USING (staff_id = (SELECT get_current_staff_id()));

ALTER TABLE messages ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT ON messages TO koridor_app;
CREATE POLICY member_select ON messages FOR SELECT
    USING (conversation_id IN (SELECT list_current_conversation_ids()));
CREATE POLICY member_insert ON messages FOR INSERT WITH CHECK (
    sender_id = (SELECT get_current_staff_id())
    AND conversation_id IN (SELECT list_current_conversation_ids())
);

CREATE POLICY conversation_member_select ON files FOR SELECT USING (
    owner_kind = 'conversation'
    AND facility_id = (SELECT get_current_facility_id())
    AND owner_id IN (SELECT list_current_conversation_ids())
);
