-- code and params describe a system entry, so that each reader sees it in their own language.
-- body is text that a person typed: a note or a reason.
CREATE TABLE audit_entries (
    id uuid PRIMARY KEY,
    sequence_number bigint GENERATED ALWAYS AS IDENTITY NOT NULL,
    org_id uuid NOT NULL DEFAULT get_org_id(),
    property_id uuid NOT NULL,
    turn_id uuid NOT NULL,
    task_id uuid,
    actor_id uuid DEFAULT get_user_id() REFERENCES users,
    kind text NOT NULL CHECK (kind IN (
        'note', 'note_retraction', 'stage_change', 'task_status', 'blocker', 'schedule_edit', 'walk', 'punch_item'
    )),
    code text NOT NULL,
    params jsonb NOT NULL DEFAULT '{}',
    body text NOT NULL DEFAULT '',
    retracted_entry_id uuid REFERENCES audit_entries,
    occurred_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL DEFAULT get_current_time(),
    FOREIGN KEY (turn_id, org_id, property_id) REFERENCES turns (id, org_id, property_id),
    FOREIGN KEY (turn_id, task_id) REFERENCES tasks (turn_id, id)
);
CREATE INDEX audit_entries_turn_id ON audit_entries (turn_id, sequence_number);
CREATE INDEX audit_entries_task_notes ON audit_entries (task_id) WHERE kind = 'note';
CREATE UNIQUE INDEX audit_entries_one_retraction ON audit_entries (retracted_entry_id)
    WHERE retracted_entry_id IS NOT NULL;

CREATE FUNCTION reject_audit_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION '% on audit_entries is not allowed: the table is append-only', TG_OP
        USING ERRCODE = 'insufficient_privilege';
END
$$;
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_entries
    FOR EACH STATEMENT EXECUTE FUNCTION reject_audit_change();

GRANT SELECT, INSERT ON audit_entries TO turnstead_system;
GRANT SELECT ON audit_entries TO turnstead_manager, turnstead_worker;
CALL enable_property_policies('audit_entries');
CREATE POLICY worker_access ON audit_entries TO turnstead_worker USING (
    kind IN ('note', 'note_retraction') AND EXISTS (SELECT FROM tasks WHERE tasks.id = audit_entries.task_id)
);

CREATE VIEW audit_entry_details WITH (security_invoker) AS
SELECT
    audit_entries.*,
    get_member_name(audit_entries.actor_id)::text AS actor_name,
    EXISTS (
        SELECT FROM audit_entries AS retractions WHERE retractions.retracted_entry_id = audit_entries.id
    )::boolean AS retracted
FROM audit_entries;
GRANT SELECT ON audit_entry_details TO turnstead_manager, turnstead_worker, turnstead_system;
