export function createPunchItem(overrides) {
  return {
    id: 'item-1',
    turn_id: 'turn-1',
    task_id: 'task-1',
    description: 'Re-caulk tub',
    trade: 'maintenance',
    resident_damage: false,
    done: false,
    needs_assignee: false,
    created_at: '2027-01-11T18:00:00Z',
    done_at: null,
    photos: [],
    ...overrides,
  };
}

export function createWalkList(overrides) {
  return {
    items: [],
    next_cursor: null,
    unit_number: '204',
    time_zone: 'America/Los_Angeles',
    suggested_kind: 'move_out',
    rooms: [],
    ...overrides,
  };
}
