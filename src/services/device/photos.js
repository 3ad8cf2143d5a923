export function createPhotoService() {
  return {};
}
