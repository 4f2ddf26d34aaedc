-- unit_number and property_name are copies, because the recipient may lose access to the turn.
CREATE TABLE notifications (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    sequence_number bigint GENERATED ALWAYS AS IDENTITY NOT NULL,
    org_id uuid NOT NULL DEFAULT get_org_id(),
    property_id uuid NOT NULL,
    turn_id uuid NOT NULL,
    task_id uuid,
    user_id uuid NOT NULL,
    actor_id uuid DEFAULT get_user_id(),
    event text NOT NULL,
    params jsonb NOT NULL DEFAULT '{}',
    unit_number text NOT NULL,
    property_name text NOT NULL,
    read boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL DEFAULT get_current_time(),
    FOREIGN KEY (turn_id, org_id, property_id) REFERENCES turns (id, org_id, property_id),
    FOREIGN KEY (org_id, user_id) REFERENCES memberships (org_id, user_id)
);
CREATE INDEX notifications_inbox ON notifications (user_id, org_id, sequence_number);
CREATE INDEX notifications_unread ON notifications (user_id, org_id) WHERE NOT read;

GRANT SELECT, INSERT, UPDATE ON notifications TO turnstead_system;
GRANT SELECT, UPDATE (read) ON notifications TO turnstead_manager, turnstead_worker;

ALTER TABLE notifications ENABLE ROW LEVEL SECURITY;
CREATE POLICY system_access ON notifications TO turnstead_system USING (org_id = get_org_id());
CREATE POLICY own_access ON notifications TO turnstead_manager, turnstead_worker
    USING (org_id = get_org_id() AND user_id = get_user_id());
