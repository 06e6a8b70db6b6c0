export const AMBER = '#FFB000';
export const BLACK = '#000000';

const DOT_RADIUS = 0.42;

/** Rows of equal length, in which `#` is a lit dot. */
export type DotPattern = readonly string[];

export interface DotMatrixImage {
  readonly pattern: DotPattern;
  readonly width: number;
  readonly height: number;
  /** The distance in pixels between dot centres. */
  readonly pitch: number;
  readonly litColor?: string;
  /** Without it, unlit dots are not drawn. */
  readonly unlitColor?: string;
  /** Without it, the background is transparent. */
  readonly backgroundColor?: string;
  readonly cornerRadius?: number;
}

/** Returns an SVG document with `pattern` at its centre. */
export function renderDotMatrix({
  pattern,
  width,
  height,
  pitch,
  litColor = AMBER,
  unlitColor = 'none',
  backgroundColor = 'none',
  cornerRadius = 0,
}: DotMatrixImage): string {
  const circles = pattern.flatMap((row, rowIndex) =>
    [...row].map((dot, columnIndex) => {
      const x = width / 2 + (columnIndex - (row.length - 1) / 2) * pitch;
      const y = height / 2 + (rowIndex - (pattern.length - 1) / 2) * pitch;
      const fill = dot === '#' ? litColor : unlitColor;
      return `<circle cx="${x}" cy="${y}" r="${DOT_RADIUS * pitch}" fill="${fill}"/>`;
    })
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" rx="${cornerRadius}" fill="${backgroundColor}"/>
    ${circles.join('')}
  </svg>`;
}
