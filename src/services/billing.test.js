import { createBilling } from './billing';

it.each(['getStatus', 'startPlan', 'manage', 'restore'])(
  "%s reports the server's status and no purchase",
  async (method) => {
    expect(await createBilling()[method]('lapsed')).toEqual({ status: 'lapsed', receipt: null, canPurchase: false });
  },
);
