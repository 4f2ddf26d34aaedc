export const WALK_KINDS = ['pre_move_out', 'move_out', 'final'];

export const CONDITIONS = ['good', 'needs_work', 'replace'];
export const CONDITION_TONES = { good: 'green', needs_work: 'amber', replace: 'red' };

export const MAX_ROOM_COUNT = 30;
export const MAX_ITEM_PHOTO_COUNT = 20;
export const MAX_ITEM_NOTE_LENGTH = 800;

/** The items of each room type. The types are in walking order. */
export const CHECKLIST = {
  exterior: ['entry_door', 'locks_keys', 'entry_light', 'patio', 'mailbox'],
  kitchen: [
    'refrigerator',
    'sink',
    'range',
    'dishwasher',
    'disposal',
    'microwave',
    'cabinets',
    'gfci_outlets',
    'walls',
    'floor',
    'cleanliness',
  ],
  bath: [
    'toilet',
    'tub',
    'caulk',
    'bath_sink',
    'vanity',
    'exhaust_fan',
    'gfci_outlets',
    'walls',
    'floor',
    'cleanliness',
  ],
  bedroom: ['smoke_alarm', 'walls', 'carpet', 'windows', 'doors_closets', 'lights_outlets'],
  living: [
    'smoke_alarm',
    'co_alarm',
    'hvac_filter',
    'thermostat',
    'water_heater',
    'walls',
    'carpet',
    'windows',
    'lights_outlets',
    'pests',
  ],
  dining: ['walls', 'carpet', 'windows', 'lights_outlets'],
  hallway: ['smoke_alarm', 'walls', 'carpet', 'doors_closets', 'lights_outlets'],
  laundry: ['washer_dryer', 'dryer_vent', 'walls', 'floor'],
  garage: ['garage_door', 'lights_outlets', 'cleanliness'],
};

export const ROOM_ICONS = {
  exterior: 'home',
  kitchen: 'restaurant',
  bath: 'water',
  bedroom: 'bed',
  living: 'tv',
  dining: 'wine',
  hallway: 'footsteps',
  laundry: 'shirt',
  garage: 'car',
};

const TRADES_BY_ITEM = { walls: 'paint', carpet: 'carpet', cleanliness: 'cleaning', pests: 'other' };

export function suggestTrade(item) {
  return TRADES_BY_ITEM[item] ?? 'maintenance';
}

export function isDefect({ condition }) {
  return condition === 'needs_work' || condition === 'replace';
}
