-- name: ListPhotosByOwner :many
SELECT sqlc.embed(photos), get_member_name(taken_by)::text AS author_name
FROM photos
WHERE owner_id = ANY (@owner_ids::uuid[])
ORDER BY taken_at, id;

-- name: ListPhotosByID :many
SELECT sqlc.embed(photos), get_member_name(taken_by)::text AS author_name
FROM photos
WHERE id = ANY (@ids::uuid[]);

-- name: GetPhoto :one
SELECT sqlc.embed(photos), get_member_name(taken_by)::text AS author_name FROM photos WHERE id = @id;

-- name: GetWalkPhotoTurnID :one
SELECT walks.turn_id FROM walks
WHERE walks.id = @walk_id AND walks.walked_by = get_user_id()
    AND EXISTS (SELECT FROM walk_items WHERE walk_items.walk_id = walks.id AND @photo_id::uuid = ANY (photo_ids));

-- name: GetPunchPhotoOwner :one
SELECT turn_id, created_by FROM punch_items WHERE id = @id;

-- name: CountPhotosOfOwner :one
SELECT count(*) FROM photos WHERE owner_type = @owner_type AND owner_id = @owner_id;

-- name: InsertPhoto :exec
INSERT INTO photos (id, property_id, turn_id, owner_type, owner_id, phase, storage_key, width, height, taken_at)
VALUES (@id, @property_id, @turn_id, @owner_type, @owner_id, @phase, @storage_key, @width, @height, @taken_at);
