-- name: LockUnitForScheduling :one
-- The locks order scheduling against another turn on the unit, and against archiving or deleting either row.
SELECT sqlc.embed(units), properties.archived AS property_archived
FROM units
JOIN properties ON properties.id = units.property_id
WHERE units.id = @id AND units.deleted_at IS NULL
FOR SHARE OF properties FOR NO KEY UPDATE OF units;

-- name: GetOpenTurnID :one
SELECT id FROM turns WHERE unit_id = @unit_id AND stage NOT IN ('leased', 'cancelled');

-- name: InsertTurn :exec
INSERT INTO turns (
    id, property_id, unit_id, stage, move_out_date, move_out_reached, deadline, original_deadline, lease_date,
    dates_edited, market_rent_cents
) VALUES (
    @id, @property_id, @unit_id, 'notice', @move_out_date, false, @deadline, @deadline, @lease_date,
    @dates_edited, @market_rent_cents
);

-- name: GetTurnDetail :one
SELECT
    sqlc.embed(turn_metrics), units.number AS unit_number, units.floor_plan,
    get_member_name(turn_metrics.blocked_by)::text AS blocked_by_name
FROM turn_metrics
JOIN units ON units.id = turn_metrics.unit_id
WHERE turn_metrics.id = @id;

-- name: ListTurnDetailTasks :many
SELECT
    sqlc.embed(tasks),
    get_member_name(assignee_id)::text AS assignee_name,
    get_member_name(declined_by)::text AS declined_by_name
FROM tasks
WHERE turn_id = @turn_id
ORDER BY trade = 'inspection', due_date, position;

-- name: ListTurnsReachingMoveOut :many
SELECT turns.id, turns.org_id
FROM turns
JOIN properties ON properties.id = turns.property_id
WHERE turns.stage NOT IN ('leased', 'cancelled') AND NOT turns.move_out_reached
    AND turns.move_out_date <= get_local_date(get_current_time(), properties.time_zone);
