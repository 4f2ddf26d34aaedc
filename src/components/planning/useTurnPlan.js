import { useLazyPlanTurnsQuery, usePlanTurnsQuery, useScheduleTurnsMutation } from '../../store/api/planningApi';

/**
 * Asks the server to complete the form's `values` and `tasks`. While a request runs, `plan` is the
 * previous one, so `savePlan(idempotencyKey)` waits for the current one before it schedules the turns.
 */
export function useTurnPlan(values, tasks) {
  const request = {
    property_id: values.property.id,
    unit_ids: values.units.map(({ id }) => id),
    move_out_date: values.move_out_date,
    deadline: values.deadline,
    lease_date: values.lease_date,
    spread: values.spread,
    tasks,
  };
  const { data, currentData, error, refetch } = usePlanTurnsQuery(request);
  const [planTurns] = useLazyPlanTurnsQuery();
  const [scheduleTurns] = useScheduleTurnsMutation();

  async function savePlan(idempotencyKey) {
    const prefersCachedPlan = !error;
    const { turns } = await planTurns(request, prefersCachedPlan).unwrap();
    const { items } = await scheduleTurns({ data: { turns }, idempotencyKey }).unwrap();
    return items;
  }

  return { plan: error ? currentData : data, planError: error, refetchPlan: refetch, savePlan };
}
