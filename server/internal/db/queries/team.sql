-- name: SetDisplayName :exec
UPDATE users SET display_name = @display_name WHERE id = @id;

-- name: GetOwnedOrganizationMembership :one
SELECT memberships.* FROM memberships
JOIN organizations ON organizations.id = memberships.org_id
WHERE memberships.user_id = @user_id AND memberships.role = 'pm' AND memberships.active AND organizations.name = @name;

-- name: CreateOrganization :one
INSERT INTO organizations (name, trial_ends_at) VALUES (@name, @trial_ends_at) RETURNING id;

-- name: CreateMembership :one
INSERT INTO memberships (org_id, user_id, role, trades, company, property_ids)
VALUES (@org_id, @user_id, @role, @trades, @company, @property_ids)
RETURNING *;

-- name: GetMembership :one
SELECT * FROM memberships WHERE org_id = @org_id AND user_id = @user_id;

-- name: CountVisibleProperties :one
SELECT count(*)::integer FROM properties WHERE id = ANY (@ids::uuid[]) AND deleted_at IS NULL;

-- name: CreateInvite :one
INSERT INTO invites (code, role, trades, property_ids, expires_at)
VALUES (@code, @role, @trades, @property_ids, @expires_at)
RETURNING *;

-- name: LockRedeemableInvite :one
SELECT * FROM invites
WHERE code = @code AND revoked_at IS NULL AND expires_at > get_current_time()
    AND (used_by IS NULL OR used_by = @user_id::uuid)
FOR UPDATE;

-- name: MarkInviteUsed :exec
UPDATE invites SET used_by = @user_id::uuid WHERE id = @id;

-- name: ListMembers :many
SELECT
    sqlc.embed(memberships),
    format_member_name(memberships.role, memberships.company, users.display_name, users.deleted_at)::text AS name,
    users.display_name, users.email, users.phone
FROM memberships
JOIN users ON users.id = memberships.user_id
WHERE sqlc.narg(user_id)::uuid IS NULL OR users.id = sqlc.narg(user_id)
ORDER BY name, users.id;

-- name: ListPendingInvites :many
SELECT * FROM invites
WHERE used_by IS NULL AND revoked_at IS NULL AND expires_at > get_current_time()
ORDER BY created_at DESC, id;

-- name: LockPendingInvite :one
SELECT * FROM invites
WHERE id = @id AND used_by IS NULL AND revoked_at IS NULL AND expires_at > get_current_time()
FOR UPDATE;

-- name: RevokeInvite :exec
UPDATE invites SET revoked_at = get_current_time() WHERE id = @id;

-- name: RevokeInvitesOfUser :exec
UPDATE invites SET revoked_at = get_current_time() WHERE created_by = @user_id AND used_by IS NULL AND revoked_at IS NULL;

-- name: SetInviteEmail :one
UPDATE invites SET email = @email WHERE id = @id RETURNING *;

-- name: GetInviteSender :one
SELECT get_member_name(get_user_id())::text AS display_name, name AS org_name FROM organizations WHERE id = get_org_id();

-- name: LockTeam :exec
SELECT id FROM organizations WHERE id = get_org_id() FOR NO KEY UPDATE;

-- name: LockMembership :one
SELECT sqlc.embed(memberships), users.deleted_at
FROM memberships
JOIN users ON users.id = memberships.user_id
WHERE memberships.user_id = @user_id
FOR NO KEY UPDATE OF memberships;

-- name: SaveMembership :exec
UPDATE memberships SET
    role = @role, trades = @trades, company = @company, property_ids = @property_ids,
    daily_capacity = @daily_capacity, active = @active
WHERE id = @id;

-- name: CountActiveMembers :one
SELECT
    count(*)::integer AS member_count,
    (count(*) FILTER (WHERE role = 'pm' AND property_ids = '{}'))::integer AS unlimited_manager_count
FROM memberships WHERE active;

-- name: PromoteSuccessors :many
UPDATE memberships SET role = 'pm', property_ids = '{}' WHERE id = ANY (@ids::uuid[]) AND active RETURNING user_id;

-- name: CloseOrganization :exec
UPDATE organizations SET closed_at = get_current_time() WHERE id = get_org_id();

-- name: LockTurnsOfAssignee :many
SELECT turns.id FROM turns
WHERE turns.id IN (
    SELECT turn_id FROM tasks WHERE assignee_id = @user_id::uuid AND status NOT IN ('finished', 'withdrawn')
)
ORDER BY turns.id
FOR NO KEY UPDATE;

-- name: ListMemberTasks :many
SELECT tasks.id, tasks.turn_id, tasks.trade, tasks.status, tasks.due_date,
    units.number AS unit_number, properties.name AS property_name
FROM tasks
JOIN turns ON turns.id = tasks.turn_id
JOIN units ON units.id = turns.unit_id
JOIN properties ON properties.id = tasks.property_id
WHERE tasks.assignee_id = @user_id::uuid AND tasks.status NOT IN ('finished', 'withdrawn')
ORDER BY tasks.due_date, units.number, tasks.id
LIMIT 50;

-- name: CountMemberTasks :one
SELECT count_unfinished_tasks(org_id, user_id)::integer FROM memberships WHERE user_id = @user_id;
