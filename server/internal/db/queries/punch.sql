-- name: ListPunchItems :many
-- Row-level security hides another person's task from a worker, so visible_task_id is then NULL.
SELECT
    sqlc.embed(punch_items),
    tasks.id AS visible_task_id,
    (tasks.assignee_id IS NOT NULL AND tasks.status NOT IN ('finished', 'withdrawn'))::boolean AS has_assignee
FROM punch_items
LEFT JOIN tasks ON tasks.id = punch_items.task_id
WHERE punch_items.turn_id = ANY (@turn_ids::uuid[])
ORDER BY punch_items.sequence_number;

-- name: GetPunchItem :one
SELECT * FROM punch_items WHERE id = @id;

-- name: ListOpenPunchItems :many
SELECT * FROM punch_items WHERE turn_id = @turn_id AND done_at IS NULL ORDER BY sequence_number;

-- name: CountPunchItems :one
SELECT count(*)::integer FROM punch_items WHERE turn_id = @turn_id;

-- name: InsertPunchItems :batchexec
INSERT INTO punch_items (id, property_id, turn_id, task_id, description, trade, resident_damage, walk_photo_ids, created_at)
VALUES (@id, @property_id, @turn_id, @task_id, @description, @trade, @resident_damage, @walk_photo_ids, @created_at);

-- name: SavePunchItem :exec
UPDATE punch_items SET
    task_id = @task_id, description = @description, trade = @trade, resident_damage = @resident_damage,
    done_by = @done_by, done_at = @done_at
WHERE id = @id;
