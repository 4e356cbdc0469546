/** Colours that are the same in both themes. */
const fixedColors = {
  onDark: '#FFFFFF',
  onDarkOverlay: '#FFFFFF29',
  scrim: '#00000080',
  imageScrim: '#00000099',
  statusBarScrim: '#000000',
  alert: '#C5352A',
  logoBackground: '#FFFFFF',
  refundCard: '#0A4D37',
  onRefundCardVariant: '#CDEBDD',
  refundBadge: '#2F6855',
  refundLow: '#8FF0C0',
  refundHigh: '#5BAE8A',
};

export const lightColors = {
  ...fixedColors,
  primary: '#0B7A53',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E0F3E9',
  onPrimaryContainer: '#075C3E',
  background: '#F4F6F5',
  surface: '#FFFFFF',
  surfaceVariant: '#E9EDEB',
  surfaceSelected: '#FFFFFF',
  onSurface: '#14201B',
  onSurfaceVariant: '#59665F',
  outline: '#E1E6E3',
  controlTrack: '#87938D',
  error: '#B92F25',
  errorContainer: '#FDE9E6',
  warning: '#8A5200',
  warningContainer: '#FFF1D6',
  info: '#1F5FA8',
  infoContainer: '#E4EFFB',
  favourite: '#B87A00',
  inverseSurface: '#14201B',
  onInverseSurface: '#EEF3F0',
  inversePrimary: '#4FD39A',
  artworkOverlay: '#00000000',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...fixedColors,
  primary: '#4FD39A',
  onPrimary: '#06261A',
  primaryContainer: '#14352A',
  onPrimaryContainer: '#9BEBC6',
  background: '#0D1210',
  surface: '#171E1B',
  surfaceVariant: '#232C28',
  surfaceSelected: '#39463F',
  onSurface: '#EEF3F0',
  onSurfaceVariant: '#9FADA6',
  outline: '#2A342F',
  controlTrack: '#64726B',
  error: '#FF9488',
  errorContainer: '#40211E',
  warning: '#F5C264',
  warningContainer: '#392C12',
  info: '#8CBDF5',
  infoContainer: '#172B42',
  favourite: '#F5C264',
  inverseSurface: '#EEF3F0',
  onInverseSurface: '#14201B',
  inversePrimary: '#075C3E',
  artworkOverlay: '#0D121038',
};

export const brandColors = [
  '#1F4E5F',
  '#7A2E3B',
  '#2F5D3F',
  '#3D3A73',
  '#8A4B1F',
  '#24303F',
] as const;

/** The background and foreground pairs of badges and banners. */
export const tones = {
  neutral: { background: 'surfaceVariant', foreground: 'onSurfaceVariant' },
  primary: { background: 'primary', foreground: 'onPrimary' },
  success: { background: 'primaryContainer', foreground: 'onPrimaryContainer' },
  discount: { background: 'errorContainer', foreground: 'error' },
  error: { background: 'errorContainer', foreground: 'error' },
  warning: { background: 'warningContainer', foreground: 'warning' },
  onDark: { background: 'refundBadge', foreground: 'onDark' },
  info: { background: 'infoContainer', foreground: 'info' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof tones;
