export type ThemeName = 'amber' | 'white';
export type TextSize = 'normal' | 'large';

export const SPACING = {
  xxs: 2,
  xs: 4,
  s: 8,
  m: 12,
  l: 16,
  xl: 24,
  xxl: 40,
} as const;
export const RADII = { s: 6, m: 8, l: 12, pill: 999 } as const;
export const ICON_SIZES = { s: 16, m: 20, l: 24, xl: 44 } as const;
export const DURATIONS_MS = {
  press: 120,
  transition: 220,
  shimmer: 900,
} as const;

export const LAYOUT = {
  touchTargetSize: 44,
  controlHeight: 52,
  rowHeight: 65,
  /** Bottom padding that lets the last row scroll above a toast. */
  toastClearance: 88,
  contentMaxWidth: 640,
  dialogMaxWidth: 420,
  wideBreakpoint: 760,
  boardMinWidth: 380,
} as const;

export const FONT_FAMILIES = {
  regular: 'AtkinsonHyperlegibleNext_500Medium',
  bold: 'AtkinsonHyperlegibleNext_700Bold',
  dotMatrix: 'Doto_900Black',
} as const;

const TEXT_SCALES = { normal: 1, large: 1.2 } as const satisfies Record<
  TextSize,
  number
>;

const SHARED_COLORS = {
  background: '#000000',
  /** Text on a `text` fill, such as a primary button. */
  inverseText: '#000000',
  staleText: '#A0A0A0',
  errorText: '#FF9494',
  delayedFill: '#FFB000',
  delayedText: '#000000',
  cancelledFill: '#B00020',
  cancelledText: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.8)',
} as const;

const PALETTES = {
  amber: {
    ...SHARED_COLORS,
    text: '#FFB000',
    secondaryText: '#D9A441',
    surface: '#14110A',
    divider: '#3D3014',
    /** Inactive graphics, such as page dots. Never text. */
    inactive: '#8A6A1F',
  },
  white: {
    ...SHARED_COLORS,
    text: '#FFFFFF',
    secondaryText: '#C4C4C4',
    surface: '#141414',
    divider: '#383838',
    inactive: '#777777',
  },
} as const;

export type ColorName = keyof (typeof PALETTES)[ThemeName];
export type TextColorName = Extract<ColorName, 'text' | `${string}Text`>;

export type TextVariant =
  | 'wordmark'
  | 'display'
  | 'clock'
  | 'figure'
  | 'title'
  | 'rowTitle'
  | 'headline'
  | 'bodyBold'
  | 'body'
  | 'detail'
  | 'detailBold'
  | 'caption'
  | 'captionBold';

export interface TypeStyle {
  readonly fontFamily: string;
  readonly fontSize: number;
  readonly lineHeight: number;
}

export interface Theme {
  readonly name: ThemeName;
  readonly colors: Readonly<Record<ColorName, string>>;
  readonly typography: Readonly<Record<TextVariant, TypeStyle>>;
  /** The factor of the text size setting, without the system's font scale. */
  readonly textScale: number;
}

export function createTheme(name: ThemeName, textSize: TextSize): Theme {
  const textScale = TEXT_SCALES[textSize];
  const createTypeStyle = (fontFamily: string, size: number): TypeStyle => ({
    fontFamily,
    fontSize: Math.round(size * textScale),
    lineHeight: Math.round(size * textScale * 1.3),
  });
  const { regular, bold, dotMatrix } = FONT_FAMILIES;
  return {
    name,
    colors: PALETTES[name],
    textScale,
    typography: {
      wordmark: { fontFamily: dotMatrix, fontSize: 48, lineHeight: 64 },
      display: createTypeStyle(dotMatrix, 29),
      clock: createTypeStyle(dotMatrix, 27),
      figure: createTypeStyle(bold, 25),
      title: createTypeStyle(bold, 20),
      rowTitle: createTypeStyle(bold, 19),
      headline: createTypeStyle(bold, 18),
      bodyBold: createTypeStyle(bold, 17),
      body: createTypeStyle(regular, 17),
      detail: createTypeStyle(regular, 15),
      detailBold: createTypeStyle(bold, 15),
      caption: createTypeStyle(regular, 13),
      captionBold: createTypeStyle(bold, 13),
    },
  };
}
