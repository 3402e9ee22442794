import { renderHook } from '@testing-library/react-native';

import { useKeyboardAutoScroll } from '../../src/hooks/useKeyboardAutoScroll';
import { emitKeyboardEvent } from '../support/mocks/keyboardController';

async function openKeyboard({ isAtEnd }: { isAtEnd: boolean }) {
  const scrollToEnd = jest.fn();
  const { rerender } = renderHook(
    (isListAtEnd: boolean) => useKeyboardAutoScroll(isListAtEnd, scrollToEnd),
    {
      initialProps: isAtEnd,
    },
  );
  await emitKeyboardEvent('keyboardWillShow');
  // The keyboard covers the last row.
  rerender(false);
  await emitKeyboardEvent('keyboardDidShow');
  return scrollToEnd;
}

it('scrolls a list that was at its end before the keyboard opened', async () => {
  expect(await openKeyboard({ isAtEnd: true })).toHaveBeenCalledTimes(1);
});

it('keeps the offset of a list that was scrolled to older rows', async () => {
  expect(await openKeyboard({ isAtEnd: false })).not.toHaveBeenCalled();
});
