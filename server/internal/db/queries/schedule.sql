-- name: ListPropertyCalendars :many
SELECT id, working_days, non_working_dates, get_local_date(get_current_time(), time_zone)::date AS today
FROM properties
WHERE deleted_at IS NULL AND NOT archived AND (sqlc.narg(property_id)::uuid IS NULL OR id = sqlc.narg(property_id));

-- name: ListBlockerCandidates :many
SELECT
    turns.id, turns.property_id, turns.property_name, units.number AS unit_number, turns.stage, turns.today,
    turns.deadline, turns.lease_date, turns.daily_loss_cents, turns.created_by,
    turns.blocked_at, turns.blocked_by, turns.blocker_category, turns.blocker_reason
FROM turn_metrics AS turns
JOIN units ON units.id = turns.unit_id
WHERE turns.property_id = ANY (@property_ids::uuid[]) AND turns.stage NOT IN ('leased', 'cancelled')
ORDER BY turns.lease_date IS NULL, turns.market_rent_cents DESC, turns.deadline, turns.id;

-- name: ListUnfinishedTasksOfTurns :many
SELECT * FROM tasks
WHERE turn_id = ANY (@turn_ids::uuid[]) AND status NOT IN ('finished', 'withdrawn')
ORDER BY turn_id, due_date, position;

-- name: ListOpenPunchItemTasks :many
SELECT DISTINCT turn_id, task_id FROM punch_items WHERE turn_id = ANY (@turn_ids::uuid[]) AND done_at IS NULL;

-- name: ListWeekTasks :many
SELECT tasks.* FROM tasks
WHERE tasks.property_id = ANY (@property_ids::uuid[]) AND tasks.status <> 'withdrawn'
    AND tasks.due_date BETWEEN @start_date::date AND @end_date::date
UNION ALL
SELECT tasks.* FROM tasks
JOIN turns ON turns.id = tasks.turn_id
WHERE @includes_late_tasks::boolean
    AND turns.property_id = ANY (@property_ids::uuid[]) AND turns.stage NOT IN ('leased', 'cancelled')
    AND tasks.status NOT IN ('finished', 'withdrawn') AND tasks.due_date < @start_date::date
ORDER BY turn_id, due_date, position;

-- name: ListWeekTurns :many
SELECT
    turns.id, turns.property_name, units.number AS unit_number, turns.stage, turns.move_out_date, turns.lease_date,
    turns.days_since_move_out, turns.days_overdue
FROM turn_metrics AS turns
JOIN units ON units.id = turns.unit_id
WHERE turns.property_id = ANY (@property_ids::uuid[]) AND turns.stage <> 'cancelled'
    AND (turns.id = ANY (@turn_ids::uuid[])
        OR turns.move_out_date BETWEEN @start_date::date AND @end_date::date
        OR turns.lease_date BETWEEN @start_date::date AND @end_date::date)
ORDER BY turns.property_name, turns.deadline, units.number;
