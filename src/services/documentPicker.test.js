import { getDocumentAsync } from 'expo-document-picker';

import { createDocumentPicker } from './documentPicker';

const mockDeleteFile = jest.fn();
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///cache/' } },
  File: function File(uri) {
    return { exists: true, delete: () => mockDeleteFile(uri) };
  },
}));

beforeEach(() => mockDeleteFile.mockClear());

it('returns the picked file as an upload part', async () => {
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'Jardín.csv', size: 42, uri: 'file:///cache/1.csv' }],
  });

  expect(await createDocumentPicker().pickDocument()).toEqual({
    name: 'Jardín.csv',
    size: 42,
    uploadPart: { uri: 'file:///cache/1.csv', name: 'report', type: 'application/octet-stream' },
  });
});

it('returns null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await createDocumentPicker().pickDocument()).toBeNull();
});

it("deletes the picker's copy", async () => {
  await createDocumentPicker().releaseDocument({ uploadPart: { uri: 'file:///cache/1.csv' } });

  expect(mockDeleteFile).toHaveBeenCalledWith('file:///cache/1.csv');
});

it('keeps a file outside the cache', async () => {
  await createDocumentPicker().releaseDocument({ uploadPart: { uri: 'content://downloads/1' } });

  expect(mockDeleteFile).not.toHaveBeenCalled();
});
