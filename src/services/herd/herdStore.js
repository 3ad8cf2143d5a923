export function createHerdStore() {
  return {};
}
