-- name: ListPunchItems :many
SELECT * FROM punch_items WHERE turn_id = ANY (@turn_ids::uuid[]) ORDER BY sequence_number;
