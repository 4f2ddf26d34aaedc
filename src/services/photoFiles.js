export function createPhotoFiles() {
  return {};
}
