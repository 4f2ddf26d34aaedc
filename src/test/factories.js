export const TODAY = '2027-01-12';
export const USER_ID = 'user-1';

/** A null `role` gives tokens without a membership. */
export function createTokens({
  role = 'sm',
  userId = USER_ID,
  membershipId = `membership-of-${userId}`,
  version = 1,
} = {}) {
  const issuedAt = Math.floor(Date.now() / 1000);
  const claims = {
    sub: userId,
    iat: issuedAt,
    exp: issuedAt + 900,
    ...(role && { role, membership_id: membershipId }),
  };
  const payload = Buffer.from(JSON.stringify(claims)).toString('base64url');
  return { access_token: `header.${payload}.signature-${version}`, refresh_token: `refresh-${userId}-${version}` };
}

export function createAccount(overrides) {
  return {
    user: {
      id: USER_ID,
      email: 'dana@example.com',
      display_name: 'Dana Ortiz',
      phone: '',
      language: 'en',
      email_work_updates: true,
      email_reminders: true,
      email_morning_summary: true,
    },
    organization: { id: 'org-1', name: 'Alder Living', plan_status: 'active', trial_ends_at: '2027-01-01T00:00:00Z' },
    membership: { id: `membership-of-${USER_ID}`, trades: [], company: '', property_ids: [] },
    role: 'sm',
    ...overrides,
  };
}

export function createMember(overrides) {
  return {
    user_id: 'user-2',
    name: 'Luis Vega',
    display_name: 'Luis Vega',
    email: 'luis@example.com',
    phone: '',
    role: 'tech',
    trades: [],
    company: '',
    property_ids: [],
    daily_capacity: 3,
    active: true,
    editable: true,
    ...overrides,
  };
}

export function createProperty(overrides) {
  return {
    id: 'property-1',
    name: 'Maple Court',
    time_zone: 'America/Los_Angeles',
    today: TODAY,
    target_days: 7,
    address: '120 Main St',
    entry_instructions: '',
    contact_phone: '',
    working_days: [1, 2, 3, 4, 5],
    non_working_dates: [],
    archived: false,
    unit_count: 184,
    open_turn_count: 0,
    ...overrides,
  };
}

export function createUnit(overrides) {
  return {
    id: 'unit-1',
    property_id: 'property-1',
    number: '204',
    floor_plan: '2 bd / 2 ba',
    market_rent_cents: 146000,
    archived: false,
    open_turn_id: null,
    ...overrides,
  };
}

export function createTurnTask(overrides) {
  return {
    id: 'task-1',
    trade: 'maintenance',
    scope: '',
    assignee_id: 'user-2',
    assignee_name: 'Luis Vega',
    due_date: TODAY,
    status: 'assigned',
    started_at: null,
    finished_at: null,
    declined_by_name: '',
    decline_reason: '',
    inspection_failed_at: null,
    ...overrides,
  };
}

const TURN_FIELDS = {
  property_id: 'property-1',
  property_name: 'Maple Court',
  time_zone: 'America/Los_Angeles',
  today: TODAY,
  unit_number: '204',
  floor_plan: '2 bd / 2 ba',
  move_out_date: '2027-01-02',
  deadline: '2027-01-15',
  punch_items: [],
};

/** A task of the signed-in user, as GET /tasks returns it. */
export function createTask(overrides) {
  return {
    ...createTurnTask({ assignee_id: USER_ID, assignee_name: 'Dana Ortiz' }),
    ...TURN_FIELDS,
    turn_id: 'turn-1',
    rework_count: 0,
    address: '120 Main St',
    entry_instructions: '',
    contact_phone: '',
    predecessor_tasks_finished: true,
    photos: [],
    notes: [],
    ...overrides,
  };
}

export function createTurn(overrides) {
  return {
    ...TURN_FIELDS,
    id: 'turn-1',
    unit_id: 'unit-1',
    stage: 'vacant',
    original_deadline: '2027-01-15',
    lease_date: null,
    cancelled_date: null,
    ready_at: null,
    days_since_move_out: 10,
    days_vacant: 10,
    days_to_ready: 10,
    days_overdue: 0,
    market_rent_cents: 146000,
    daily_loss_cents: 4800,
    vacancy_loss_cents: 48000,
    projected_loss_cents: 48000,
    blocked: false,
    blocker_category: 'other',
    blocker_reason: '',
    blocked_at: null,
    blocked_by_name: '',
    forecast_ready_date: '2027-01-15',
    risk: 'on_track',
    tasks: [createTurnTask()],
    ...overrides,
  };
}
