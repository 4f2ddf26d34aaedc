import { screen, within } from '@testing-library/react-native';

import { createMember } from '../../test/factories';
import { renderScreen } from '../../test/render';
import { createList } from '../../test/testServer';
import AssigneeSheet from './AssigneeSheet';

/** Returns the offered names, where the member with the overrides at index 0 is "Member 0". */
async function listOfferedNames(memberOverrides) {
  const members = memberOverrides.map((overrides, index) =>
    createMember({ user_id: `member-${index}`, name: `Member ${index}`, ...overrides }),
  );
  await renderScreen(() => <AssigneeSheet trade="carpet" propertyId="property-1" isClearable={false} />, {
    responses: { 'GET /members': createList(members) },
  });
  const options = await screen.findAllByRole('radio');
  return options.map((option) => within(option).getByText(/^Member/).props.children);
}

it('omits a vendor of another trade', async () => {
  const names = await listOfferedNames([
    { role: 'vendor', trades: ['paint'] },
    { role: 'vendor', trades: ['carpet'] },
  ]);

  expect(names).toEqual(['Member 1']);
});

it('omits a manager of another property', async () => {
  const names = await listOfferedNames([
    { role: 'sm', property_ids: ['property-2'] },
    { role: 'pm', property_ids: [] },
  ]);

  expect(names).toEqual(['Member 1']);
});

it("lists the property's own technician first", async () => {
  const names = await listOfferedNames([{ property_ids: ['property-2'] }, { property_ids: ['property-1'] }]);

  expect(names).toEqual(['Member 1', 'Member 0']);
});
