export function createRangeSource() {
  return {};
}
