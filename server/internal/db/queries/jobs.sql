-- name: GetDeploymentID :one
SELECT id FROM deployment;

-- name: DeleteExpiredSignInCodes :exec
DELETE FROM sign_in_codes WHERE expires_at <= get_current_time();

-- name: DeleteExpiredSessions :exec
DELETE FROM sessions WHERE expires_at <= get_current_time();

-- name: DeleteExpiredRateLimitCounters :exec
DELETE FROM rate_limit_counters WHERE expires_at <= get_current_time();

-- name: DeleteOldIdempotencyKeys :exec
DELETE FROM idempotency_keys WHERE created_at < @created_before;

-- name: ListWritableOrganizationIDs :many
SELECT id FROM organizations WHERE closed_at IS NULL AND get_plan_status(plan_status, trial_ends_at) <> 'lapsed';

-- name: InsertPendingEmail :exec
INSERT INTO pending_emails (user_id, subject, body) VALUES (@user_id, @subject, @body);

-- name: LockNextPendingEmail :one
-- The lock lasts until the message is sent, and other instances skip the row meanwhile.
SELECT sqlc.embed(pending_emails), users.email AS address, memberships.active
FROM pending_emails
JOIN users ON users.id = pending_emails.user_id
JOIN memberships ON memberships.org_id = pending_emails.org_id AND memberships.user_id = pending_emails.user_id
WHERE pending_emails.next_attempt_at <= get_current_time()
ORDER BY pending_emails.id
LIMIT 1
FOR UPDATE OF pending_emails SKIP LOCKED;

-- name: RecordEmailRejection :exec
UPDATE pending_emails SET rejection_count = rejection_count + 1, next_attempt_at = @next_attempt_at WHERE id = @id;

-- name: DeletePendingEmail :exec
DELETE FROM pending_emails WHERE id = @id;

-- name: ListUpdateEmailRecipients :many
SELECT DISTINCT org_id, user_id FROM notifications WHERE email_pending AND created_at <= @created_until;

-- name: ClaimEmailNotifications :many
-- A concurrent claim waits for the row locks and then matches nothing.
WITH claimed AS (
    UPDATE notifications SET email_pending = false WHERE notifications.user_id = @user_id AND email_pending
    RETURNING notifications.id
)
SELECT sqlc.embed(notifications), get_member_name(notifications.actor_id)::text AS actor_name
FROM notifications
JOIN claimed ON claimed.id = notifications.id
JOIN memberships ON memberships.user_id = notifications.user_id
WHERE NOT notifications.is_for_manager
    OR (memberships.role = 'pm' AND memberships.property_ids = '{}')
    OR (memberships.role IN ('pm', 'sm') AND notifications.property_id = ANY (memberships.property_ids))
ORDER BY notifications.sequence_number;

-- name: GetEmailRecipient :one
SELECT sqlc.embed(users), organizations.name AS organization_name
FROM users
JOIN organizations ON organizations.id = get_org_id()
WHERE users.id = @user_id;

-- name: CreateAssignmentReminders :many
-- The scheduling manager gets each inspection by default, and nobody waits for them to accept it.
WITH unanswered AS (
    SELECT task_assignments.id, task_assignments.task_id
    FROM task_assignments
    JOIN tasks ON tasks.id = task_assignments.task_id
    JOIN turns ON turns.id = tasks.turn_id
    WHERE task_assignments.accepted_at IS NULL AND task_assignments.ended_at IS NULL
        AND task_assignments.assigned_at <= @assigned_until AND tasks.status = 'assigned'
        AND NOT (tasks.trade = 'inspection' AND tasks.assignee_id = turns.created_by)
), claimed AS (
    INSERT INTO assignment_reminders (assignment_id)
    SELECT unanswered.id FROM unanswered ORDER BY unanswered.id
    ON CONFLICT DO NOTHING
    RETURNING assignment_id
)
INSERT INTO notifications (
    user_id, property_id, turn_id, task_id, event, params, unit_number, property_name, time_zone, is_for_manager,
    email_pending
)
SELECT
    tasks.assignee_id, tasks.property_id, tasks.turn_id, tasks.id, 'task_reminder',
    jsonb_build_object('trade', tasks.trade, 'due_date', tasks.due_date, 'status', tasks.status, 'by_assignee', false),
    units.number, properties.name, properties.time_zone, false, true
FROM claimed
JOIN unanswered ON unanswered.id = claimed.assignment_id
JOIN tasks ON tasks.id = unanswered.task_id
JOIN turns ON turns.id = tasks.turn_id
JOIN units ON units.id = turns.unit_id
JOIN properties ON properties.id = tasks.property_id
ORDER BY tasks.due_date
RETURNING user_id;

-- name: ClaimMorningSummaries :many
-- A manager who joined after the morning's start_hour gets their first summary the next day.
INSERT INTO morning_summaries (user_id, time_zone, summary_date)
SELECT DISTINCT memberships.user_id, properties.time_zone, get_local_date(get_current_time(), properties.time_zone)
FROM memberships
JOIN properties ON properties.id = ANY (memberships.property_ids)
WHERE memberships.active AND memberships.role = 'sm'
    AND (get_local_date(get_current_time(), properties.time_zone) + make_time(@start_hour::integer, 0, 0))
        AT TIME ZONE properties.time_zone BETWEEN memberships.created_at AND get_current_time()
ORDER BY memberships.user_id, properties.time_zone
ON CONFLICT (org_id, user_id, time_zone) DO UPDATE SET summary_date = excluded.summary_date
WHERE morning_summaries.summary_date < excluded.summary_date
RETURNING *;

-- name: ListMorningSummaryItems :many
-- Only properties for which today is a working day contribute. trade_name is '' for an item about a whole turn.
WITH unfinished_turns AS (
    SELECT
        turn_metrics.id, turn_metrics.property_name, turn_metrics.today, turn_metrics.move_out_date,
        turn_metrics.deadline, turn_metrics.days_overdue, turn_metrics.blocked_at, units.number AS unit_number
    FROM turn_metrics
    JOIN units ON units.id = turn_metrics.unit_id
    JOIN memberships ON memberships.user_id = @user_id AND turn_metrics.property_id = ANY (memberships.property_ids)
    WHERE turn_metrics.stage NOT IN ('leased', 'cancelled') AND turn_metrics.stage <> 'ready'
        AND turn_metrics.time_zone = @time_zone::text
        AND extract(dow FROM turn_metrics.today)::integer = ANY (turn_metrics.working_days)
        AND turn_metrics.today <> ALL (turn_metrics.non_working_dates)
)
SELECT 'blocked'::text AS section, property_name, unit_number, ''::text AS trade_name,
    get_local_date(blocked_at, @time_zone::text)::date AS item_date
FROM unfinished_turns WHERE blocked_at IS NOT NULL
UNION ALL
SELECT 'overdue', property_name, unit_number, '', deadline FROM unfinished_turns WHERE days_overdue > 0
UNION ALL
SELECT 'moving_out', property_name, unit_number, '', deadline FROM unfinished_turns WHERE move_out_date = today
UNION ALL
SELECT
    CASE WHEN tasks.assignee_id IS NULL THEN 'unassigned' WHEN tasks.due_date < today THEN 'late' ELSE 'due' END,
    property_name, unit_number, tasks.trade, tasks.due_date
FROM unfinished_turns
JOIN tasks ON tasks.turn_id = unfinished_turns.id
WHERE tasks.status NOT IN ('finished', 'withdrawn') AND (tasks.assignee_id IS NULL OR tasks.due_date <= today)
ORDER BY item_date, property_name, unit_number, trade_name;
