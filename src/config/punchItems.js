export const EMPTY_PUNCH_ITEM = { description: '', trade: 'maintenance', resident_damage: false };
