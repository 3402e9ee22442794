import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import type { Role } from 'react-native';

/** Waits until the control is on the screen and enabled, then presses it. */
export async function pressControl(role: Role, name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function pressButton(name: string | RegExp) {
  await pressControl('button', name);
}

/** Replaces a field's text with one change event, as pasting does. */
export async function fillField(label: string | RegExp, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}
