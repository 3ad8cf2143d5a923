/** The hero card's colour and the icons of each kind of sky. White and `SKY_LABEL_COLOR` text pass 4.5:1 on all. */
export const SKY_STYLES = {
  clear: { dayColor: '#075985', dayIcon: 'sunny', nightIcon: 'moon' },
  partlyCloudy: { dayColor: '#1F5680', dayIcon: 'partly-sunny', nightIcon: 'cloudy-night' },
  cloudy: { dayColor: '#3F4F64', dayIcon: 'cloudy', nightIcon: 'cloudy' },
  fog: { dayColor: '#4B5260', dayIcon: 'reorder-four', nightIcon: 'reorder-four' },
  rain: { dayColor: '#1B4A5E', dayIcon: 'rainy', nightIcon: 'rainy' },
  snow: { dayColor: '#1E3A5F', dayIcon: 'snow', nightIcon: 'snow' },
  thunder: { dayColor: '#3B3470', dayIcon: 'thunderstorm', nightIcon: 'thunderstorm' },
  unknown: { dayColor: '#3F4F64', dayIcon: 'thermometer', nightIcon: 'thermometer' },
};

export const NIGHT_SKY_COLOR = '#16213E';
export const SKY_LABEL_COLOR = '#DBEAFE';
