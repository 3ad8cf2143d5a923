export function createHerdFiles() {
  return {};
}
