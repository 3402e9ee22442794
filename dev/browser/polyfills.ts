import { AccessibilityInfo, TextInput } from 'react-native';

// react-native-web lacks this method, with which a sheet moves the screen reader's focus.
Object.assign(AccessibilityInfo, { sendAccessibilityEvent: () => undefined });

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

// A mouse drag ends with a click on the element under the pointer. On a phone a drag cancels the press.
const MAX_CLICK_DISTANCE = 10;

let pointerDownPosition = { x: 0, y: 0 };

function handlePointerDown({ x, y }: PointerEvent) {
  pointerDownPosition = { x, y };
}

function suppressClickAfterDrag(event: MouseEvent) {
  const isPointerClick = event.detail > 0;
  const distance = Math.hypot(event.x - pointerDownPosition.x, event.y - pointerDownPosition.y);
  if (isPointerClick && distance > MAX_CLICK_DISTANCE) event.stopPropagation();
}

window.addEventListener('pointerdown', handlePointerDown, { capture: true });
window.addEventListener('click', suppressClickAfterDrag, { capture: true });

// A browser scrolls even a clipped view to reveal an element, such as one in a sheet that is opening.
function resetClippedScroll({ target }: Event) {
  if (target instanceof HTMLDivElement && getComputedStyle(target).overflow === 'hidden') {
    target.scrollTop = 0;
  }
}

window.addEventListener('scroll', resetClippedScroll, { capture: true });
