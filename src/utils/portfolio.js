const NO_DATA = '—';

/** "8.4", or a dash for null. */
export function formatDecimal(value) {
  return value === null ? NO_DATA : (Math.round(value * 10) / 10).toFixed(1);
}

/** "75%", or a dash for an empty sample. */
export function formatRate(partCount, totalCount) {
  return totalCount === 0 ? NO_DATA : `${Math.round((100 * partCount) / totalCount)}%`;
}

/** Rounds `values` to one decimal so that they add up to their rounded sum. */
export function roundParts(values) {
  let runningSum = 0;
  return values.map((value) => {
    const previousTenths = Math.round(runningSum * 10);
    runningSum += value;
    return (Math.round(runningSum * 10) - previousTenths) / 10;
  });
}

/** Says why a portfolio item needs attention, or that it does not. `segments` is its duration breakdown, if loaded. */
export function describeStanding(t, item, segments = []) {
  if (!item.needs_attention) {
    return item.turn_count === 0
      ? t('portfolio.standing.noData')
      : t('portfolio.standing.onTarget', { target: item.target_days });
  }

  const sentences = [];
  if (item.over_target) {
    const excessDays = Number(formatDecimal(item.average_days_to_ready - item.target_days));
    sentences.push(t('portfolio.standing.overTarget', { count: excessDays }));
  }
  if (item.over_target && segments.length > 0) {
    const longest = segments.reduce((a, b) => (b.average_days > a.average_days ? b : a));
    sentences.push(
      t('portfolio.standing.longestSegment', {
        segment: translateSegment(t, longest.segment),
        days: formatDecimal(longest.average_days),
      }),
    );
  }
  if (item.overdue_count > 0) {
    sentences.push(t('portfolio.standing.overdue', { count: item.overdue_count }));
  }
  return sentences.join(' ');
}

export function translateSegment(t, segment) {
  return t([`portfolio.segments.${segment}`, `trades.${segment}`]);
}
