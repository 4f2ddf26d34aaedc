import { baseApi } from './baseApi';

const BILLING_TIMEOUT_MS = 15_000;

export const { useGetSubscriptionQuery, useGetBillingStatusQuery, useRunBillingActionMutation } =
  baseApi.injectEndpoints({
    endpoints: (build) => ({
      getSubscription: build.query({
        query: () => ({ url: '/billing' }),
        providesTags: ['Account'],
      }),
      syncSubscription: build.mutation({
        query: (receipt) => ({ method: 'POST', url: '/billing/sync', data: { receipt } }),
        invalidatesTags: ['Account'],
      }),
      getBillingStatus: build.query({
        queryFn: (serverStatus, queryApi) => runWithTimeout({ action: 'getStatus', serverStatus }, queryApi),
      }),
      runBillingAction: build.mutation({ queryFn: runWithTimeout }),
    }),
  });

/** The timeout only ends the wait: a purchase that completes later still reaches the server. */
function runWithTimeout(request, queryApi) {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve({ error: { status: 0, code: 'timeout' } }), BILLING_TIMEOUT_MS);
    runBillingAction(request, queryApi).then((result) => {
      clearTimeout(timer);
      resolve(result);
    });
  });
}

/** Calls the BillingService's method `action`, and sends its receipt to the server when the status differs. */
async function runBillingAction({ action, serverStatus }, { dispatch, extra }) {
  let billingStatus;
  try {
    billingStatus = await extra.services.billing[action](serverStatus);
  } catch {
    return { error: { status: 0, code: 'billing_failed' } };
  }
  if (!billingStatus.receipt || billingStatus.status === serverStatus) {
    return { data: billingStatus };
  }
  const { error } = await dispatch(baseApi.endpoints.syncSubscription.initiate(billingStatus.receipt));
  return error ? { error } : { data: billingStatus };
}
