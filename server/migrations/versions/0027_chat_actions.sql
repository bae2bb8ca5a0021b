ALTER TABLE messages
    ALTER encrypted_body DROP NOT NULL,
    ADD quoted_sequence_number integer,
    ADD mentioned_staff_ids uuid[] NOT NULL DEFAULT '{}',
    ADD is_deleted boolean NOT NULL DEFAULT false,
    ADD FOREIGN KEY (conversation_id, quoted_sequence_number)
        REFERENCES messages (conversation_id, sequence_number),
    ADD CHECK (is_deleted = (encrypted_body IS NULL)),
    ADD CHECK (NOT is_deleted OR (
        kind = 'user' AND file_id IS NULL AND quoted_sequence_number IS NULL
        AND mentioned_staff_ids = '{}'
    ));
CREATE INDEX ON messages (conversation_id, sequence_number) WHERE is_deleted;

-- The only update is a deletion. A channel has the id of its department.
GRANT UPDATE (encrypted_body, file_id, quoted_sequence_number, mentioned_staff_ids, is_deleted)
    ON messages TO koridor_app;
CREATE POLICY deletion_update ON messages FOR UPDATE
    USING (
        conversation_id IN (SELECT list_current_conversation_ids())
        AND (
            sender_id = (SELECT get_current_staff_id())
            OR conversation_id = ANY ((SELECT get_managed_department_ids())::uuid[])
        )
    )
    WITH CHECK (is_deleted);

ALTER TABLE messages
    DROP CONSTRAINT messages_kind_check,
    ADD CONSTRAINT messages_kind_check CHECK (kind IN (
        'user', 'group_created', 'group_renamed', 'members_added', 'member_removed', 'member_left',
        'owner_added'
    ));

ALTER TABLE conversation_members
    ADD is_owner boolean NOT NULL DEFAULT false,
    ADD is_muted boolean NOT NULL DEFAULT false;
GRANT UPDATE (is_muted) ON conversation_members TO koridor_app;

-- A group without an active owner passes to its creator, or else to its longest-standing member.
CREATE FUNCTION assign_missing_group_owner(group_id uuid) RETURNS void
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
    WITH active_members AS (
        SELECT m.staff_id, m.is_owner, m.joined_sequence_number, c.created_by
        FROM conversation_members m
        JOIN conversations c ON c.id = m.conversation_id AND c.kind = 'group'
        JOIN staff s ON s.id = m.staff_id AND s.is_active
        WHERE m.conversation_id = group_id
    )
    UPDATE conversation_members SET is_owner = true
    WHERE conversation_id = group_id AND NOT is_owner AND staff_id = (
        SELECT staff_id FROM active_members
        ORDER BY is_owner DESC, staff_id = created_by DESC, joined_sequence_number, staff_id
        LIMIT 1
    )
$$;
SELECT assign_missing_group_owner(id) FROM conversations WHERE kind = 'group';

CREATE FUNCTION update_group_owners() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    IF TG_TABLE_NAME = 'staff' THEN
        PERFORM assign_missing_group_owner(conversation_id) FROM conversation_members
        WHERE staff_id = NEW.id;
    ELSE
        PERFORM assign_missing_group_owner(OLD.conversation_id);
    END IF;
    RETURN NULL;
END $$;
CREATE TRIGGER update_group_owners AFTER DELETE ON conversation_members
    FOR EACH ROW WHEN (OLD.is_owner) EXECUTE FUNCTION update_group_owners();
CREATE TRIGGER update_group_owners AFTER UPDATE OF is_active ON staff
    FOR EACH ROW WHEN (OLD.is_active <> NEW.is_active) EXECUTE FUNCTION update_group_owners();

CREATE OR REPLACE FUNCTION add_initial_members() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    INSERT INTO conversation_members (conversation_id, staff_id, facility_id, is_owner)
    SELECT NEW.id, staff_id, NEW.facility_id, NEW.kind = 'group'
    FROM unnest(ARRAY[NEW.created_by, NEW.peer_id]) AS staff_id
    WHERE staff_id IS NOT NULL;
    RETURN NULL;
END $$;

CREATE FUNCTION is_group_owner(group_id uuid) RETURNS boolean
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp
RETURN EXISTS (
    SELECT FROM conversation_members
    WHERE conversation_id = group_id AND staff_id = get_current_staff_id() AND is_owner
);

-- A column grant would let a member make themselves an owner through self_update.
CREATE FUNCTION add_group_owner(group_id uuid, member_id uuid) RETURNS void
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
    UPDATE conversation_members SET is_owner = true
    WHERE conversation_id = group_id AND staff_id = member_id AND is_group_owner(group_id)
$$;

ALTER POLICY group_member_delete ON conversation_members USING (
    (SELECT kind = 'group' FROM conversations WHERE id = conversation_id)
    AND (staff_id = (SELECT get_current_staff_id()) OR is_group_owner(conversation_id))
);
