-- name: GetVisibleTurnID :one
SELECT id FROM turns WHERE id = @id;

-- name: GetTaskTurnID :one
-- A worker finds a task that was taken from them through their own assignment history.
SELECT tasks.turn_id FROM tasks WHERE tasks.id = @id
UNION ALL
SELECT task_assignments.turn_id FROM task_assignments WHERE task_assignments.task_id = @id
LIMIT 1;

-- name: LockTurn :one
SELECT sqlc.embed(turns), sqlc.embed(properties), units.number AS unit_number
FROM turns
JOIN properties ON properties.id = turns.property_id
JOIN units ON units.id = turns.unit_id
WHERE turns.id = @id
FOR NO KEY UPDATE OF turns;

-- name: ListTasksOfTurn :many
SELECT * FROM tasks WHERE turn_id = @turn_id ORDER BY trade = 'inspection', due_date, position;

-- name: SaveTurn :exec
UPDATE turns SET
    stage = @stage, move_out_date = @move_out_date, move_out_reached = @move_out_reached, deadline = @deadline,
    lease_date = @lease_date, cancelled_date = @cancelled_date, ready_at = @ready_at,
    stage_before_lease = @stage_before_lease, dates_edited = @dates_edited, market_rent_cents = @market_rent_cents,
    blocked_at = @blocked_at, blocked_by = @blocked_by, blocker_category = @blocker_category,
    blocker_reason = @blocker_reason
WHERE id = @id;

-- name: SaveTask :exec
-- The parameters list every column in table order, so that a Task converts to SaveTaskParams.
INSERT INTO tasks (
    id, org_id, property_id, turn_id, trade, scope, position, assignee_id, due_date, status, status_changed_at,
    started_at, finished_at, declined_by, decline_reason, withdrawn_for_stage, status_before_withdrawal,
    inspection_failed_at, rework_count
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19)
ON CONFLICT (id) DO UPDATE SET
    scope = excluded.scope, assignee_id = excluded.assignee_id, due_date = excluded.due_date,
    status = excluded.status, status_changed_at = excluded.status_changed_at, started_at = excluded.started_at,
    finished_at = excluded.finished_at, declined_by = excluded.declined_by, decline_reason = excluded.decline_reason,
    withdrawn_for_stage = excluded.withdrawn_for_stage, status_before_withdrawal = excluded.status_before_withdrawal,
    inspection_failed_at = excluded.inspection_failed_at, rework_count = excluded.rework_count;

-- name: StartTaskAssignment :exec
INSERT INTO task_assignments (property_id, turn_id, task_id, assignee_id, assigned_at)
VALUES (@property_id, @turn_id, @task_id, @assignee_id, @assigned_at);

-- name: UpdateCurrentTaskAssignment :exec
UPDATE task_assignments
SET accepted_at = coalesce(accepted_at, @accepted_at), declined_at = @declined_at, finished_at = @finished_at,
    ended_at = @ended_at
WHERE task_id = @task_id AND ended_at IS NULL;

-- name: MarkAssignmentForRework :exec
UPDATE task_assignments SET rework_requested = true WHERE task_id = @task_id AND finished_at = @finished_at;

-- name: LockAssigneeMembership :one
-- The lock orders an assignment against a concurrent deactivation, which unassigns the member's tasks.
SELECT * FROM memberships WHERE user_id = @user_id AND active FOR SHARE;

-- name: ListPropertyManagers :many
SELECT user_id, role FROM memberships
WHERE active AND role IN ('pm', 'sm')
    AND (@property_id::uuid = ANY (property_ids) OR (role = 'pm' AND property_ids = '{}'));

-- name: ListPunchItemDoneTimes :many
SELECT done_at FROM punch_items WHERE turn_id = @turn_id;

-- name: AttachOpenPunchItems :exec
UPDATE punch_items SET task_id = @task_id::uuid
WHERE punch_items.turn_id = @turn_id AND punch_items.trade = @trade AND punch_items.done_at IS NULL
    AND NOT EXISTS (
        SELECT FROM tasks WHERE tasks.id = punch_items.task_id AND tasks.status NOT IN ('finished', 'withdrawn')
    );

-- name: InsertAuditEntry :exec
INSERT INTO audit_entries (id, property_id, turn_id, task_id, kind, code, params, body, retracted_entry_id, occurred_at)
VALUES (@id, @property_id, @turn_id, @task_id, @kind, @code, @params, @body, @retracted_entry_id, @occurred_at);
