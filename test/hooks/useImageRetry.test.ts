import { focusManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { useImageRetry } from '../../src/hooks/useImageRetry';

function renderFailingImage(failureCount: number) {
  const { result } = renderHook(useImageRetry);
  for (let index = 0; index < failureCount; index++) {
    act(() => result.current.handleError());
    act(() => jest.runAllTimers());
  }
  return result;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('retries a failed download three times', () => {
  expect(renderFailingImage(5).current.retryCount).toBe(3);
});

it('retries once more when the app returns to the foreground', () => {
  const result = renderFailingImage(4);
  act(() => focusManager.setFocused(false));

  act(() => focusManager.setFocused(true));

  expect(result.current.retryCount).toBe(4);
});
