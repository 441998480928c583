const FIXED_COLORS = {
  accent: '#FABB5B',
  onAccent: '#1B1813',
  onAccentOverlay: '#1B181314',
  dialog: '#1B1813',
  dialogBorder: '#37322A',
  onDialog: '#F5F1E8',
  dialogDanger: '#FF9C8A',
  scrim: '#00000099',
  paper: '#FFFFFF',
  ink: '#1B1813',
  inkMuted: '#6B655A',
  paperLine: '#DDD8CC',
  pendingChart: '#FABB5B',
  delayedChart: '#E0503A',
  completedChart: '#2FA36B',
  canceledChart: '#B8B2A6',
};

export const LIGHT_COLORS = {
  ...FIXED_COLORS,
  accentSubtle: '#FDEBC4',
  appBar: '#FABB5B',
  appBarControl: '#FCCF88',
  onAppBar: '#1B1813',
  onAppBarMuted: '#5A4318',
  emphasis: '#1B1813',
  onEmphasis: '#FABB5B',
  background: '#FAF7F2',
  surface: '#FFFFFF',
  surfaceVariant: '#FDF7EC',
  track: '#EDEAE3',
  foreground: '#1B1813',
  foregroundMuted: '#6B655A',
  divider: '#E9E5DD',
  inputBorder: '#C9C4B9',
  actionText: '#8A5800',
  danger: '#B3321D',
  dangerFill: '#FCE9E5',
  pending: '#7A4E00',
  pendingFill: '#FDEBC4',
  delayed: '#B3321D',
  delayedFill: '#FCE9E5',
  completed: '#04704E',
  completedFill: '#E3F4EC',
  canceled: '#5C574D',
  canceledFill: '#EEECE7',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

export const DARK_COLORS: ThemeColors = {
  ...FIXED_COLORS,
  accentSubtle: '#3D3018',
  appBar: '#2B2720',
  appBarControl: '#3C3832',
  onAppBar: '#F5F1E8',
  onAppBarMuted: '#ABA498',
  emphasis: '#FABB5B',
  onEmphasis: '#1B1813',
  background: '#15130F',
  surface: '#221F1A',
  surfaceVariant: '#2B2720',
  track: '#34302A',
  foreground: '#F5F1E8',
  foregroundMuted: '#ABA498',
  divider: '#37322A',
  inputBorder: '#57514A',
  actionText: '#FABB5B',
  danger: '#FF9C8A',
  dangerFill: '#42211B',
  pending: '#FABB5B',
  pendingFill: '#3D3018',
  delayed: '#FF9C8A',
  delayedFill: '#42211B',
  completed: '#6FD7A8',
  completedFill: '#17352A',
  canceled: '#C4BEB2',
  canceledFill: '#34302A',
};

/** One family per weight: Android ignores `fontWeight` for a font that is loaded at run time. */
export const FONT_FAMILIES = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semibold: 'Poppins_600SemiBold',
  bold: 'Poppins_700Bold',
};

export const DOCUMENT_FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
};

export const TEXT_VARIANTS = {
  display: { fontSize: 28, lineHeight: 38, fontFamily: FONT_FAMILIES.bold },
  screenTitle: { fontSize: 24, lineHeight: 34, fontFamily: FONT_FAMILIES.bold },
  title: { fontSize: 20, lineHeight: 30, fontFamily: FONT_FAMILIES.bold },
  heading: { fontSize: 18, lineHeight: 26, fontFamily: FONT_FAMILIES.bold },
  sectionTitle: { fontSize: 16, lineHeight: 24, fontFamily: FONT_FAMILIES.bold },
  label: { fontSize: 15, lineHeight: 22, fontFamily: FONT_FAMILIES.semibold },
  body: { fontSize: 14, lineHeight: 21, fontFamily: FONT_FAMILIES.regular },
  caption: { fontSize: 12.5, lineHeight: 18, fontFamily: FONT_FAMILIES.regular },
  micro: { fontSize: 11.5, lineHeight: 17, fontFamily: FONT_FAMILIES.medium },
};

/** Has no `lineHeight`, which shifts the text of a single-line input on iOS. */
export const INPUT_TEXT_STYLE = { fontSize: 15, fontFamily: FONT_FAMILIES.medium };

export const MAX_FONT_SCALE = 2;
/** For bars and controls whose width cannot grow. */
export const MAX_COMPACT_FONT_SCALE = 1.35;

export const RADII = { input: 14, card: 20, sheet: 24 };

export const SCREEN_MARGIN = 20;

/** The bottom padding that lets a tab's last row scroll clear of the raised center button. */
export const TAB_BAR_CLEARANCE = 64;

export const CARD_SHADOW = { boxShadow: '0 4px 12px rgba(0, 0, 0, 0.06)' };
