export function createWeatherSource() {
  return {};
}
