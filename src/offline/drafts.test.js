import { createTestDatabase } from '../test/services/database';
import { createDatabase } from './database';
import { createDrafts } from './drafts';
import { createMutationTable } from './mutationTable';

const MUTATION = { id: 'walk-1', userId: 'user-1', membershipId: 'membership-1' };

async function storeDraft() {
  const database = createDatabase(createTestDatabase());
  const drafts = createDrafts(database);
  await drafts.writeDraft({ userId: 'user-1', membershipId: 'membership-1' }, 'walk/a', { name: 'a' });
  return { drafts, table: createMutationTable(database) };
}

it("lists only the membership's drafts whose key starts with the prefix", async () => {
  const { drafts } = await storeDraft();
  await drafts.writeDraft({ userId: 'user-1', membershipId: 'membership-1' }, 'note/walk/b', { name: 'b' });
  await drafts.writeDraft({ userId: 'user-1', membershipId: 'membership-2' }, 'walk/c', { name: 'c' });

  expect(await drafts.listDrafts('membership-1', 'walk/')).toEqual([{ name: 'a' }]);
});

it('deletes a draft when its mutations are stored', async () => {
  const { drafts, table } = await storeDraft();

  await table.insertMutations([MUTATION], 'walk/a');

  expect(await drafts.readDraft('membership-1', 'walk/a')).toBeNull();
});

it('keeps a draft and stores none of its mutations when one cannot be stored', async () => {
  const { drafts, table } = await storeDraft();

  await expect(table.insertMutations([MUTATION, MUTATION], 'walk/a')).rejects.toThrow('UNIQUE');

  expect(await drafts.readDraft('membership-1', 'walk/a')).toEqual({ name: 'a' });
  expect(await table.listMutations('user-1')).toEqual([]);
});
