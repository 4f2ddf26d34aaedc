-- name: ListOwnTasks :many
SELECT * FROM task_details
WHERE assignee_id = @user_id::uuid
    AND (status NOT IN ('finished', 'withdrawn') OR (status = 'finished' AND finished_at > @finished_after::timestamptz))
ORDER BY due_date, property_name, unit_number, position;

-- name: GetTaskDetail :one
SELECT * FROM task_details WHERE id = @id;

-- name: HasTaskPhoto :one
SELECT EXISTS (SELECT FROM photos WHERE owner_type = 'task' AND owner_id = @task_id);
