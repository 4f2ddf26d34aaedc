-- name: GetUser :one
SELECT * FROM users WHERE id = @id;

-- name: GetOrganization :one
SELECT id, name, get_plan_status(plan_status, trial_ends_at)::text AS current_plan_status, trial_ends_at
FROM organizations WHERE id = @id;

-- name: UpdateProfile :exec
UPDATE users SET
    display_name = coalesce(sqlc.narg(display_name), display_name),
    phone = coalesce(sqlc.narg(phone), phone),
    language = coalesce(sqlc.narg(language), language),
    email_work_updates = coalesce(sqlc.narg(email_work_updates), email_work_updates),
    email_reminders = coalesce(sqlc.narg(email_reminders), email_reminders),
    email_morning_summary = coalesce(sqlc.narg(email_morning_summary), email_morning_summary)
WHERE id = @id;

-- name: SetCompany :exec
UPDATE memberships SET company = @company WHERE id = @id;

-- name: ListMembershipSummaries :many
SELECT
    memberships.id, organizations.name AS org_name, memberships.role,
    count_unfinished_tasks(memberships.org_id, memberships.user_id)::integer AS open_task_count
FROM memberships
JOIN organizations ON organizations.id = memberships.org_id
WHERE memberships.user_id = @user_id AND memberships.active
ORDER BY organizations.name, memberships.id;

-- name: ListSuccessionOrganizations :many
SELECT organizations.id, organizations.name
FROM memberships AS own
JOIN organizations ON organizations.id = own.org_id
WHERE own.user_id = @user_id AND own.active AND NOT EXISTS (
    SELECT FROM memberships AS others
    WHERE others.org_id = own.org_id AND others.id <> own.id
        AND others.active AND others.role = 'pm' AND others.property_ids = '{}'
)
ORDER BY organizations.name, organizations.id;

-- name: ListSuccessorCandidates :many
SELECT memberships.id, memberships.org_id, memberships.role, users.display_name
FROM memberships
JOIN users ON users.id = memberships.user_id
WHERE memberships.org_id = ANY (@ids::uuid[]) AND memberships.user_id <> @user_id AND memberships.active
ORDER BY array_position('{pm,sm,tech,vendor}'::text[], memberships.role), users.display_name;

-- name: ListActiveMemberships :many
-- The order is that in which an account deletion locks the organizations.
SELECT * FROM memberships WHERE user_id = @user_id AND active ORDER BY org_id;

-- name: SetActorSettings :exec
SELECT
    set_config('turnstead.org_id', (@org_id::uuid)::text, true),
    set_config('turnstead.user_id', (@user_id::uuid)::text, true);

-- name: EraseUser :exec
-- Every part of the statement reads the user's row as it was before the statement.
WITH address AS (
    SELECT users.email FROM users WHERE users.id = @id
), deleted_codes AS (
    DELETE FROM sign_in_codes WHERE sign_in_codes.email = (SELECT address.email FROM address)
), erased_invites AS (
    UPDATE invites SET email = '' WHERE invites.email = (SELECT address.email FROM address)
)
UPDATE users SET email = NULL, display_name = '', phone = '', deleted_at = get_current_time() WHERE users.id = @id;

-- name: EraseCompanies :exec
UPDATE memberships SET company = '' WHERE user_id = @user_id;

-- name: DeleteUserSessions :exec
DELETE FROM sessions WHERE user_id = @user_id;
