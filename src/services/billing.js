/**
 * @typedef {object} BillingStatus
 * @property {import('./apiTypes').components['schemas']['PlanStatus']} status
 * @property {string | null} receipt The proof of `status` that the server verifies. Null without a purchase.
 * @property {boolean} canPurchase
 *
 * @typedef {(serverStatus: string) => Promise<BillingStatus>} BillingMethod
 * @typedef {Record<'getStatus' | 'startPlan' | 'manage' | 'restore', BillingMethod>} BillingService
 */

/**
 * No billing provider is integrated, so the plan is the one that the server reports and nothing can be bought.
 *
 * @returns {BillingService}
 */
export function createBilling() {
  const getStatus = async (serverStatus) => ({ status: serverStatus, receipt: null, canPurchase: false });
  return { getStatus, startPlan: getStatus, manage: getStatus, restore: getStatus };
}
