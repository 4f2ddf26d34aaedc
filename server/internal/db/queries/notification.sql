-- name: CreateNotifications :exec
INSERT INTO notifications (
    user_id, property_id, turn_id, task_id, event, params, unit_number, property_name, time_zone, email_pending,
    is_for_manager
)
SELECT
    memberships.user_id, @property_id, @turn_id, @task_id, @event, @params, @unit_number, @property_name, @time_zone,
    @email_pending, memberships.user_id = ANY (@managers::uuid[])
FROM memberships
WHERE memberships.user_id = ANY (@user_ids::uuid[]) AND memberships.active;

-- name: ListNotifications :many
SELECT
    sqlc.embed(notifications),
    get_member_name(actor_id)::text AS actor_name,
    get_local_date(created_at, time_zone)::date AS created_date,
    get_local_date(get_current_time(), time_zone)::date AS today
FROM notifications
WHERE sequence_number < @before_sequence_number
ORDER BY sequence_number DESC
LIMIT @row_limit::integer;

-- name: CountUnreadNotifications :one
SELECT count(*)::integer FROM notifications WHERE NOT read;

-- name: MarkNotificationRead :one
UPDATE notifications SET read = true WHERE id = @id RETURNING id;

-- name: MarkAllNotificationsRead :exec
UPDATE notifications SET read = true WHERE NOT read;
