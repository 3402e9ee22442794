import { act, screen, userEvent } from '@testing-library/react-native';

import { enqueueAction } from '../../src/stores/queueStore';
import { addLook, addUser } from '../api/records';
import { failNextRequest } from '../api/requests';
import { addCollection, DEFAULT_COLLECTION } from '../api/routes/social';
import { pressButton } from '../support/actions';
import { getCurrentRoute, renderApp, setOnline } from '../support/renderApp';

async function openCollection(collectionId: string) {
  await renderApp({ user: addUser(), route: { name: 'Collection', params: { collectionId } } });
}

async function openMenuItem(name: string) {
  await openCollection(addCollection('Summer').id);
  await pressButton('Collection options');
  await pressButton(name);
}

it('renames the collection', async () => {
  await openMenuItem('Rename collection');

  await userEvent.type(await screen.findByLabelText('Collection name'), ' 2 ');
  await pressButton('Rename');

  expect(await screen.findByRole('heading', { name: 'Summer 2' })).toBeOnTheScreen();
});

it('keeps the typed name and shows the error when the name is taken', async () => {
  failNextRequest('PATCH /collections/{id}', { status: 409, code: 'collection_name_taken' });
  await openMenuItem('Rename collection');

  await userEvent.type(await screen.findByLabelText('Collection name'), 's', {
    submitEditing: true,
  });

  expect(await screen.findByText(/You already have a collection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Collection name')).toHaveDisplayValue('Summers');
});

it('completes a deletion whose first response was lost', async () => {
  failNextRequest('DELETE /collections/{id}', 'response_lost');
  await openMenuItem('Delete collection');
  await pressButton('Delete');
  await screen.findByText(/needs a connection/);

  await pressButton('Delete');

  expect(await screen.findByText('Collection deleted')).toBeOnTheScreen();
  expect(getCurrentRoute()).toMatchObject({ name: 'Feed' });
});

it('has no menu for "Saved"', async () => {
  await openCollection(DEFAULT_COLLECTION.id);

  await screen.findByRole('heading', { name: 'Saved' });

  expect(screen.queryByRole('button', { name: 'Collection options' })).toBeNull();
});

it('shows queued saves and unsaves in the grid while offline', async () => {
  const collectionId = addCollection('Summer').id;
  const savedLook = addLook({ caption: 'Linen', viewerCollectionIds: [collectionId] });
  const feedLook = addLook({ caption: 'Denim' });
  await openCollection(collectionId);
  await screen.findByRole('button', { name: /Linen/ });
  await setOnline(false);

  await act(async () => {
    enqueueAction({ type: 'save', collectionId, lookId: savedLook.id, isSaved: false });
    enqueueAction({ type: 'save', collectionId, lookId: feedLook.id, isSaved: true });
  });

  expect(await screen.findByRole('button', { name: /Denim/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Linen/ })).toBeNull();
});

it('lists only THING votes in My THINGs', async () => {
  addLook({ caption: 'Linen', viewerVote: 'thing' });
  addLook({ caption: 'Denim', viewerVote: 'nothing' });

  await renderApp({ user: addUser(), route: { name: 'ThingLooks' } });

  expect(await screen.findByRole('button', { name: /Linen/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Denim/ })).toBeNull();
});
