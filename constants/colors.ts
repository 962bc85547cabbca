const BRAND = {
  header: '#032557',
  onHeader: '#FFFFFF',
  onHeaderMuted: '#C6D2E8',
  onHeaderDanger: '#FFB4AB',
  headerControl: 'rgba(255, 255, 255, 0.18)',
  accent: '#FA7C05',
  onAccent: '#031A3D',
  /** Miniature papers and the invitation stay light in dark mode, like a printed sheet. */
  sheet: '#FBF7EE',
  onSheet: '#1C1A17',
  onSheetMuted: '#5B6472',
  sheetTint: '#EDE5D0',
  sheetLine: '#D6CCB4',
  onAvatar: '#FFFFFF',
  backdrop: '#000000',
};

const LIGHT = {
  ...BRAND,
  primary: '#032557',
  onPrimary: '#FFFFFF',
  background: '#F6F7F9',
  card: '#FFFFFF',
  text: '#11181C',
  muted: '#5B6472',
  border: '#E5E7EB',
  inputBorder: '#8A93A1',
  tint: '#E8EDF6',
  page: '#FBF7EE',
  onPage: '#1C1A17',
  pageCell: '#FFFFFF',
  pageTint: '#F3ECDB',
  pageHighlight: '#FFE2BD',
  pageLine: '#D6CCB4',
  pageRule: '#1C1A17',
  pageEntry: '#1F4FA3',
  success: '#14632F',
  successTint: '#DDF3E2',
  warning: '#8A4300',
  warningTint: '#FFEBD3',
  danger: '#B3261E',
  onDanger: '#FFFFFF',
  dangerTint: '#FCE8E6',
};

export type Colors = typeof LIGHT;
export type ColorName = keyof Colors;
export type ColorScheme = 'light' | 'dark';

const DARK: Colors = {
  ...BRAND,
  primary: '#A9C4F5',
  onPrimary: '#032557',
  background: '#151718',
  card: '#1B1F22',
  text: '#ECEDEE',
  muted: '#9BA1A6',
  border: '#2A2F33',
  inputBorder: '#666E76',
  tint: '#222C3B',
  page: '#1A1815',
  onPage: '#EAE4D6',
  pageCell: '#28251F',
  pageTint: '#353027',
  pageHighlight: '#553616',
  pageLine: '#4D473B',
  pageRule: '#A39B89',
  pageEntry: '#A9C4F5',
  success: '#8FDCA5',
  successTint: '#17321F',
  warning: '#FFC285',
  warningTint: '#3B2812',
  danger: '#FFB4AB',
  onDanger: '#5C0B06',
  dangerTint: '#3D1B18',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT, dark: DARK };

export const AVATAR_COLORS = [
  '#2B5AA8',
  '#A64A28',
  '#23784F',
  '#7A3D8F',
  '#86630F',
  '#1F6F7A',
  '#A8325A',
];

/** The colours that a club or a company can choose for its paper without typing a code. */
export const ACCENT_SWATCHES = [
  { name: 'red', color: '#C8102E' },
  { name: 'claret', color: '#7A263A' },
  { name: 'orange', color: '#F58220' },
  { name: 'yellow', color: '#FFCD00' },
  { name: 'green', color: '#00843D' },
  { name: 'teal', color: '#00747A' },
  { name: 'sky', color: '#6CABDD' },
  { name: 'blue', color: '#0057B8' },
  { name: 'navy', color: '#14285A' },
  { name: 'purple', color: '#5F259F' },
  { name: 'pink', color: '#D6246E' },
  { name: 'black', color: '#1C1C1C' },
] as const;
