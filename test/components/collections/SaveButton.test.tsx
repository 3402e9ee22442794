import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { addLook, addUser } from '../../api/records';
import { getRequests } from '../../api/requests';
import { addCollection, collections, DEFAULT_COLLECTION } from '../../api/routes/social';
import { fillField, pressButton, pressControl } from '../../support/actions';
import { renderApp, restartApp, setOnline } from '../../support/renderApp';

async function openPicker() {
  await renderApp({ user: addUser() });
  await pressButton(/^Save look|^Saved\./);
}

it('saves to "Saved" when no collection is picked', async () => {
  const look = addLook();
  await openPicker();

  await pressButton('Save');

  await waitFor(() => expect(look.viewerCollectionIds).toEqual([DEFAULT_COLLECTION.id]));
  expect(await screen.findByRole('button', { name: /^Saved\./ })).toBeOnTheScreen();
});

it('moves a look from one collection to another', async () => {
  const workCollection = addCollection('Work');
  const look = addLook({ viewerCollectionIds: [addCollection('Summer').id] });
  await openPicker();

  await pressControl('checkbox', /Summer/);
  await pressControl('checkbox', /Work/);
  await pressButton('Save');

  await waitFor(() => expect(look.viewerCollectionIds).toEqual([workCollection.id]));
});

it('unsaves a look whose last collection is deselected', async () => {
  const look = addLook({ viewerCollectionIds: [addCollection('Summer').id] });
  await openPicker();

  await pressControl('checkbox', /Summer/);
  await pressButton('Unsave');

  await waitFor(() => expect(look.viewerCollectionIds).toEqual([]));
});

it('selects a collection that is created in the picker', async () => {
  const look = addLook();
  await openPicker();

  await pressButton('New collection');
  await fillField('Collection name', 'Work');
  await pressButton('Create');
  await screen.findByRole('checkbox', { name: /Work/, checked: true });
  await pressButton('Save');

  await waitFor(() => expect(look.viewerCollectionIds).toEqual([...collections.keys()]));
});

it.each([
  ['   ', 'Enter a name'],
  ['a'.repeat(41), 'Use 40 characters or fewer'],
])('refuses the collection name %j without a request', async (name, expectedError) => {
  addLook();
  await openPicker();

  await pressButton('New collection');
  await fillField('Collection name', name);
  await pressButton('Create');

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  expect(getRequests('POST /collections')).toEqual([]);
});

it('saves offline after a restart, although the picker was never opened', async () => {
  const summerCollection = addCollection('Summer');
  const look = addLook();
  await renderApp({ user: addUser() });
  await waitFor(async () => expect(await AsyncStorage.getItem('queryCache')).toContain('Summer'));
  await setOnline(false);
  await restartApp();

  await pressButton('Save look');
  await pressControl('checkbox', /Summer/);
  await pressButton('Save');
  await setOnline(true);

  await waitFor(() => expect(look.viewerCollectionIds).toEqual([summerCollection.id]));
});
