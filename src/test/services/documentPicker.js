export function createTestDocumentPicker() {
  return {};
}
