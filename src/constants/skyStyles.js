/**
 * Each kind of sky: the hero card's colour, on which white and `SKY_LABEL_COLOR` text have a contrast of 4.5
 * or more, and its icons, with their colour on a white card.
 */
export const SKY_STYLES = {
  clear: { dayColor: '#075985', iconColor: '#D97706', dayIcon: 'sunny', nightIcon: 'moon' },
  partlyCloudy: {
    dayColor: '#1F5680',
    iconColor: '#D97706',
    dayIcon: 'partly-sunny',
    nightIcon: 'cloudy-night',
  },
  cloudy: { dayColor: '#3F4F64', iconColor: '#64748B', dayIcon: 'cloudy', nightIcon: 'cloudy' },
  fog: { dayColor: '#4B5260', iconColor: '#64748B', dayIcon: 'reorder-four', nightIcon: 'reorder-four' },
  rain: { dayColor: '#1B4A5E', iconColor: '#1D4ED8', dayIcon: 'rainy', nightIcon: 'rainy' },
  snow: { dayColor: '#1E3A5F', iconColor: '#0284C7', dayIcon: 'snow', nightIcon: 'snow' },
  thunder: { dayColor: '#3B3470', iconColor: '#6D28D9', dayIcon: 'thunderstorm', nightIcon: 'thunderstorm' },
  unknown: { dayColor: '#3F4F64', iconColor: '#64748B', dayIcon: 'thermometer', nightIcon: 'thermometer' },
};

export const NIGHT_SKY_COLOR = '#16213E';
export const NIGHT_ICON_COLOR = '#334A7D';
export const SKY_LABEL_COLOR = '#DBEAFE';
