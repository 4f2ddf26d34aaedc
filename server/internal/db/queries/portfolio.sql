-- name: ListPortfolioProperties :many
-- Without property_id, every property that is not archived.
WITH open_turns AS (
    SELECT
        property_id,
        count(*) AS active_turn_count,
        count(*) FILTER (WHERE days_overdue > 0) AS overdue_count,
        sum(vacancy_loss_cents) AS open_loss_cents,
        sum(vacancy_loss_cents) FILTER (WHERE ready_at IS NULL) AS unfinished_loss_cents,
        count(*) FILTER (WHERE ready_at IS NULL AND days_since_move_out >= 0) AS unfinished_turn_count,
        sum(days_to_ready) FILTER (WHERE ready_at IS NULL) AS unfinished_day_count
    FROM turn_metrics
    WHERE stage NOT IN ('leased', 'cancelled')
    GROUP BY property_id
)
SELECT
    properties.id, properties.name, properties.target_days,
    get_local_date(get_current_time(), properties.time_zone)::date AS today,
    coalesce(open_turns.active_turn_count, 0)::integer AS active_turn_count,
    coalesce(open_turns.overdue_count, 0)::integer AS overdue_count,
    coalesce(open_turns.open_loss_cents, 0)::bigint AS open_loss_cents,
    coalesce(open_turns.unfinished_loss_cents, 0)::bigint AS unfinished_loss_cents,
    coalesce(open_turns.unfinished_turn_count, 0)::integer AS unfinished_turn_count,
    coalesce(open_turns.unfinished_day_count, 0)::integer AS unfinished_day_count
FROM properties
LEFT JOIN open_turns ON open_turns.property_id = properties.id
WHERE properties.deleted_at IS NULL
    AND (properties.id = sqlc.narg(property_id)::uuid OR (sqlc.narg(property_id) IS NULL AND NOT properties.archived))
ORDER BY lower(properties.name), properties.id;

-- name: ListWeeklyReadyTotals :many
SELECT
    property_id, (days_since_ready / 7)::integer AS week_index,
    count(*)::integer AS turn_count, sum(days_to_ready)::integer AS day_count
FROM recently_ready_turns
WHERE sqlc.narg(property_id)::uuid IS NULL OR property_id = sqlc.narg(property_id)
GROUP BY 1, 2;

-- name: ListRecentlyReadyTurns :many
SELECT id, move_out_date, original_deadline, days_to_ready, vacancy_loss_cents, loss_before_ready_cents
FROM recently_ready_turns
WHERE property_id = @property_id;

-- name: ListWorkPeriods :many
-- A task that was withdrawn after its start ended then.
SELECT
    tasks.turn_id, tasks.trade,
    get_local_date(tasks.started_at, properties.time_zone)::date AS start_date,
    get_local_date(tasks.status_changed_at, properties.time_zone)::date AS end_date
FROM tasks
JOIN properties ON properties.id = tasks.property_id
WHERE tasks.turn_id = ANY (@turn_ids::uuid[]) AND tasks.started_at IS NOT NULL;

-- name: ListScorecards :many
WITH jobs AS (
    SELECT
        assignee_id, task_id, property_id,
        max(accepted_at - assigned_at) AS acceptance_delay,
        bool_or(declined_at IS NOT NULL) AS declined,
        max(finished_at) AS finished_at,
        bool_or(rework_requested) AS rework_requested
    FROM task_assignments
    WHERE (ended_at IS NULL OR ended_at > @ended_after::timestamptz)
        AND property_id = ANY (ARRAY(SELECT properties.id FROM properties))
    GROUP BY assignee_id, task_id, property_id
)
SELECT
    jobs.assignee_id,
    count(*)::integer AS assigned_count,
    count(jobs.acceptance_delay)::integer AS accepted_count,
    coalesce(extract(EPOCH FROM avg(jobs.acceptance_delay)) / 3600, 0)::float8 AS average_hours_to_accept,
    (count(*) FILTER (WHERE jobs.declined))::integer AS declined_count,
    count(jobs.finished_at)::integer AS finished_count,
    (count(*) FILTER (WHERE get_local_date(jobs.finished_at, properties.time_zone) <= tasks.due_date))::integer
        AS on_time_count,
    (count(*) FILTER (WHERE jobs.rework_requested))::integer AS rework_count
FROM jobs
JOIN tasks ON tasks.id = jobs.task_id
JOIN properties ON properties.id = jobs.property_id
GROUP BY jobs.assignee_id;
