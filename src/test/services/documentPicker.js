export function createTestDocumentPicker() {
  return {
    pickDocument: jest.fn(async () => ({ name: 'rent-roll.csv', size: 8, uploadPart: 'Unit\n204' })),
    releaseDocument: jest.fn(async () => {}),
  };
}
