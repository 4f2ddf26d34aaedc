export function createBrowserPhotoFiles() {
  return {};
}
