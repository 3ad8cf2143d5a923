export function createSignalSource() {
  return {};
}
