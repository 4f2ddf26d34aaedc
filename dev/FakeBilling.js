export const PLAN_STATUSES = ['trial', 'active', 'past_due', 'lapsed'];
export const BILLING_MODES = ['succeed', 'fail', 'stall'];

/**
 * A BillingService whose receipts only cmd/devserver accepts. `status` is null until something is bought
 * or set, and `mode` decides how every call ends.
 */
export function createFakeBilling() {
  let settings = { status: null, mode: 'succeed' };

  async function respond(serverStatus, status = settings.status) {
    if (settings.mode === 'fail') {
      throw new Error('FakeBilling mode is "fail"');
    }
    if (settings.mode === 'stall') {
      return new Promise(() => {});
    }
    settings = { ...settings, status };
    return { status: status ?? serverStatus, receipt: status && `fake:${status}`, canPurchase: true };
  }

  return {
    getStatus: respond,
    startPlan: (serverStatus) => respond(serverStatus, 'active'),
    /** Acts as if the user had updated their payment method in the store. */
    manage: (serverStatus) => respond(serverStatus, 'active'),
    restore: respond,

    getSettings: () => settings,
    updateSettings(changes) {
      settings = { ...settings, ...changes };
    },
  };
}
