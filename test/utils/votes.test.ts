import { getSwipeVote } from '../../src/utils/votes';

const CARD_WIDTH = 400;

it.each([
  ['a drag to 30% of the width', 120, 0, 'thing'],
  ['a drag just short of 30%', -119, 0, null],
  ['a flick to the left', -30, -900, 'nothing'],
  ['a fast movement of a few points', 12, 900, null],
  ['a long drag that is flicked back', 200, -900, null],
])('resolves %s', (_description, translationX, velocityX, expectedVote) => {
  expect(getSwipeVote(translationX, velocityX, CARD_WIDTH)).toBe(expectedVote);
});
