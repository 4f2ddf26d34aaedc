-- name: ListPhotosByOwner :many
SELECT sqlc.embed(photos), get_member_name(taken_by)::text AS author_name
FROM photos
WHERE owner_id = ANY (@owner_ids::uuid[])
ORDER BY taken_at, id;
