export function useMarketSignals() {
  return {};
}
