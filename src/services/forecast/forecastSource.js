export function createForecastSource() {
  return {};
}
