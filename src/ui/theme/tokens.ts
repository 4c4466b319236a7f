export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { icon: 12, field: 14, button: 18, card: 20, tile: 24, pill: 999 } as const;

export const MIN_TARGET_SIZE = 48;

export const fontFamily = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export interface TypeStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  letterSpacing: number;
  /** Text that starts large grows less with the system font scale, as on iOS and Android. */
  maxScale: number;
}

function createTypeStyle(
  weight: keyof typeof fontFamily,
  fontSize: number,
  lineHeight: number,
  maxScale = 2,
): TypeStyle {
  const letterSpacing = fontSize >= 22 ? -0.025 * fontSize : 0;
  return { fontFamily: fontFamily[weight], fontSize, lineHeight, letterSpacing, maxScale };
}

export const typography = {
  display: createTypeStyle('bold', 56, 62, 1.2),
  readout: createTypeStyle('bold', 34, 40, 1.4),
  title: createTypeStyle('bold', 32, 38, 1.3),
  heading: createTypeStyle('bold', 22, 28, 1.6),
  cardTitle: createTypeStyle('semibold', 18, 24, 1.8),
  button: createTypeStyle('bold', 17, 22, 1.8),
  row: createTypeStyle('semibold', 16, 22),
  tileTitle: createTypeStyle('semibold', 15, 20),
  body: createTypeStyle('regular', 16, 22),
  label: createTypeStyle('semibold', 14, 19),
  secondary: createTypeStyle('regular', 14, 19),
  detail: createTypeStyle('regular', 13, 18),
  detailStrong: createTypeStyle('semibold', 13, 18),
  caption: createTypeStyle('semibold', 12, 16),
} as const;

export type TextVariant = keyof typeof typography;

const colorsOnLight = {
  /** Fill of progress, chart lines and the selected part of a drawing. */
  lightAccent: '#F5A335',
  onLight: '#1B1405',
  onLightSecondary: '#4A3B22',
  onLightDanger: '#70120B',
  /** The hours outside working hours. */
  night: '#30343D',
  onNight: '#F4F2EE',
  thumb: '#FFFFFF',
  toggleOn: '#2FA36B',
};

export const darkColors = {
  ...colorsOnLight,
  background: '#0E0F12',
  surface: '#1A1C21',
  surfaceRaised: '#272A31',
  surfaceSelected: '#454A56',
  separator: '#2E323A',
  outline: '#7C818C',
  textPrimary: '#F4F2EE',
  textSecondary: '#A0A4AD',
  accent: '#FFC266',
  onAccent: '#1B1405',
  success: '#58D99C',
  warning: '#FFC266',
  danger: '#FF8A80',
  onDanger: '#1B1405',
  daylight: '#9CC0FF',
  /** The part of a lit tile that its level does not fill. Text on it is `onLight`. */
  lightTrack: '#B4ADA0',
  scrim: 'rgba(0, 0, 0, 0.66)',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

/** A dark sheet is one step lighter than the screen, because a shadow is invisible on black. */
export const elevatedDarkColors: Colors = {
  ...darkColors,
  background: '#1A1C21',
  surface: '#272A31',
  surfaceRaised: '#353942',
  surfaceSelected: '#555B68',
  separator: '#3A3F49',
};

export const lightColors: Colors = {
  ...colorsOnLight,
  background: '#F4F2EE',
  surface: '#FFFFFF',
  surfaceRaised: '#E9E6E0',
  surfaceSelected: '#FFFFFF',
  separator: '#E3E0D9',
  outline: '#85888F',
  textPrimary: '#17181C',
  textSecondary: '#5F636D',
  accent: '#17181C',
  onAccent: '#FFFFFF',
  success: '#0B7347',
  warning: '#8A5300',
  danger: '#B8261C',
  onDanger: '#FFFFFF',
  daylight: '#7FA9F5',
  lightTrack: '#E6DFD2',
  scrim: 'rgba(23, 24, 28, 0.42)',
};

export type Tone = 'neutral' | 'success' | 'warning' | 'danger';

export function getToneColorName(tone: Tone): ColorName {
  return tone === 'neutral' ? 'textSecondary' : tone;
}

export const THUMB_SHADOW = '0 1px 4px rgba(0, 0, 0, 0.28)';
export const FLOATING_SHADOW = '0 8px 28px rgba(0, 0, 0, 0.24)';
