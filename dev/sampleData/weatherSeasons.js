// A week of weather for each season, from today. Each half day (6 AM and 6 PM) is
// `[high or low °F, wind mph, precipitation chance %, precipitation inches]`.
const WINTER = {
  windDirectionDeg: 315,
  humidityPct: 78,
  // prettier-ignore
  halfDays: [
    [21, 17, 80, 0.16], [6, 15, 70, 0.14], [14, 12, 55, 0.07], [-8, 7, 10, 0],
    [12, 6, 10, 0], [-3, 8, 5, 0], [27, 14, 5, 0], [15, 16, 5, 0],
    [33, 12, 30, 0.04], [17, 9, 30, 0.02], [30, 8, 10, 0], [14, 9, 0, 0],
    [36, 15, 0, 0], [22, 17, 0, 0], [38, 14, 5, 0], [20, 11, 5, 0],
  ],
  alert: {
    event: 'Winter Storm Warning',
    severity: 'Severe',
    description:
      '* WHAT...Heavy snow and blowing snow. Total accumulations between 4\nand 8 inches. Winds gusting as high as 35 mph.\n\n' +
      '* WHERE...Livingston Area and the Crazy Mountains.\n\n' +
      '* IMPACTS...Travel could be very difficult. The wet snow and wind will\nbe dangerous to young livestock.',
    instruction:
      'If you must travel, keep an extra flashlight, food, and water in your\nvehicle in case of an emergency.',
  },
};

const SUMMER = {
  windDirectionDeg: 225,
  humidityPct: 30,
  // prettier-ignore
  halfDays: [
    [101, 8, 0, 0], [68, 5, 5, 0], [99, 10, 20, 0], [64, 7, 40, 0.08],
    [88, 13, 50, 0.21], [57, 6, 20, 0], [84, 7, 5, 0], [55, 4, 0, 0],
    [89, 6, 0, 0], [58, 5, 0, 0], [92, 9, 10, 0], [60, 6, 10, 0],
    [90, 11, 20, 0], [59, 6, 10, 0], [87, 8, 5, 0], [56, 5, 5, 0],
  ],
  alert: {
    event: 'Heat Advisory',
    severity: 'Moderate',
    description:
      '* WHAT...Temperatures up to 103 expected.\n\n' +
      '* WHERE...Livingston Area and the Crazy Mountains.\n\n' +
      '* IMPACTS...Hot temperatures may cause heat illnesses in people and\nlivestock.',
    instruction: 'Drink plenty of fluids and stay out of the sun.',
  },
};

const SPRING_AND_FALL = {
  windDirectionDeg: 270,
  humidityPct: 52,
  // prettier-ignore
  halfDays: [
    [58, 11, 5, 0], [42, 7, 10, 0], [55, 9, 45, 0.06], [38, 12, 70, 0.22],
    [44, 15, 60, 0.12], [27, 9, 30, 0.03], [46, 7, 10, 0], [26, 5, 0, 0],
    [53, 10, 0, 0], [33, 12, 5, 0], [57, 16, 5, 0], [36, 13, 10, 0],
    [52, 9, 20, 0], [31, 6, 10, 0], [50, 7, 5, 0], [30, 6, 5, 0],
  ],
  alert: null,
};

/** `month` is 1 to 12. */
export function getSampleSeason(month) {
  if (month === 12 || month <= 3) return WINTER;
  return month >= 6 && month <= 8 ? SUMMER : SPRING_AND_FALL;
}
