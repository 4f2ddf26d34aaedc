-- name: ListExportProperties :many
SELECT id, name, get_local_date(get_current_time(), time_zone)::date AS today
FROM properties
WHERE deleted_at IS NULL
ORDER BY name;

-- name: ListWorkerExportProperties :many
-- The status condition is always true. It lets PostgreSQL combine the indexes tasks_ended and tasks_unfinished.
SELECT DISTINCT property_id AS id, property_name AS name, today
FROM task_details
WHERE assignee_id = @user_id::uuid AND (status IN ('finished', 'withdrawn') OR status NOT IN ('finished', 'withdrawn'))
ORDER BY name;

-- name: ListWorkerExportTurnIDs :many
SELECT tasks.turn_id FROM tasks UNION SELECT walks.turn_id FROM walks;

-- name: ListExportTurnIDs :many
SELECT turns.id
FROM turns
JOIN properties ON properties.id = turns.property_id
JOIN units ON units.id = turns.unit_id
WHERE (sqlc.narg(turn_ids)::uuid[] IS NULL OR turns.id = ANY (sqlc.narg(turn_ids)::uuid[]))
    AND (sqlc.narg(property_id)::uuid IS NULL OR turns.property_id = sqlc.narg(property_id))
    AND (sqlc.narg(from_date)::date IS NULL OR turns.move_out_date >= sqlc.narg(from_date))
    AND (sqlc.narg(to_date)::date IS NULL OR turns.move_out_date <= sqlc.narg(to_date))
ORDER BY properties.name, properties.id, length(units.number), lower(units.number), turns.move_out_date, turns.id;

-- name: ListExportTurnLabels :many
SELECT turns.id, turns.move_out_date, units.number AS unit_number, properties.name AS property_name, properties.time_zone
FROM turns
JOIN properties ON properties.id = turns.property_id
JOIN units ON units.id = turns.unit_id
WHERE turns.id = ANY (@turn_ids::uuid[])
ORDER BY array_position(@turn_ids::uuid[], turns.id);

-- name: ListExportTurns :many
SELECT turn_metrics.*, units.floor_plan
FROM turn_metrics
JOIN units ON units.id = turn_metrics.unit_id
WHERE turn_metrics.id = ANY (@turn_ids::uuid[]);

-- name: ListExportTasks :many
SELECT sqlc.embed(tasks), get_member_name(assignee_id)::text AS assignee_name
FROM tasks
WHERE turn_id = ANY (@turn_ids::uuid[])
ORDER BY trade = 'inspection', due_date, position;

-- name: ListExportPunchItems :many
SELECT
    sqlc.embed(punch_items),
    get_member_name(created_by)::text AS created_by_name,
    get_member_name(done_by)::text AS done_by_name
FROM punch_items
WHERE turn_id = ANY (@turn_ids::uuid[])
ORDER BY sequence_number;

-- name: ListExportWalks :many
SELECT id, turn_id, kind, walked_by, walked_at, get_member_name(walked_by)::text AS walked_by_name
FROM walks
WHERE turn_id = ANY (@turn_ids::uuid[])
ORDER BY walked_at, id;

-- name: ListExportWalkItems :many
SELECT * FROM walk_items WHERE walk_id = ANY (@walk_ids::uuid[]) ORDER BY position;

-- name: ListExportAuditEntries :many
SELECT audit_entry_details.*, get_member_name((params ->> 'assignee_id')::uuid)::text AS assignee_name
FROM audit_entry_details
WHERE turn_id = ANY (@turn_ids::uuid[])
ORDER BY sequence_number;

-- name: ListExportUnits :many
SELECT number, floor_plan, market_rent_cents, archived, open_turn_stage
FROM unit_details
WHERE property_id = @property_id
ORDER BY length(number), lower(number);

-- name: GetReportTurn :one
SELECT
    organizations.name AS organization_name, properties.name AS property_name, properties.address, properties.time_zone,
    get_local_date(get_current_time(), properties.time_zone)::date AS today,
    units.number AS unit_number, units.floor_plan, turns.move_out_date, turns.ready_at,
    (SELECT count(*) FROM photos WHERE photos.turn_id = turns.id)::integer AS photo_count
FROM turns
JOIN organizations ON organizations.id = turns.org_id
JOIN properties ON properties.id = turns.property_id
JOIN units ON units.id = turns.unit_id
WHERE turns.id = @id;

-- name: ListArchivePhotos :many
SELECT
    photos.owner_type, photos.phase, photos.storage_key, photos.taken_at,
    coalesce(
        (SELECT tasks.trade FROM tasks WHERE photos.owner_type = 'task' AND tasks.id = photos.owner_id),
        (SELECT description FROM punch_items WHERE photos.owner_type = 'punch' AND punch_items.id = photos.owner_id),
        (SELECT room || ' ' || item FROM walk_items WHERE walk_id = photos.owner_id AND photos.id = ANY (photo_ids) LIMIT 1),
        ''
    )::text AS subject
FROM photos
WHERE photos.turn_id = @turn_id
ORDER BY photos.taken_at, photos.id;
