-- name: ListTradesEverAssigned :many
SELECT DISTINCT tasks.trade
FROM task_assignments
JOIN tasks ON tasks.id = task_assignments.task_id
WHERE task_assignments.turn_id = @turn_id AND task_assignments.assignee_id = @user_id;

-- name: GetWalkDefaults :one
SELECT
    turns.stage, turns.move_out_reached, units.number AS unit_number, properties.time_zone,
    coalesce(floor_plan_rooms.rooms, '{}')::text[] AS rooms
FROM turns
JOIN properties ON properties.id = turns.property_id
JOIN units ON units.id = turns.unit_id
LEFT JOIN floor_plan_rooms
    ON floor_plan_rooms.property_id = units.property_id AND floor_plan_rooms.floor_plan = units.floor_plan
WHERE turns.id = @turn_id;

-- name: SaveFloorPlanRooms :exec
-- Units without a floor plan have no rooms in common. A walk that synchronizes late does not replace a newer one's rooms.
INSERT INTO floor_plan_rooms (property_id, floor_plan, rooms, walked_at)
SELECT units.property_id, units.floor_plan, @rooms::text[], @walked_at::timestamptz
FROM units
WHERE units.id = @unit_id AND units.floor_plan <> ''
ON CONFLICT (property_id, floor_plan) DO UPDATE SET rooms = excluded.rooms, walked_at = excluded.walked_at
WHERE floor_plan_rooms.walked_at <= excluded.walked_at;

-- name: CountWalks :one
SELECT count(*)::integer FROM walks WHERE turn_id = @turn_id;

-- name: HasStoredPhoto :one
SELECT EXISTS (SELECT FROM photos WHERE id = ANY (@ids::uuid[]));

-- name: InsertWalk :exec
INSERT INTO walks (id, property_id, turn_id, kind, walked_at) VALUES (@id, @property_id, @turn_id, @kind, @walked_at);

-- name: InsertWalkItems :batchexec
INSERT INTO walk_items (walk_id, position, property_id, room, item, condition, note, resident_damage, photo_ids)
VALUES (@walk_id, @position, @property_id, @room, @item, @condition, @note, @resident_damage, @photo_ids);

-- name: ListWalks :many
SELECT *, get_member_name(walked_by)::text AS walked_by_name
FROM walks
WHERE turn_id = @turn_id AND id = coalesce(sqlc.narg(walk_id)::uuid, id)
ORDER BY walked_at DESC, id;

-- name: ListWalkItems :many
SELECT * FROM walk_items WHERE walk_id = ANY (@ids::uuid[]) ORDER BY walk_id, position;
