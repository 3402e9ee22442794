import { EventEmitter } from 'node:events';

import { act } from '@testing-library/react-native';

const keyboardEmitter = new EventEmitter();

export function emitKeyboardEvent(eventName: 'keyboardWillShow' | 'keyboardDidShow') {
  return act(async () => keyboardEmitter.emit(eventName));
}

jest.doMock('react-native-keyboard-controller', () => ({
  ...jest.requireActual('react-native-keyboard-controller/jest'),
  KeyboardEvents: {
    addListener(eventName: string, listener: () => void) {
      keyboardEmitter.on(eventName, listener);
      return { remove: () => keyboardEmitter.off(eventName, listener) };
    },
  },
}));
