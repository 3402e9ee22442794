import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import type { Role } from 'react-native';

/** Waits until the control is on the screen and enabled, then presses it. */
export async function pressControl(role: Role, name: string | RegExp) {
  await waitFor(() => expect(screen.getByRole(role, { name })).toBeEnabled());
  await userEvent.press(screen.getByRole(role, { name }));
}

export async function pressButton(name: string | RegExp) {
  await pressControl('button', name);
}

/** Replaces a field's text with one change event, as pasting does. */
export async function fillField(label: string | RegExp, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}
