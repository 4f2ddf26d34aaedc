-- name: ListTemplateTasks :many
SELECT templates.id, templates.name, template_tasks.trade, template_tasks.scope, template_tasks.working_day_offset
FROM templates
JOIN template_tasks ON template_tasks.template_id = templates.id
ORDER BY templates.is_default DESC, templates.sequence_number, template_tasks.position;

-- name: LockTemplates :many
SELECT id, name FROM templates ORDER BY sequence_number FOR UPDATE;

-- name: SaveTemplate :exec
INSERT INTO templates (id, name) VALUES (@id, @name) ON CONFLICT (id) DO UPDATE SET name = excluded.name;

-- name: SetDefaultTemplate :exec
UPDATE templates SET is_default = (id = @id);

-- name: DeleteTemplate :exec
DELETE FROM templates WHERE id = @id;

-- name: DeleteTemplateTasks :exec
DELETE FROM template_tasks WHERE template_id = @template_id;

-- name: InsertTemplateTask :exec
INSERT INTO template_tasks (template_id, position, trade, scope, working_day_offset)
VALUES (@template_id, @position, @trade, @scope, @working_day_offset);

-- name: ListDefaultAssignees :many
SELECT trade, assignee_id FROM default_assignees WHERE property_id = @property_id;

-- name: DeleteDefaultAssignees :exec
DELETE FROM default_assignees WHERE property_id = @property_id;

-- name: InsertDefaultAssignee :exec
INSERT INTO default_assignees (property_id, trade, assignee_id) VALUES (@property_id, @trade, @assignee_id);

-- name: ListAssignableMemberships :many
-- The members who work at the property, and any others among user_ids.
SELECT * FROM memberships
WHERE active AND (property_ids = '{}' OR @property_id::uuid = ANY (property_ids) OR user_id = ANY (@user_ids::uuid[]));

-- name: CountUnfinishedTasksByAssigneeAndDate :many
SELECT assignee_id::uuid AS assignee_id, due_date, count(*)::integer AS task_count
FROM tasks
WHERE assignee_id = ANY (@user_ids::uuid[]) AND due_date >= @start_date AND status NOT IN ('finished', 'withdrawn')
GROUP BY assignee_id, due_date;

-- name: ListScheduledTurns :many
SELECT id, unit_id, stage FROM turns WHERE id = ANY (@turn_ids::uuid[]) ORDER BY unit_id;
