/** A store in which nothing has been bought yet. */
export function createTestBilling() {
  const getStatus = async (status) => ({ status, receipt: null, canPurchase: true });
  return {
    getStatus: jest.fn(getStatus),
    startPlan: jest.fn(async () => ({ status: 'active', receipt: 'receipt-1', canPurchase: true })),
    manage: jest.fn(getStatus),
    restore: jest.fn(getStatus),
  };
}
