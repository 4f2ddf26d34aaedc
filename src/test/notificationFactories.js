import { TODAY } from './factories';

export function createNotification({ params, ...overrides } = {}) {
  return {
    id: 'notification-1',
    event: 'task_assigned',
    turn_id: 'turn-1',
    task_id: 'task-1',
    actor_id: 'user-3',
    actor_name: 'Priya Mehta',
    params: { trade: 'cleaning', due_date: '2027-01-14', status: 'assigned', by_assignee: false, ...params },
    unit_number: '204',
    property_name: 'Maple Court',
    time_zone: 'America/Los_Angeles',
    read: false,
    created_at: '2027-01-12T23:05:00Z',
    created_date: TODAY,
    today: TODAY,
    ...overrides,
  };
}

/** A response of GET /notifications. */
export function createInboxPage(items, overrides) {
  return { items, next_cursor: null, unread_count: items.filter(({ read }) => !read).length, ...overrides };
}
