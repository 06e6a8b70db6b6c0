import type { CDPSession, Locator, Page } from '@playwright/test';

export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface DragOptions {
  /** How long the finger rests before it moves, for a long press. */
  readonly holdMs?: number;
  readonly stepCount?: number;
}

const SWIPE_START_FRACTION = 0.1;
const PULL_DISTANCE_PIXELS = 280;

async function getBoundingBox(locator: Locator) {
  // A trial tap waits until the element is visible, stable and uncovered.
  await locator.tap({ trial: true });
  return (await locator.boundingBox())!;
}

async function resolvePoint(target: Locator | Point): Promise<Point> {
  if ('x' in target) {
    return target;
  }
  const { x, y, width, height } = await getBoundingBox(target);
  return { x: x + width / 2, y: y + height / 2 };
}

/** Sends touch events through Chromium's input pipeline, as a finger would. */
export class TouchInput {
  private position: Point = { x: 0, y: 0 };

  constructor(
    private readonly page: Page,
    private readonly session: CDPSession
  ) {}

  async press(target: Locator | Point) {
    await this.dispatchEvent('touchStart', await resolvePoint(target));
  }

  /** Chromium acknowledges each step with the frame that handles it. */
  async moveBy({ x = 0, y = 0 }: Partial<Point>, stepCount = 12) {
    const origin = this.position;
    for (let step = 1; step <= stepCount; step += 1) {
      await this.dispatchEvent('touchMove', {
        x: origin.x + (x * step) / stepCount,
        y: origin.y + (y * step) / stepCount,
      });
    }
  }

  async release() {
    await this.session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
  }

  async drag(
    target: Locator | Point,
    offset: Partial<Point>,
    { holdMs = 0, stepCount }: DragOptions = {}
  ) {
    await this.press(target);
    await this.page.waitForTimeout(holdMs);
    await this.moveBy(offset, stepCount);
    await this.release();
  }

  /** Swipes across 80% of `target`, by default the viewport. */
  async swipe(direction: 'left' | 'right', target?: Locator) {
    const { x, y, width, height } = target
      ? await getBoundingBox(target)
      : { x: 0, y: 0, ...this.page.viewportSize()! };
    const startFraction =
      direction === 'right' ? SWIPE_START_FRACTION : 1 - SWIPE_START_FRACTION;
    await this.drag(
      { x: x + width * startFraction, y: y + height / 2 },
      { x: width * (1 - 2 * startFraction) }
    );
  }

  /** Pulls down from `target`, by default the centre of the viewport. */
  async pullDown(target?: Locator) {
    const { width, height } = this.page.viewportSize()!;
    await this.drag(target ?? { x: width / 2, y: height / 2 }, {
      y: PULL_DISTANCE_PIXELS,
    });
  }

  private async dispatchEvent(type: 'touchStart' | 'touchMove', point: Point) {
    this.position = point;
    await this.session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [point],
    });
  }
}
