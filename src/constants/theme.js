export const colors = {
  header: '#012B13',
  hero: '#034D26',
  accent: '#C8D94D',
  accentTint: '#EEF4CF',
  page: '#F8FAFC',
  card: '#FFFFFF',
  divider: '#F1F5F9',
  track: '#E5EAF0',
  border: '#CBD5E1',
  text: '#111827',
  secondaryText: '#5B6472',
  inverseText: '#FFFFFF',
  action: '#15803D',
  actionTint: '#DCFCE7',
  actionOnTint: '#166534',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  warningOutline: '#D97706',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  water: '#1D4ED8',
  waterTint: '#DBEAFE',
  backdrop: 'rgba(17, 24, 39, 0.5)',
  glow: 'rgba(255, 255, 255, 0.09)',
  transparent: 'transparent',
};

/** Foreground and tint pairs, each with a contrast ratio of at least 4.5. */
export const tones = {
  action: { color: colors.actionOnTint, tint: colors.actionTint },
  warning: { color: colors.warning, tint: colors.warningTint },
  danger: { color: colors.danger, tint: colors.dangerTint },
  water: { color: colors.water, tint: colors.waterTint },
  neutral: { color: colors.secondaryText, tint: colors.divider },
};

export const seriesColors = [
  colors.action,
  colors.water,
  '#B45309',
  '#7E22CE',
  '#0E7490',
  '#BE185D',
  colors.secondaryText,
  colors.text,
];

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radii = { hero: 22, card: 18, button: 14, input: 12, pill: 999 };
export const touchTargets = { regular: 48, large: 56 };
export const shadows = {
  card: '0 1px 4px rgba(15, 23, 42, 0.09)',
  floating: '0 4px 12px rgba(15, 23, 42, 0.28)',
};
export const opacities = { pressed: 0.65, disabled: 0.45 };

export const fonts = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
};

export const textVariants = {
  display: { fontFamily: fonts.extraBold, fontSize: 56, lineHeight: 62, letterSpacing: -1.5 },
  figureLarge: { fontFamily: fonts.extraBold, fontSize: 40, lineHeight: 46, letterSpacing: -1 },
  figure: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  figureSmall: { fontFamily: fonts.extraBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  title: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: fonts.semiBold, fontSize: 17 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18, color: colors.secondaryText },
  captionStrong: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
    color: colors.secondaryText,
  },
};

const MAX_FONT_SCALE = 2;
const MAX_SCALED_FONT_SIZE = 36;

/** Body text follows the system font scale up to 200%. Figures stop at 36 pt, so a price stays on one line. */
export function getMaxFontScale(fontSize) {
  return Math.max(1, Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / fontSize));
}
