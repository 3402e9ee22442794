import type { Locator } from '@playwright/test';

import { getCdpSession } from './cdpSession';

const MOVE_COUNT = 10;
const SWIPE_WIDTH_FRACTION = 0.45;

type Offset = { x?: number; y?: number };

/** Touches `target` at `position`, in fractions of its size. Playwright's touchscreen can only tap. */
export async function startTouch(target: Locator, position = { x: 0.5, y: 0.5 }) {
  const box = await target.boundingBox();
  if (!box) {
    throw new Error(`Cannot touch ${target}: it is not visible`);
  }
  const session = await getCdpSession(target.page());
  const point = { x: box.x + box.width * position.x, y: box.y + box.height * position.y };
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point] });

  return {
    box,

    async moveBy({ x = 0, y = 0 }: Offset) {
      for (let moveIndex = 0; moveIndex < MOVE_COUNT; moveIndex++) {
        point.x += x / MOVE_COUNT;
        point.y += y / MOVE_COUNT;
        await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
      }
    },

    async release() {
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    },
  };
}

/** Drags `card` sideways, past the distance that commits a vote, and releases it. */
export async function swipeCard(card: Locator, direction: 'left' | 'right') {
  const touch = await startTouch(card);
  const distance = touch.box.width * SWIPE_WIDTH_FRACTION;
  await touch.moveBy({ x: direction === 'right' ? distance : -distance });
  await touch.release();
}
