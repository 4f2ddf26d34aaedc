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
SELECT sqlc.embed(memberships), get_member_name(users.id)::text AS name, users.display_name, users.email, users.phone
FROM memberships
JOIN users ON users.id = memberships.user_id
ORDER BY name, users.id;
