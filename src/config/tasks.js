/** In the usual order of work. */
export const TRADES = ['maintenance', 'paint', 'cleaning', 'carpet', 'inspection', 'other'];

/** The trades that fix things. */
export const WORK_TRADES = TRADES.filter((trade) => trade !== 'inspection');

export const TRADE_ICONS = {
  maintenance: 'construct',
  paint: 'color-fill',
  cleaning: 'sparkles',
  carpet: 'layers',
  inspection: 'clipboard',
  other: 'cube',
};

export const STATUS_TONES = {
  assigned: 'neutral',
  accepted: 'violet',
  started: 'blue',
  finished: 'green',
  declined: 'red',
  withdrawn: 'neutral',
};

export function isUnfinished(task) {
  return task.status !== 'finished' && task.status !== 'withdrawn';
}
