-- name: SaveSignInCode :exec
INSERT INTO sign_in_codes (email, code_hash, expires_at) VALUES (@email, @code_hash, @expires_at)
ON CONFLICT (email) DO UPDATE SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0;

-- name: RecordSignInAttempt :execrows
UPDATE sign_in_codes SET attempt_count = attempt_count + 1
WHERE email = @email AND expires_at > get_current_time() AND attempt_count < @max_attempt_count;

-- name: DeleteSignInCode :execrows
DELETE FROM sign_in_codes WHERE email = @email AND code_hash = @code_hash;

-- name: UpsertUser :one
INSERT INTO users (email, language) VALUES (@email::text, coalesce(sqlc.narg(language)::text, 'en'))
ON CONFLICT (email) DO UPDATE SET language = coalesce(sqlc.narg(language)::text, users.language)
RETURNING id;

-- name: GetSession :one
SELECT * FROM sessions WHERE id = @id;

-- name: LockSession :one
-- The lock keeps a concurrent sign-out from being undone by SaveSession.
SELECT * FROM sessions WHERE id = @id FOR UPDATE;

-- name: LockSessionByToken :one
SELECT * FROM sessions
WHERE (token_hash = @token_hash OR previous_token_hash = @token_hash) AND expires_at > get_current_time()
FOR UPDATE;

-- name: SaveSession :exec
INSERT INTO sessions (id, user_id, token_hash, expires_at) VALUES (@id, @user_id, @token_hash, @expires_at)
ON CONFLICT (id) DO UPDATE
SET token_hash = excluded.token_hash, previous_token_hash = @previous_token_hash, expires_at = excluded.expires_at;

-- name: DeleteSessionByToken :many
DELETE FROM sessions WHERE token_hash = @token_hash OR previous_token_hash = @token_hash RETURNING user_id;

-- name: GetActiveMembership :one
SELECT * FROM memberships
WHERE user_id = @user_id AND active AND (sqlc.narg(membership_id)::uuid IS NULL OR id = sqlc.narg(membership_id))
ORDER BY created_at DESC
LIMIT 1;
