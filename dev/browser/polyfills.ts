import { TextInput } from 'react-native';

// BottomSheetTextInput calls currentlyFocusedInput on blur; react-native-web has only its old name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});

// Where navigator.connection exists, NetInfo listens only to its change event, which Chromium's
// offline emulation does not always dispatch.
function dispatchConnectionChange() {
  if ('connection' in navigator && navigator.connection instanceof EventTarget) {
    navigator.connection.dispatchEvent(new Event('change'));
  }
}

window.addEventListener('online', dispatchConnectionChange);
window.addEventListener('offline', dispatchConnectionChange);
