export function createDocumentPicker() {
  return {};
}
