/**
 * Usage: npx tsx dev/artwork/draw-images.ts
 *
 * Redraws the committed files in assets/images.
 */
import { chromium } from '@playwright/test';

import { getChromiumLaunchOptions } from '../chromium';
import { BLACK, type DotMatrixImage, renderDotMatrix } from './dot-matrix';

const UNLIT_AMBER = '#2A1E04';

const MONOGRAM = [
  '######.',
  '##...##',
  '##...##',
  '######.',
  '##.##..',
  '##..##.',
  '##...##',
];

const WORDMARK = [
  '####...#........#......#..........................',
  '#...#...........#......#..........................',
  '#...#.##...####.####..####..###..#...#..###..#...#',
  '####...#..#...#.#...#..#.......#.#...#.....#.#...#',
  '#.#....#..#...#.#...#..#....####.#.#.#..####.#...#',
  '#..#...#..#...#.#...#..#...#...#.#.#.#.#...#.#...#',
  '#...#.###..####.#...#...##..####..#.#...####..####',
  '..............#..................................#',
  '...........###................................###.',
];

const ICON = { pattern: MONOGRAM, width: 1024, height: 1024 };

/** Keeps every dot inside the central 66 of 108 dp that Android never masks. */
const ADAPTIVE_ICON = { ...ICON, pitch: 60 };

const IMAGES: Record<string, DotMatrixImage> = {
  icon: {
    ...ICON,
    pitch: 100,
    unlitColor: UNLIT_AMBER,
    backgroundColor: BLACK,
  },
  'adaptive-icon': { ...ADAPTIVE_ICON, unlitColor: UNLIT_AMBER },
  'monochrome-icon': { ...ADAPTIVE_ICON, litColor: '#FFFFFF' },
  'splash-icon': { ...ICON, pitch: 104, unlitColor: UNLIT_AMBER },
  favicon: {
    pattern: MONOGRAM,
    width: 192,
    height: 192,
    pitch: 22,
    backgroundColor: BLACK,
    cornerRadius: 36,
  },
  logo: {
    pattern: WORDMARK,
    width: 1120,
    height: 280,
    pitch: 20,
    unlitColor: UNLIT_AMBER,
    backgroundColor: BLACK,
    cornerRadius: 36,
  },
};

const browser = await chromium.launch(getChromiumLaunchOptions());
try {
  const page = await browser.newPage();
  for (const [name, image] of Object.entries(IMAGES)) {
    await page.setViewportSize({ width: image.width, height: image.height });
    await page.setContent(`<body style="margin:0">${renderDotMatrix(image)}`);
    await page.screenshot({
      path: `assets/images/${name}.png`,
      omitBackground: true,
    });
  }
} finally {
  await browser.close();
}
