export const SAMPLE_SETTINGS = {
  ranchName: 'Sample Ranch',
  ranchLat: 45.7812,
  ranchLon: -110.4863,
  county: '30067',
};

export const SAMPLE_CURRENT_LOCATION = { lat: 45.7833, lon: -108.5007 };

export const SAMPLE_CONFIG = {
  appVersion: '1.0.0',
  contactEmail: 'contact@rimrock.example',
  forecastUrl: 'https://forecast.example/issues.json',
};
