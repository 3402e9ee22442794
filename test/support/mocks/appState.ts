import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

type Listener = (status: AppStateStatus) => void;

const changeListeners = new Set<Listener>();

jest.mocked(AppState.addEventListener).mockImplementation((eventName, listener) => {
  if (eventName === 'change') {
    changeListeners.add(listener);
  }
  return { remove: () => changeListeners.delete(listener) };
});

beforeEach(() => {
  AppState.currentState = 'active';
});

/** Moves the app to the background or the foreground. */
export async function setAppState(status: AppStateStatus) {
  AppState.currentState = status;
  await act(async () => changeListeners.forEach((listener) => listener(status)));
}
