const LIGHT_COLORS = {
  background: '#f1f5f9',
  surface: '#ffffff',
  field: '#f8fafc',
  border: '#e2e8f0',
  outline: '#8493a8',
  header: '#2563eb',
  /** Text on the header and on solid danger and success. */
  onSolid: '#ffffff',
  primary: '#2563eb',
  onPrimary: '#ffffff',
  primaryTint: '#dbeafe',
  primaryText: '#1e40af',
  title: '#1e3a8a',
  text: '#1e293b',
  muted: '#566477',
  danger: '#dc2626',
  dangerText: '#b91c1c',
  dangerTint: '#fef2f2',
  dangerBorder: '#fca5a5',
  warning: '#fbbf24',
  onWarning: '#451a03',
  warningText: '#92400e',
  warningTint: '#fffbeb',
  warningBorder: '#fcd34d',
  success: '#047857',
  successText: '#065f46',
  successTint: '#d1fae5',
  chartRenewal: '#0d9488',
  chartChange: '#7c3aed',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorName, string>;

const DARK_COLORS: ThemeColors = {
  ...LIGHT_COLORS,
  background: '#0b1220',
  surface: '#162033',
  field: '#0f172a',
  border: '#273449',
  outline: '#64748b',
  header: '#172554',
  primary: '#60a5fa',
  onPrimary: '#0b1220',
  primaryTint: '#1e3a8a',
  primaryText: '#bfdbfe',
  title: '#dbeafe',
  text: '#e2e8f0',
  muted: '#9aa9bd',
  dangerText: '#fca5a5',
  dangerTint: '#341519',
  dangerBorder: '#7f1d1d',
  warningText: '#fcd34d',
  warningTint: '#2b2210',
  warningBorder: '#713f12',
  successText: '#a7f3d0',
  successTint: '#064e3b',
  chartRenewal: '#2dd4bf',
  chartChange: '#a78bfa',
};

export const COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };

export const BACKDROP_COLOR = 'rgba(2, 6, 23, 0.6)';

/** Weight is selected by family, because Android synthesizes bold from `fontWeight`. */
export const FONT_FAMILIES = { regular: 'NotoSansJP_400Regular', strong: 'NotoSansJP_700Bold' };

export const FONT_SIZES = {
  display: { fontSize: 26, lineHeight: 34 },
  heading: { fontSize: 20, lineHeight: 28 },
  subheading: { fontSize: 16, lineHeight: 23 },
  body: { fontSize: 15, lineHeight: 22 },
  secondary: { fontSize: 13, lineHeight: 19 },
  caption: { fontSize: 12, lineHeight: 17 },
  axis: { fontSize: 11, lineHeight: 16 },
};

export const RADII = { card: 14, field: 10, sheet: 22 };

/** Pads the page, and centers it as a column on a tablet. */
export const PAGE_COLUMN_STYLE = {
  width: '100%',
  maxWidth: 672,
  alignSelf: 'center',
  paddingHorizontal: 16,
} as const;

/** The largest text size that the layouts hold. iOS offers sizes up to about 350%. */
export const MAX_FONT_SCALE = 2;

/** Caps text scaling in bars that do not scroll, so that large text leaves room for the content. */
export const BAR_MAX_FONT_SCALE = 1.25;
