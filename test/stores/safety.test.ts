import { act, screen } from '@testing-library/react-native';

import * as feedApi from '../../src/services/api/feedApi';
import { appendFeedPage } from '../../src/stores/feedLoader';
import { useFeedStore } from '../../src/stores/feedStore';
import { blockUser, reportTarget } from '../../src/stores/safety';
import type { Look } from '../../src/types/api.generated';
import { addUser } from '../api/records';
import { buildLook } from '../support/factories';
import { EMPTY_FEED_TITLE } from '../support/feed';
import { renderApp } from '../support/renderApp';

it.each([
  ['block', (look: Look) => blockUser(look.creator.id)],
  ['report', ({ id }: Look) => reportTarget({ targetType: 'look', targetId: id, reason: 'spam' })],
])('discards a feed page that was in flight during a %s', async (_name, removeLook) => {
  const look = buildLook({ creator: addUser() });
  await renderApp({ user: addUser() });
  await screen.findByText(EMPTY_FEED_TITLE);
  let resolvePage: (looks: Look[]) => void;
  jest
    .spyOn(feedApi, 'getFeedPage')
    .mockReturnValueOnce(new Promise((resolve) => (resolvePage = resolve)));

  await act(async () => {
    const pageLoad = appendFeedPage('for_you');
    await removeLook(look);
    resolvePage([look]);
    await pageLoad;
  });

  expect(useFeedStore.getState().for_you).toEqual([]);
});
