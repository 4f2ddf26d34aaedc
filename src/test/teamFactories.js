export function createInvite(overrides) {
  return {
    id: 'invite-1',
    code: 'K7QM2XPD',
    role: 'vendor',
    trades: ['paint'],
    property_ids: [],
    email: '',
    expires_at: '2027-01-19T17:00:00Z',
    ...overrides,
  };
}

export function createSubscription(overrides) {
  return {
    plan_status: 'trial',
    trial_ends_at: '2027-01-24T17:00:00Z',
    trial_days_left: 12,
    contacts: [{ user_id: 'user-3', display_name: 'Priya Mehta', phone: '555-0142' }],
    support_email: 'support@example.com',
    ...overrides,
  };
}
