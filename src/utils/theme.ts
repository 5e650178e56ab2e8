const BAND_COLORS = {
  metabolicAcidosis: '#E0564A',
  respiratoryAcidosis: '#E8963A',
  metabolicAlkalosis: '#4F6BDB',
  respiratoryAlkalosis: '#35A3C9',
};

export const BAND_OPACITY = { acute: 0.2, metabolic: 0.28, chronic: 0.36 };

export const LIGHT_PALETTE = {
  background: '#F3F5F7',
  surface: '#FFFFFF',
  surfaceVariant: '#E8ECF0',
  /** The selected segment of a control whose track is `surfaceVariant`. */
  surfaceRaised: '#FFFFFF',
  border: '#DCE2E8',
  scrim: 'rgba(12, 20, 25, 0.5)',
  text: '#12202B',
  textSecondary: '#566573',
  primary: '#0B6B75',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DFF1F2',
  acidosis: '#B8352B',
  acidosisContainer: '#FBE9E6',
  alkalosis: '#3350B8',
  alkalosisContainer: '#E7EBFA',
  normal: '#1B7346',
  normalContainer: '#E1F3E8',
  warning: '#8F5200',
  warningContainer: '#FDF0D9',
  error: '#B8352B',
  errorContainer: '#FBE9E6',
  bands: BAND_COLORS,
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = Exclude<keyof Palette, 'bands'>;

export const DARK_PALETTE: Palette = {
  background: '#0C1419',
  surface: '#16212A',
  surfaceVariant: '#202E39',
  surfaceRaised: '#364856',
  border: '#2B3B47',
  scrim: 'rgba(0, 0, 0, 0.65)',
  text: '#E9EFF3',
  textSecondary: '#9BABB8',
  primary: '#55C7D1',
  onPrimary: '#06262A',
  primaryContainer: '#12363B',
  acidosis: '#FF9387',
  acidosisContainer: '#3B201E',
  alkalosis: '#9FB2FF',
  alkalosisContainer: '#1F2747',
  normal: '#68D39A',
  normalContainer: '#153125',
  warning: '#F2BB62',
  warningContainer: '#382A12',
  error: '#FF9387',
  errorContainer: '#3B201E',
  bands: BAND_COLORS,
};

/** PostScript names. Never set `fontWeight`: Android then falls back to the system font. */
export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { card: 16, control: 12, chip: 12 };
export const MIN_TOUCH_SIZE = 44;

/** From this window width, content is centred and Result and Patient detail use two columns. */
export const WIDE_BREAKPOINT = 768;
export const MAX_CONTENT_WIDTH = { oneColumn: 600, twoColumns: 1080 };
