-- market_rent_cents is the unit's rent when the turn was scheduled.
-- move_out_reached records that the stage was evaluated for the arrival of move_out_date.
-- stage_before_lease lets a rollback from leased restore the earlier stage.
-- dates_edited is true once a person has chosen the move-out or lease date, as opposed to an import.
CREATE TABLE turns (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL DEFAULT get_org_id(),
    property_id uuid NOT NULL,
    unit_id uuid NOT NULL,
    stage text NOT NULL
        CHECK (stage IN ('notice', 'vacant', 'in_progress', 'inspection', 'ready', 'leased', 'cancelled')),
    move_out_date date NOT NULL,
    move_out_reached boolean NOT NULL,
    deadline date NOT NULL CHECK (deadline >= move_out_date),
    original_deadline date NOT NULL,
    lease_date date CHECK (lease_date >= move_out_date),
    cancelled_date date,
    ready_at timestamptz,
    stage_before_lease text,
    dates_edited boolean NOT NULL DEFAULT true,
    market_rent_cents integer NOT NULL CHECK (market_rent_cents >= 0),
    blocked_at timestamptz,
    blocked_by uuid REFERENCES users,
    blocker_category text NOT NULL DEFAULT 'other'
        CHECK (blocker_category IN ('no_access', 'waiting_for_part', 'unit_not_ready', 'other')),
    blocker_reason text NOT NULL DEFAULT '',
    created_by uuid NOT NULL DEFAULT get_user_id() REFERENCES users,
    created_at timestamptz NOT NULL DEFAULT get_current_time(),
    UNIQUE (id, org_id, property_id),
    FOREIGN KEY (org_id, property_id, unit_id) REFERENCES units (org_id, property_id, id)
);
CREATE UNIQUE INDEX turns_one_open_per_unit ON turns (unit_id) WHERE stage NOT IN ('leased', 'cancelled');
CREATE INDEX turns_open ON turns (org_id, property_id) WHERE stage NOT IN ('leased', 'cancelled');
-- Policies add org_id to every query. Until a table has statistics, PostgreSQL prefers an index that
-- starts with org_id even for a lookup by id, so such an index must be partial.
CREATE INDEX turns_ready_at ON turns (org_id, ready_at) WHERE ready_at IS NOT NULL;
CREATE INDEX turns_unit_id ON turns (unit_id);
CREATE INDEX turns_stage ON turns (property_id, stage);
CREATE INDEX turns_move_out_date ON turns (property_id, move_out_date);
CREATE INDEX turns_lease_date ON turns (property_id, lease_date);

-- position orders a turn's tasks that share a due date.
-- status_changed_at is the time of the task's latest event, the lower bound of the next occurred_at.
-- withdrawn_for_stage names the stage change that withdrew the task; its rollback restores
-- status_before_withdrawal.
CREATE TABLE tasks (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL DEFAULT get_org_id(),
    property_id uuid NOT NULL,
    turn_id uuid NOT NULL,
    trade text NOT NULL CHECK (trade IN ('maintenance', 'cleaning', 'carpet', 'paint', 'inspection', 'other')),
    scope text NOT NULL DEFAULT '',
    position integer NOT NULL,
    assignee_id uuid,
    due_date date NOT NULL,
    status text NOT NULL
        CHECK (status IN ('assigned', 'accepted', 'declined', 'started', 'finished', 'withdrawn')),
    status_changed_at timestamptz NOT NULL,
    started_at timestamptz,
    finished_at timestamptz,
    declined_by uuid REFERENCES users,
    decline_reason text NOT NULL DEFAULT '',
    withdrawn_for_stage text,
    status_before_withdrawal text,
    inspection_failed_at timestamptz,
    rework_count integer NOT NULL DEFAULT 0,
    UNIQUE (turn_id, id),
    FOREIGN KEY (turn_id, org_id, property_id) REFERENCES turns (id, org_id, property_id),
    FOREIGN KEY (org_id, assignee_id) REFERENCES memberships (org_id, user_id)
);
CREATE INDEX tasks_unfinished ON tasks (assignee_id, due_date) WHERE status NOT IN ('finished', 'withdrawn');
CREATE INDEX tasks_due_date ON tasks (property_id, due_date);
CREATE INDEX tasks_ended ON tasks (assignee_id, finished_at) WHERE status IN ('finished', 'withdrawn');

-- One row for each period in which a task belonged to an assignee. It is current while ended_at is NULL.
-- rework_requested means that an inspection failed the work that this assignment finished.
CREATE TABLE task_assignments (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL DEFAULT get_org_id(),
    property_id uuid NOT NULL,
    turn_id uuid NOT NULL,
    task_id uuid NOT NULL,
    assignee_id uuid NOT NULL,
    assigned_at timestamptz NOT NULL,
    accepted_at timestamptz,
    declined_at timestamptz,
    finished_at timestamptz,
    ended_at timestamptz,
    rework_requested boolean NOT NULL DEFAULT false,
    FOREIGN KEY (turn_id, org_id, property_id) REFERENCES turns (id, org_id, property_id),
    FOREIGN KEY (turn_id, task_id) REFERENCES tasks (turn_id, id),
    FOREIGN KEY (org_id, assignee_id) REFERENCES memberships (org_id, user_id)
);
CREATE INDEX task_assignments_turn_id ON task_assignments (turn_id);
CREATE INDEX task_assignments_task_id ON task_assignments (task_id);
CREATE INDEX task_assignments_ended_at ON task_assignments (property_id, ended_at);

-- Only the system role writes turns and their children, after the change is authorized as the caller.
GRANT SELECT, INSERT, UPDATE ON turns, tasks, task_assignments TO turnstead_system;
GRANT SELECT ON turns, tasks, task_assignments TO turnstead_manager;
CALL enable_property_policies('turns');
CALL enable_property_policies('tasks');
CALL enable_property_policies('task_assignments');

