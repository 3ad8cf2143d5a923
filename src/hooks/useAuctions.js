export function useAuctions() {
  return [];
}
