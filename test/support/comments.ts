import { addUser } from '../api/records';
import { fillField, pressButton } from './actions';
import { renderApp } from './renderApp';

/** Launches the app and opens the comments of the first look in the feed. */
export async function renderCommentsSheet(user = addUser()) {
  await renderApp({ user });
  await pressButton(/^Comments/);
}

export async function typeComment(text: string) {
  await fillField('Write a comment', text);
}

export async function sendComment(text: string) {
  await typeComment(text);
  await pressButton('Send');
}
