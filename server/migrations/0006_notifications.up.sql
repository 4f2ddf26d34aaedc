-- unit_number, property_name and time_zone are copies, because a worker cannot read their tables.
-- is_for_manager records that the recipient managed the property. Such a row can hold a blocker
-- reason or a manager's note, so it is readable only for as long as they still do.
-- email_pending is true until the row has been considered for an e-mail.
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
    time_zone text NOT NULL,
    is_for_manager boolean NOT NULL,
    email_pending boolean NOT NULL,
    read boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL DEFAULT get_current_time(),
    FOREIGN KEY (turn_id, org_id, property_id) REFERENCES turns (id, org_id, property_id),
    FOREIGN KEY (org_id, user_id) REFERENCES memberships (org_id, user_id)
);
CREATE INDEX notifications_inbox ON notifications (user_id, org_id, sequence_number);
CREATE INDEX notifications_unread ON notifications (user_id, org_id) WHERE NOT read;
CREATE INDEX notifications_email_pending ON notifications (org_id, user_id) WHERE email_pending;

GRANT SELECT, INSERT, UPDATE ON notifications TO turnstead_system;
GRANT SELECT, UPDATE (read) ON notifications TO turnstead_manager, turnstead_worker;
GRANT SELECT (org_id, user_id, email_pending, created_at) ON notifications TO turnstead_jobs;

ALTER TABLE notifications ENABLE ROW LEVEL SECURITY;
CREATE POLICY system_access ON notifications TO turnstead_system USING (org_id = (SELECT get_org_id()));
CREATE POLICY jobs_access ON notifications FOR SELECT TO turnstead_jobs USING (true);
CREATE POLICY own_access ON notifications TO turnstead_manager, turnstead_worker USING (
    org_id = (SELECT get_org_id()) AND user_id = (SELECT get_user_id())
    AND (NOT is_for_manager
        OR (SELECT manages_all_properties())
        OR property_id = ANY ((SELECT get_managed_property_ids())::uuid[]))
);
