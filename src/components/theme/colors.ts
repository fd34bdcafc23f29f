const COMMON_COLORS = {
  scrim: '#060D10',
  patternFill: '#14A9B8',
};

/** Copper (`geometryAccent`) marks what the user builds; teal (`resultAccent`), what is calculated. */
const LIGHT_COLORS = {
  ...COMMON_COLORS,
  text: '#0B1C21',
  textSecondary: '#44575D',
  geometryAccent: '#A44800',
  geometryTint: '#FCEEE4',
  resultAccent: '#006676',
  resultTint: '#D2E6E8',
  success: '#14653A',
  successTint: '#DFF2E6',
  warning: '#755000',
  warningTint: '#FCEFC7',
  danger: '#B3163A',
  dangerTint: '#FCE8EA',
  outline: '#6F8287',
  action: '#0B1C21',
  actionForeground: '#FFFFFF',
  background: '#E9EFEF',
  surface: '#FFFFFF',
  controlBackground: '#EFF3F3',
  track: '#D8E2E2',
  surfaceElevated: '#FFFFFF',
  divider: '#DDE5E5',
  grid: '#BFCDCF',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  ...COMMON_COLORS,
  text: '#EDF4F4',
  textSecondary: '#A0B3B8',
  geometryAccent: '#FFA566',
  geometryTint: '#2E241D',
  resultAccent: '#5AD4DE',
  resultTint: '#0E282E',
  success: '#74DA9A',
  successTint: '#143123',
  warning: '#F0C85E',
  warningTint: '#33290E',
  danger: '#FF9299',
  dangerTint: '#3A1A1F',
  outline: '#6C8188',
  action: '#E3EDED',
  actionForeground: '#0B1C21',
  background: '#060D10',
  surface: '#121D22',
  controlBackground: '#1C2A30',
  track: '#152228',
  surfaceElevated: '#30434B',
  divider: '#25353C',
  grid: '#31464E',
};

export const COLORS_BY_SCHEME = { light: LIGHT_COLORS, dark: DARK_COLORS };

export type ColorScheme = keyof typeof COLORS_BY_SCHEME;

/** From low gain to high, in both schemes. */
export const GAIN_RAMP = ['#12304F', '#0F6580', '#17A2AC', '#7FDDC3', '#F4F7C5'];
