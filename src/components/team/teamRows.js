import { ALL_ROLES } from '../../config/roles';
import { TRADES } from '../../config/tasks';
import { removeAccents } from '../../utils/text';
import { describeTrades } from './accessText';

/**
 * Returns the rows of the team list: pending invites, active members by role, then deactivated members.
 * With the vendor `role` filter, vendors are listed under each of their trades.
 */
export function listTeamRows(t, { members, invites, role, searchText }) {
  const matchesFilters = (person) => {
    const text = [person.name, person.display_name, person.email, describeTrades(t, person.trades)].join(' ');
    return (!role || person.role === role) && normalizeText(text).includes(normalizeText(searchText));
  };
  const matchingMembers = members.filter(matchesFilters);
  const activeMembers = matchingMembers.filter(({ active }) => active);
  const groups =
    role === 'vendor'
      ? TRADES.map((trade) => [t(`trades.${trade}`), activeMembers.filter(({ trades }) => trades.includes(trade))])
      : ALL_ROLES.map((name) => [t(`team.groups.${name}`), activeMembers.filter((member) => member.role === name)]);
  groups.push([t('team.deactivated'), matchingMembers.filter(({ active }) => !active)]);

  return [
    ...listSectionRows(t('team.pendingInvites'), 'invite', invites.filter(matchesFilters)),
    ...groups.flatMap(([title, groupMembers]) => listSectionRows(title, 'member', groupMembers)),
  ];
}

function listSectionRows(title, type, records) {
  const rows = records.map((record) => ({ id: `${title}/${record.user_id ?? record.id}`, type, record }));
  return rows.length > 0 ? [{ id: title, type: 'header', title: `${title} · ${rows.length}` }, ...rows] : [];
}

/** Removes letter case and accents, so that "jose" finds "José". */
function normalizeText(text) {
  return removeAccents(text.trim().toLowerCase());
}
