import { TRADE_ICONS } from '../../config/tasks';
import { getItemLabel, getRoomLabel } from '../../utils/walkRooms';

const DESCRIBERS = {
  updateTaskStatus: (t, { trade, status, reason }) => ({
    icon: TRADE_ICONS[trade],
    title: t(`sync.types.status.${status}`, { trade: t(`trades.${trade}`) }),
    text: reason,
  }),
  reportProblem: (t, { category, reason }) => ({
    icon: 'warning',
    title: t('sync.types.problem', { category: t(`blockerCategories.${category}`) }),
    text: reason,
  }),
  addNote: (t, { body }) => ({ icon: 'chatbubble', title: t('note.label'), text: body }),
  uploadPhoto: (t, { ownerType }, count) => ({ icon: 'camera', title: t(`sync.types.photos.${ownerType}`, { count }) }),
  addPunchItem: (t, { description }) => ({ icon: 'add-circle', title: t('sync.types.punchAdded'), text: description }),
  updatePunchItem: (t, { description, changes }) => ({
    icon: 'checkbox',
    title: t(getPunchUpdateKey(changes)),
    text: changes.description ?? description,
  }),
  failInspection: (t) => ({ icon: 'arrow-undo', title: t('work.flags.inspectionFailed') }),
  saveWalk: (t, { kind, items }) => ({
    icon: 'walk',
    title: t(`walk.titles.${kind}`),
    text: items
      .filter(({ condition, note }) => condition !== 'good' || note)
      .map((item) => describeWalkItem(t, item))
      .join('\n'),
  }),
};

/** Returns the `icon`, the `title` and the user's own `text` of one mutation, or of several photos of one owner. */
export function describeMutations(t, mutations) {
  const [{ type, payload }] = mutations;
  return DESCRIBERS[type](t, payload, mutations.length);
}

function describeWalkItem(t, { room, item, condition, note }) {
  return [getRoomLabel(t, room), getItemLabel(t, item), t(`walk.conditions.${condition}`), note]
    .filter(Boolean)
    .join(' · ');
}

function getPunchUpdateKey({ done }) {
  if (done === undefined) {
    return 'sync.types.punchEdited';
  }
  return done ? 'sync.types.punchDone' : 'sync.types.punchReopened';
}
