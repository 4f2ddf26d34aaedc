import { TRADES } from './tasks';

/** The trades that fix things. */
export const PUNCH_TRADES = TRADES.filter((trade) => trade !== 'inspection');

export const EMPTY_PUNCH_ITEM = { description: '', trade: 'maintenance', resident_damage: false };
