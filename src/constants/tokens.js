export const palette = {
  brand: '#1E90FF',
  action: '#0B5ED7',
  actionTint: '#E9F4FF',
  headerStart: '#1873CC',
  headerEnd: '#1E40AF',
  headerControl: 'rgba(255, 255, 255, 0.14)',
  background: '#F4F7FB',
  surface: '#FFFFFF',
  tile: '#F6F9FE',
  track: '#E8EDF5',
  fill: '#F1F3F6',
  divider: '#E5E7EB',
  hairline: '#F0F2F5',
  fieldBorder: '#C9D3E0',
  text: '#1F2937',
  textSecondary: '#6B7280',
  textOnFill: '#4B5563',
  textInverse: '#FFFFFF',
  gain: '#047857',
  gainTint: '#DCFCE7',
  loss: '#B91C1C',
  lossTint: '#FEE2E2',
  notice: '#92400E',
  noticeTint: '#FEF3C7',
  chartLine: '#1E40AF',
  chartBar: '#93C5FD',
  highlight: '#FBBF24',
  scrim: 'rgba(15, 23, 42, 0.5)',
};

/** Foreground and background pairs that meet WCAG AA contrast. */
export const tones = {
  neutral: { color: palette.textOnFill, backgroundColor: palette.fill },
  info: { color: palette.action, backgroundColor: palette.actionTint },
  gain: { color: palette.gain, backgroundColor: palette.gainTint },
  loss: { color: palette.loss, backgroundColor: palette.lossTint },
  notice: { color: palette.notice, backgroundColor: palette.noticeTint },
};

/** The tower view's five steps, lowest price first. */
export const towerScale = [
  { color: palette.textInverse, backgroundColor: '#1E40AF' },
  { color: palette.text, backgroundColor: '#93C5FD' },
  { color: palette.text, backgroundColor: '#FEF3C7' },
  { color: palette.text, backgroundColor: '#FBBF24' },
  { color: palette.textInverse, backgroundColor: '#B45309' },
];

export const seriesColors = [
  '#0B5ED7',
  '#D97706',
  '#0F766E',
  '#BE185D',
  '#7C3AED',
  '#65A30D',
  '#0891B2',
  '#92400E',
  '#DC2626',
  '#475569',
];

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
};

export const radii = { sm: 8, md: 12, lg: 16, xl: 20, round: 999 };

export const shadows = {
  card: '0 1px 4px rgba(15, 23, 42, 0.08)',
  raised: '0 6px 16px rgba(30, 144, 255, 0.22)',
  bar: '0 -2px 8px rgba(15, 23, 42, 0.06)',
  dialog: '0 12px 40px rgba(15, 23, 42, 0.25)',
};

/** One family per weight: Android ignores `fontWeight` for bundled fonts. */
export const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
};

const defineTextStyle = (fontFamily, fontSize, lineHeight, extraStyle) => ({
  fontFamily,
  fontSize,
  lineHeight,
  ...extraStyle,
});

const TABULAR = { fontVariant: ['tabular-nums'] };

export const typography = {
  display: defineTextStyle(fontFamilies.extraBold, 30, 36, {
    letterSpacing: -0.6,
  }),
  title: defineTextStyle(fontFamilies.bold, 22, 28, { letterSpacing: -0.3 }),
  heading: defineTextStyle(fontFamilies.bold, 18, 24),
  subheading: defineTextStyle(fontFamilies.bold, 16, 22),
  input: defineTextStyle(fontFamilies.medium, 16),
  body: defineTextStyle(fontFamilies.regular, 14, 20),
  bodyStrong: defineTextStyle(fontFamilies.semiBold, 14, 20),
  number: defineTextStyle(fontFamilies.medium, 14, 20, TABULAR),
  numberStrong: defineTextStyle(fontFamilies.semiBold, 14, 20, TABULAR),
  label: defineTextStyle(fontFamilies.semiBold, 12, 16),
  caption: defineTextStyle(fontFamilies.medium, 12, 16),
};

export const MIN_TOUCH_SIZE = 44;
export const MAX_FONT_SCALE = 1.6;
