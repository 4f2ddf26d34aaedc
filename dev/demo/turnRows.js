const { randomUUID } = require('node:crypto');

const { addDays } = require('../scripts/dates');

const HOUR_MS = 3_600_000;

/** Returns the table rows of one planned turn. The API cannot backdate work, so the demo inserts them itself. */
function buildTurnRows(plan, { orgId, property, users }) {
  const { unit, moveOutDate, leaseDate, progress } = plan;
  const scope = { org_id: orgId, property_id: property.id };
  const deadline = addDays(moveOutDate, 7);
  const createdAt = new Date(Math.min(Date.parse(`${addDays(moveOutDate, -14)}T17:00Z`), Date.now() - 23 * HOUR_MS));
  const turnId = randomUUID();

  const tasks = plan.tasks.map((task, position) => {
    const status = findStatus(progress - position, moveOutDate > property.today);
    const acceptedAt = status === 'assigned' ? null : new Date(createdAt.getTime() + task.hoursToAccept * HOUR_MS);
    const startedAt = progress > position ? findPastTime(`${task.startDate}T${15 + position}:10Z`) : null;
    const finishedAt = status === 'finished' ? findPastTime(`${task.finishDate}T${16 + position}:05Z`) : null;
    return {
      ...scope,
      id: randomUUID(),
      turn_id: turnId,
      trade: task.trade,
      position,
      assignee_id: users[task.accountName].id,
      due_date: task.dueDate,
      status,
      status_changed_at: finishedAt ?? startedAt ?? acceptedAt ?? createdAt,
      started_at: startedAt,
      finished_at: finishedAt,
      acceptedAt,
    };
  });

  const stage = findStage(plan, property.today);
  const turn = {
    ...scope,
    id: turnId,
    unit_id: unit.id,
    stage,
    move_out_date: moveOutDate,
    move_out_reached: moveOutDate <= property.today,
    deadline,
    original_deadline: deadline,
    lease_date: leaseDate,
    ready_at: tasks.at(-1).finished_at,
    stage_before_lease: stage === 'leased' ? 'ready' : null,
    market_rent_cents: unit.market_rent_cents,
    created_by: users[property.crew.inspection].id,
    created_at: createdAt,
  };

  return {
    turns: [turn],
    tasks: tasks.map(({ acceptedAt, ...task }) => task),
    task_assignments: tasks.map((task) => ({
      ...scope,
      turn_id: turnId,
      task_id: task.id,
      assignee_id: task.assignee_id,
      assigned_at: createdAt,
      accepted_at: task.acceptedAt,
      finished_at: task.finished_at,
      ended_at: task.finished_at,
    })),
    audit_entries: listAuditEvents(turn, tasks).map((event) => ({
      ...scope,
      id: randomUUID(),
      turn_id: turnId,
      task_id: null,
      created_at: event.occurred_at,
      ...event,
    })),
  };
}

function findPastTime(timestamp) {
  return new Date(Math.min(Date.parse(timestamp), Date.now() - HOUR_MS));
}

function findStatus(taskProgress, isBeforeMoveOut) {
  if (taskProgress > 0) {
    return taskProgress < 1 ? 'started' : 'finished';
  }
  return isBeforeMoveOut ? 'assigned' : 'accepted';
}

function findStage({ progress, tasks, moveOutDate, leaseDate }, today) {
  if (progress === 0) {
    return moveOutDate > today ? 'notice' : 'vacant';
  }
  if (progress < tasks.length) {
    return progress < tasks.length - 1 ? 'in_progress' : 'inspection';
  }
  return leaseDate ? 'leased' : 'ready';
}

function listAuditEvents(turn, tasks) {
  const scheduledEvent = {
    actor_id: turn.created_by,
    kind: 'schedule_edit',
    code: 'turn_scheduled',
    params: { move_out_date: turn.move_out_date, deadline: turn.deadline },
    occurred_at: turn.created_at,
  };
  const taskEvents = tasks.flatMap((task) =>
    Object.entries({
      task_accepted: task.acceptedAt,
      task_started: task.started_at,
      task_finished: task.finished_at,
    }).map(([code, occurredAt]) => ({
      task_id: task.id,
      actor_id: task.assignee_id,
      kind: 'task_status',
      code,
      params: { trade: task.trade, assignee_id: task.assignee_id },
      occurred_at: occurredAt,
    })),
  );
  return [scheduledEvent, ...taskEvents]
    .filter((event) => event.occurred_at)
    .sort((a, b) => a.occurred_at - b.occurred_at);
}

module.exports = { buildTurnRows };
