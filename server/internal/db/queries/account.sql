-- name: GetUser :one
SELECT * FROM users WHERE id = @id;

-- name: GetOrganization :one
SELECT id, name, get_plan_status(plan_status, trial_ends_at)::text AS current_plan_status, trial_ends_at
FROM organizations WHERE id = @id;
