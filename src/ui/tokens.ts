// Design tokens: the only file with colour, spacing, radius and font values. LOOK.md explains them.

/** What a colour means. `emergency` is reserved for emergencies and destructive actions. */
export type Tone = 'primary' | 'hotline' | 'emergency' | 'warning' | 'success' | 'neutral';

interface ToneColors {
  /** Text and icons on the page, on a surface or on `tint`. */
  text: string;
  tint: string;
  border: string;
  /** Solid background under `Palette.onFill` text. */
  fill: string;
}

export interface Palette extends Record<Tone, ToneColors> {
  page: string;
  pageCircle: string;
  surface: string;
  border: string;
  controlBorder: string;
  track: string;
  text: string;
  secondaryText: string;
  onFill: string;
  onFillRing: string;
  scrim: string;
  shadow: string;
  /** Pictograms keep their daylight colours, so their panel is light in both palettes. */
  illustrationPanel: string;
  chart: {
    grid: string;
    profileLine: string;
    profileArea: string;
    ceilingLine: string;
    ceilingArea: string;
    nitrogen: string;
    helium: string;
    leading: string;
  };
}

export const lightPalette: Palette = {
  page: '#F4F8FF',
  pageCircle: '#E6EDFD',
  surface: '#FFFFFF',
  border: '#E2E8F0',
  controlBorder: '#C3CEDD',
  track: '#DFE6F0',
  text: '#0F172A',
  secondaryText: '#475569',
  onFill: '#FFFFFF',
  onFillRing: 'rgba(255, 255, 255, 0.28)',
  scrim: 'rgba(15, 23, 42, 0.45)',
  shadow: 'rgba(15, 23, 42, 0.06)',
  illustrationPanel: '#EFF6FF',
  primary: { text: '#1D4ED8', tint: '#EFF6FF', border: '#BFDBFE', fill: '#1D4ED8' },
  hotline: { text: '#1E3A8A', tint: '#DBEAFE', border: '#BFDBFE', fill: '#1E3A8A' },
  emergency: { text: '#C81E1E', tint: '#FEF2F2', border: '#FECACA', fill: '#C81E1E' },
  warning: { text: '#92400E', tint: '#FFFBEB', border: '#FDE68A', fill: '#92400E' },
  success: { text: '#166534', tint: '#F0FDF4', border: '#BBF7D0', fill: '#166534' },
  neutral: { text: '#334155', tint: '#F1F5F9', border: '#E2E8F0', fill: '#334155' },
  chart: {
    grid: '#C3CEDD',
    profileLine: '#1D4ED8',
    profileArea: '#E3EAFB',
    ceilingLine: '#B45309',
    ceilingArea: '#F3D9B8',
    nitrogen: '#7CA3F5',
    helium: '#0D9488',
    leading: '#1E3A8A',
  },
};

export const darkPalette: Palette = {
  page: '#0A1222',
  pageCircle: '#0F1B35',
  surface: '#152036',
  border: '#26344F',
  controlBorder: '#3D4E6E',
  track: '#26344F',
  text: '#F1F5F9',
  secondaryText: '#AEBBD0',
  onFill: '#FFFFFF',
  onFillRing: 'rgba(255, 255, 255, 0.28)',
  scrim: 'rgba(2, 6, 16, 0.7)',
  shadow: 'rgba(0, 0, 0, 0.3)',
  illustrationPanel: '#D9E4F5',
  primary: { text: '#93B8FF', tint: '#1A2C52', border: '#2F4B85', fill: '#2559DE' },
  hotline: { text: '#C3D7FF', tint: '#1E3464', border: '#2F4B85', fill: '#26449B' },
  emergency: { text: '#FF9B9B', tint: '#3A1A23', border: '#702A33', fill: '#C81E1E' },
  warning: { text: '#FCD27A', tint: '#32280F', border: '#655018', fill: '#92400E' },
  success: { text: '#86E3A8', tint: '#11301F', border: '#1F5C39', fill: '#166534' },
  neutral: { text: '#CBD5E1', tint: '#1F2C45', border: '#26344F', fill: '#44546D' },
  chart: {
    grid: '#3D4E6E',
    profileLine: '#93B8FF',
    profileArea: '#1C2F58',
    ceilingLine: '#F5B95A',
    ceilingArea: '#57431F',
    nitrogen: '#4A78D6',
    helium: '#2DD4BF',
    leading: '#C3D7FF',
  },
};

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { small: 8, icon: 14, button: 20, card: 22, hero: 28, pill: 999 } as const;

export const touchTarget = { minimum: 48, emergency: 56 } as const;

/** A second press within this time is the other half of a double tap. */
export const DOUBLE_TAP_WINDOW_MS = 500;

export const iconSize = { small: 16, medium: 20, large: 24, hero: 32 } as const;

export const opacity = { pressed: 0.7, disabled: 0.45 } as const;

/** Each name is also the font's PostScript name, by which iOS finds an embedded font. */
export const fontFamily = {
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
} as const;

export const typography = {
  counter: { fontFamily: fontFamily.extraBold, fontSize: 96, lineHeight: 104, letterSpacing: -3 },
  display: { fontFamily: fontFamily.extraBold, fontSize: 42, lineHeight: 48, letterSpacing: -1 },
  title: { fontFamily: fontFamily.extraBold, fontSize: 26, lineHeight: 32, letterSpacing: -0.6 },
  instruction: {
    fontFamily: fontFamily.extraBold,
    fontSize: 24,
    lineHeight: 30,
    letterSpacing: -0.4,
  },
  heading: { fontFamily: fontFamily.extraBold, fontSize: 20, lineHeight: 25, letterSpacing: -0.3 },
  readAloud: { fontFamily: fontFamily.medium, fontSize: 20, lineHeight: 30 },
  bodyLarge: { fontFamily: fontFamily.medium, fontSize: 18, lineHeight: 25 },
  button: { fontFamily: fontFamily.bold, fontSize: 17, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamily.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamily.medium, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: fontFamily.bold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fontFamily.medium, fontSize: 14, lineHeight: 19 },
  small: { fontFamily: fontFamily.semiBold, fontSize: 12, lineHeight: 16 },
  tabLabel: { fontFamily: fontFamily.semiBold, fontSize: 12, lineHeight: 16, letterSpacing: -0.5 },
  eyebrow: {
    fontFamily: fontFamily.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof typography;