GRANT SELECT ON tasks, task_assignments TO turnstead_worker;
CREATE POLICY worker_access ON tasks TO turnstead_worker
    USING (org_id = (SELECT get_org_id()) AND assignee_id = (SELECT get_user_id()));
CREATE POLICY worker_access ON task_assignments TO turnstead_worker
    USING (org_id = (SELECT get_org_id()) AND assignee_id = (SELECT get_user_id()));

GRANT SELECT (id, org_id, property_id, stage, move_out_date, move_out_reached) ON turns TO turnstead_jobs;
CREATE POLICY jobs_access ON turns FOR SELECT TO turnstead_jobs USING (true);

-- Every turn with the one definition of its day counts, vacancy loss and overdue state.
-- Dates are in the property's time zone. The daily rate, rent * 12 / 365, is never rounded on the
-- way to a loss; each loss is rounded down to cents once.
CREATE VIEW turn_metrics WITH (security_invoker) AS
SELECT
    turns.*,
    properties.name AS property_name,
    properties.time_zone,
    properties.target_days,
    properties.working_days,
    properties.non_working_dates,
    local.today::date AS today,
    (local.today - turns.move_out_date)::integer AS days_since_move_out,
    days.vacant::integer AS days_vacant,
    days.to_ready::integer AS days_to_ready,
    days.overdue::integer AS days_overdue,
    (turns.market_rent_cents::bigint * 12 / 365)::bigint AS daily_loss_cents,
    (turns.market_rent_cents::bigint * 12 * days.vacant / 365)::bigint AS vacancy_loss_cents,
    (turns.market_rent_cents::bigint * 12 * least(days.vacant, days.to_ready) / 365)::bigint AS loss_before_ready_cents,
    (turns.market_rent_cents::bigint * 12 * days.to_lease / 365)::bigint AS projected_loss_cents
FROM turns
JOIN properties ON properties.id = turns.property_id
-- Without OFFSET 0, PostgreSQL would repeat the time zone conversion for each use of today in each row.
CROSS JOIN LATERAL (SELECT get_local_date((SELECT get_current_time()), properties.time_zone) AS today OFFSET 0) AS local
CROSS JOIN LATERAL (
    SELECT
        greatest(0, least(turns.lease_date, turns.cancelled_date, local.today) - turns.move_out_date) AS vacant,
        greatest(0, coalesce(least(turns.lease_date, turns.cancelled_date), local.today) - turns.move_out_date)
            AS to_lease,
        greatest(0, coalesce(get_local_date(turns.ready_at, properties.time_zone), turns.cancelled_date, local.today)
            - turns.move_out_date) AS to_ready,
        CASE WHEN turns.stage IN ('notice', 'vacant', 'in_progress', 'inspection')
            THEN greatest(0, local.today - turns.deadline) ELSE 0 END AS overdue
) AS days;
GRANT SELECT ON turn_metrics TO turnstead_manager, turnstead_system;

-- Tasks with the turn, unit and property fields that their assignee needs. This is a worker's only
-- access to those three tables, so the view runs with its owner's rights and filters rows itself.
CREATE VIEW task_details WITH (security_barrier) AS
SELECT
    tasks.*,
    get_member_name(tasks.assignee_id)::text AS assignee_name,
    turns.move_out_date,
    turns.deadline,
    units.number AS unit_number,
    units.floor_plan,
    properties.name AS property_name,
    properties.address,
    properties.entry_instructions,
    properties.contact_phone,
    properties.time_zone,
    get_local_date((SELECT get_current_time()), properties.time_zone)::date AS today,
    (NOT EXISTS (
        SELECT FROM tasks AS predecessors
        WHERE predecessors.turn_id = tasks.turn_id
            AND predecessors.status NOT IN ('finished', 'withdrawn')
            AND (predecessors.trade = 'inspection', predecessors.due_date, predecessors.position)
                < (tasks.trade = 'inspection', tasks.due_date, tasks.position)
    ))::boolean AS predecessor_tasks_finished
FROM tasks
JOIN turns ON turns.id = tasks.turn_id
JOIN units ON units.id = turns.unit_id
JOIN properties ON properties.id = tasks.property_id
WHERE tasks.org_id = (SELECT get_org_id())
    AND (tasks.assignee_id = (SELECT get_user_id())
        OR (SELECT manages_all_properties())
        OR tasks.property_id = ANY ((SELECT get_managed_property_ids())::uuid[]));
GRANT SELECT ON task_details TO turnstead_manager, turnstead_worker;

CREATE VIEW unit_details WITH (security_invoker) AS
SELECT units.*, turns.id AS open_turn_id, turns.stage AS open_turn_stage
FROM units
LEFT JOIN turns ON turns.unit_id = units.id AND turns.property_id = units.property_id
    AND turns.stage NOT IN ('leased', 'cancelled')
WHERE units.deleted_at IS NULL;

CREATE VIEW property_details WITH (security_invoker) AS
SELECT
    properties.*,
    get_local_date((SELECT get_current_time()), properties.time_zone)::date AS today,
    (SELECT count(*) FROM units
     WHERE units.property_id = properties.id AND units.deleted_at IS NULL AND NOT units.archived)::integer AS unit_count,
    (SELECT count(*) FROM turns
     WHERE turns.property_id = properties.id AND turns.stage NOT IN ('leased', 'cancelled'))::integer AS open_turn_count
FROM properties
WHERE properties.deleted_at IS NULL;
GRANT SELECT ON unit_details, property_details TO turnstead_manager;
