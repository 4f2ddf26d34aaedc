const MAX_NAMED_PROPERTY_COUNT = 3;

export function describeTrades(t, trades) {
  return trades.map((trade) => t(`trades.${trade}`)).join(', ');
}

/** Names `propertyIds`, or counts them when they are many or not all among the visible `properties`. */
export function describeProperties(t, propertyIds, properties) {
  const names = properties.filter(({ id }) => propertyIds.includes(id)).map(({ name }) => name);
  const canNameAll = names.length === propertyIds.length && names.length <= MAX_NAMED_PROPERTY_COUNT;
  return canNameAll ? names.join(', ') : t('team.access.propertyCount', { count: propertyIds.length });
}

/** Summarizes a member or an invite: a manager's properties, or a worker's trades. */
export function describeScope(t, { role, trades, property_ids: propertyIds }, properties) {
  switch (role) {
    case 'pm':
      return describeProperties(t, propertyIds, properties) || t('common.allProperties');
    case 'sm':
      return describeProperties(t, propertyIds, properties) || t('team.access.noProperties');
    default:
      return describeTrades(t, trades) || describeProperties(t, propertyIds, properties);
  }
}
