-- The one row's id separates this database's job queue from others on the same Redis.
CREATE TABLE deployment (id uuid PRIMARY KEY DEFAULT gen_random_uuid());
INSERT INTO deployment DEFAULT VALUES;

-- E-mail that is composed and that the SMTP server has not accepted yet. The address is read at
-- delivery, so a deactivated member or a deleted account receives nothing more.
CREATE TABLE pending_emails (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    org_id uuid NOT NULL DEFAULT get_org_id(),
    user_id uuid NOT NULL,
    subject text NOT NULL,
    body text NOT NULL,
    rejection_count integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL DEFAULT get_current_time(),
    FOREIGN KEY (org_id, user_id) REFERENCES memberships (org_id, user_id)
);

-- The assignments whose one automatic reminder was created.
CREATE TABLE assignment_reminders (
    assignment_id uuid PRIMARY KEY REFERENCES task_assignments,
    org_id uuid NOT NULL DEFAULT get_org_id()
);
CREATE INDEX task_assignments_awaiting_answer ON task_assignments (org_id, assigned_at)
    WHERE accepted_at IS NULL AND ended_at IS NULL;

-- The latest date for which a service manager's summary of the properties in time_zone was handled.
CREATE TABLE morning_summaries (
    org_id uuid NOT NULL DEFAULT get_org_id(),
    user_id uuid NOT NULL,
    time_zone text NOT NULL,
    summary_date date NOT NULL,
    PRIMARY KEY (org_id, user_id, time_zone),
    FOREIGN KEY (org_id, user_id) REFERENCES memberships (org_id, user_id)
);

ALTER TABLE deployment ENABLE ROW LEVEL SECURITY;
GRANT SELECT ON deployment TO turnstead_jobs;
CREATE POLICY jobs_access ON deployment TO turnstead_jobs USING (true);

ALTER TABLE pending_emails ENABLE ROW LEVEL SECURITY;
GRANT INSERT ON pending_emails TO turnstead_system;
GRANT SELECT, UPDATE, DELETE ON pending_emails TO turnstead_jobs;
CREATE POLICY system_access ON pending_emails TO turnstead_system USING (org_id = get_org_id());
CREATE POLICY jobs_access ON pending_emails TO turnstead_jobs USING (true);

ALTER TABLE assignment_reminders ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT ON assignment_reminders TO turnstead_system;
CREATE POLICY system_access ON assignment_reminders TO turnstead_system USING (org_id = get_org_id());

ALTER TABLE morning_summaries ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE ON morning_summaries TO turnstead_system;
CREATE POLICY system_access ON morning_summaries TO turnstead_system USING (org_id = get_org_id());

GRANT SELECT (id, plan_status, trial_ends_at, closed_at) ON organizations TO turnstead_jobs;
CREATE POLICY jobs_access ON organizations FOR SELECT TO turnstead_jobs USING (true);
GRANT SELECT (org_id, user_id, active) ON memberships TO turnstead_jobs;
CREATE POLICY jobs_access ON memberships FOR SELECT TO turnstead_jobs USING (true);
GRANT SELECT (id, email) ON users TO turnstead_jobs;
CREATE POLICY jobs_access ON users FOR SELECT TO turnstead_jobs USING (true);

GRANT SELECT (created_at), DELETE ON idempotency_keys TO turnstead_jobs;
CREATE POLICY jobs_access ON idempotency_keys TO turnstead_jobs USING (true);
CREATE INDEX idempotency_keys_created_at ON idempotency_keys (created_at);
