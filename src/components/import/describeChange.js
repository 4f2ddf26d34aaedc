/** Returns "$900 → $950", or only the new value when there was none before or it is the same. */
export function describeChange(previousValue, value, formatValue) {
  return previousValue && previousValue !== value
    ? `${formatValue(previousValue)} → ${formatValue(value)}`
    : formatValue(value);
}
