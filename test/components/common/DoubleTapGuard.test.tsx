import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from '../../../src/components/common/Button';
import { DoubleTapGuard } from '../../../src/components/common/DoubleTapGuard';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  { delayMs: 300, expectedPressCount: 0 },
  { delayMs: 400, expectedPressCount: 1 },
])('passes on $expectedPressCount presses at $delayMs ms', ({ delayMs, expectedPressCount }) => {
  const onPress = jest.fn();
  render(
    <DoubleTapGuard>
      <Button label="Publish" onPress={onPress} />
    </DoubleTapGuard>,
  );
  act(() => jest.advanceTimersByTime(delayMs));

  fireEvent.press(screen.getByText('Publish'));

  expect(onPress).toHaveBeenCalledTimes(expectedPressCount);
});
