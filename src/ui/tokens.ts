export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { sm: 8, md: 12, lg: 20, xl: 28, full: 999 } as const;

export const TOUCH_TARGET = 44;
/** Forms and cards stop growing here, so that lines stay readable in a wide pane. */
export const COLUMN_WIDTH = 720;

export const typography = {
  title: { fontSize: 22, lineHeight: 28, fontWeight: '800' },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  row: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  micro: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} as const;

const dark = {
  page: '#101319',
  panel: '#191d25',
  raised: '#222733',
  line: '#2c3240',
  /** The chosen one of several options, such as a segment. */
  chosen: '#2f3646',
  ink: '#e6e8ee',
  quiet: '#9aa2b2',
  accent: '#7fa6ff',
  onAccent: '#081226',
  good: '#4ade80',
  warn: '#fbbf24',
  bad: '#f98080',
  accentSoft: '#222c44',
  goodSoft: '#193327',
  warnSoft: '#352d17',
  badSoft: '#3a2329',
  wechat: '#3ecf6e',
  qq: '#38c6f4',
  app: '#cf9cff',
  web: '#f5b85b',
  pressed: 'rgba(255, 255, 255, 0.05)',
  glass: 'rgba(34, 39, 51, 0.86)',
  scrim: 'rgba(4, 6, 10, 0.68)',
  shadow: 'rgba(0, 0, 0, 0.4)',
};

export type Colors = typeof dark;
export type ColorName = keyof Colors;

const light: Colors = {
  page: '#f4f5f9',
  panel: '#ffffff',
  raised: '#e8ebf2',
  line: '#d9dde7',
  chosen: '#dde3f0',
  ink: '#151923',
  quiet: '#555e70',
  accent: '#2453c7',
  onAccent: '#ffffff',
  good: '#116b36',
  warn: '#855000',
  bad: '#b4232a',
  accentSoft: '#e2eafd',
  goodSoft: '#dcf3e4',
  warnSoft: '#fcefd0',
  badSoft: '#fde4e4',
  wechat: '#0b7535',
  qq: '#086b94',
  app: '#7a3cc4',
  web: '#955400',
  pressed: 'rgba(21, 25, 35, 0.05)',
  glass: 'rgba(255, 255, 255, 0.88)',
  scrim: 'rgba(21, 25, 35, 0.42)',
  shadow: 'rgba(21, 25, 35, 0.14)',
};

export const palettes = { dark, light };
export type Scheme = keyof typeof palettes;

export const TONES = {
  neutral: { ink: 'quiet', fill: 'raised' },
  accent: { ink: 'accent', fill: 'accentSoft' },
  good: { ink: 'good', fill: 'goodSoft' },
  warn: { ink: 'warn', fill: 'warnSoft' },
  bad: { ink: 'bad', fill: 'badSoft' },
} as const satisfies Record<string, { ink: ColorName; fill: ColorName }>;

export type Tone = keyof typeof TONES;

export const STATUS_TONES = { online: 'good', busy: 'warn', offline: 'neutral' } as const;
