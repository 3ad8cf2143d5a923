export function createBrowserPhotos() {
  return {};
}
