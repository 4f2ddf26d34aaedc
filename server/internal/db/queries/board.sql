-- name: ListBoardTurns :many
-- sort_key ascends for every sort. Ordering by the unit number's length puts unit 204 before unit 1108.
-- The first row carries the totals of all matches, as a JSON object keyed by stage.
-- The condition on tasks.status has one branch for each partial index on assignee_id.
WITH matches AS (
    SELECT
        turn_metrics.id, turn_metrics.property_id, property_name, today, working_days, non_working_dates, unit_id, stage,
        move_out_date, deadline, lease_date, cancelled_date, days_since_move_out, days_vacant, days_to_ready,
        days_overdue, vacancy_loss_cents, blocked_at, blocker_category, blocker_reason,
        (units.number COLLATE "C")::text AS unit_number, length(units.number)::integer AS unit_number_length,
        units.floor_plan,
        CASE @sort::text
            WHEN 'deadline' THEN turn_metrics.deadline - DATE '2000-01-01'
            WHEN 'lease_date' THEN coalesce(turn_metrics.lease_date, DATE '9999-12-31') - DATE '2000-01-01'
            WHEN 'loss' THEN -turn_metrics.vacancy_loss_cents
            WHEN 'move_out_date' THEN DATE '2000-01-01' - turn_metrics.move_out_date
        END::bigint AS sort_key
    FROM turn_metrics
    JOIN units ON units.id = turn_metrics.unit_id
    WHERE turn_metrics.stage = ANY (@stages::text[])
        AND turn_metrics.property_id = ANY (
            CASE WHEN cardinality(@property_ids::uuid[]) = 0 THEN ARRAY(SELECT id FROM properties) ELSE @property_ids::uuid[] END)
        AND (sqlc.narg(unit_id)::uuid IS NULL OR turn_metrics.unit_id = sqlc.narg(unit_id))
        AND (@search::text = '' OR strpos(lower(units.number), lower(@search)) > 0)
        AND (NOT @overdue::boolean OR turn_metrics.days_overdue > 0)
        AND (NOT @blocked::boolean OR turn_metrics.blocked_at IS NOT NULL)
        AND (NOT @pre_leased::boolean
            OR (turn_metrics.lease_date IS NOT NULL AND turn_metrics.stage NOT IN ('leased', 'cancelled')))
        AND (sqlc.narg(assignee_id)::uuid IS NULL OR turn_metrics.id = ANY (ARRAY(
            SELECT tasks.turn_id FROM tasks
            WHERE tasks.assignee_id = sqlc.narg(assignee_id)
                AND (tasks.status = 'finished' OR tasks.status NOT IN ('finished', 'withdrawn')))))
), after_unit AS (
    SELECT units.number COLLATE "C" AS number
    FROM turns JOIN units ON units.id = turns.unit_id WHERE turns.id = sqlc.narg(after_id)::uuid
), page AS (
    SELECT * FROM matches
    WHERE sqlc.narg(after_id)::uuid IS NULL OR (sort_key, unit_number_length, unit_number, matches.id) > (
        @after_sort_key::bigint, (SELECT length(number) FROM after_unit), (SELECT number FROM after_unit),
        sqlc.narg(after_id)::uuid)
    ORDER BY sort_key, unit_number_length, unit_number, matches.id
    LIMIT @row_limit::integer
), totals AS (
    SELECT stage, count(*) AS turn_count, sum(vacancy_loss_cents) AS vacancy_loss_cents FROM matches GROUP BY stage
)
SELECT
    page.*,
    (CASE WHEN row_number() OVER (ORDER BY sort_key, unit_number_length, unit_number, page.id) = 1
        THEN (SELECT jsonb_object_agg(totals.stage, totals) FROM totals) END)::jsonb AS totals_by_stage
FROM page
ORDER BY sort_key, unit_number_length, unit_number, page.id;

-- name: ListBoardTasks :many
SELECT turn_id, trade, status, due_date, (assignee_id IS NOT NULL)::boolean AS has_assignee
FROM tasks
WHERE turn_id = ANY (@turn_ids::uuid[]) AND status <> 'withdrawn'
ORDER BY turn_id, trade = 'inspection', due_date, position;
