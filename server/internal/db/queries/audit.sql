-- name: GetAuditEntry :one
SELECT * FROM audit_entry_details WHERE id = @id;

-- name: ListAuditEntries :many
SELECT * FROM audit_entry_details
WHERE turn_id = @turn_id AND sequence_number < @before_sequence_number
ORDER BY sequence_number DESC
LIMIT @row_limit::integer;

-- name: ListTaskNotes :many
SELECT * FROM audit_entry_details WHERE task_id = ANY (@task_ids::uuid[]) AND kind = 'note' ORDER BY sequence_number;
