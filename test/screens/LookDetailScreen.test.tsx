import { screen, waitFor } from '@testing-library/react-native';

import type { Look } from '../../src/types/api.generated';
import { addLook, addUser, tagStatsByLookId } from '../api/records';
import { pauseRequests } from '../api/requests';
import { pressButton } from '../support/actions';
import { buildLook, buildPhoto, buildTag } from '../support/factories';
import {
  addLooks,
  findLookPhoto,
  fireDrag,
  getSentVotes,
  LEFT_SWIPE,
  renderFeed,
} from '../support/feed';
import { renderApp, setOnline } from '../support/renderApp';

function renderLookDetail(look: Look, user = addUser()) {
  return renderApp({ user, route: { name: 'LookDetail', params: { lookId: look.id } } });
}

it("adjusts both counts and the creator's score while a changed vote is still queued", async () => {
  const creator = addUser({ thingScore: 10 });
  pauseRequests('POST /looks/{id}/vote');
  await renderLookDetail(addLook({ creator, viewerVote: 'thing', thingCount: 4, nothingCount: 1 }));

  await pressButton('NOTHING, 1 vote');

  expect(screen.getByText('NOTHING 2')).toBeOnTheScreen();
  expect(screen.getByText('THING 3')).toBeOnTheScreen();
  expect(await screen.findByText('9 THING score')).toBeOnTheScreen();
});

it('changes the vote when the photo is swiped', async () => {
  const look = addLook({ viewerVote: 'thing', thingCount: 1 });
  await renderLookDetail(look);
  await findLookPhoto(look);

  await fireDrag('detail-swipe', { ...LEFT_SWIPE, velocityX: -1_000 });

  await waitFor(() => expect(getSentVotes()).toEqual([[look.id, 'nothing']]));
});

it('removes the feed card of a look that is voted on', async () => {
  const [firstLook, secondLook] = addLooks(2);
  await renderFeed(firstLook);
  await pressButton(/^Open look/);

  await pressButton('THING, 0 votes');
  await pressButton('Back');

  expect(await findLookPhoto(secondLook)).toBeOnTheScreen();
});

it('opens from a cached card while offline', async () => {
  await renderFeed(addLook({ thingCount: 7 }));
  await setOnline(false);

  await pressButton(/^Open look/);

  expect(await screen.findByText('THING 7')).toBeOnTheScreen();
});

it('says that a missing look is no longer available', async () => {
  await renderLookDetail(buildLook());

  expect(await screen.findByText('This look is no longer available')).toBeOnTheScreen();
});

describe('for its owner', () => {
  it('disables voting', async () => {
    const owner = addUser();

    await renderLookDetail(addLook({ creator: owner }), owner);

    expect(await screen.findByLabelText('THING, 0 votes')).toBeDisabled();
  });

  it('shows how many people used each tag', async () => {
    const owner = addUser();
    const tag = buildTag({ couponCode: 'SPRING-10' });
    const look = addLook({ creator: owner, photos: [buildPhoto({ tags: [tag] })] });
    tagStatsByLookId.set(look.id, { items: [{ tagId: tag.id, openCount: 12, copyCount: 3 }] });

    await renderLookDetail(look, owner);

    expect(await screen.findByText('12 opened the link · 3 copied the code')).toBeOnTheScreen();
  });

  it.each([
    ['Under review', 'under_review'],
    ['Removed', 'removed'],
  ] as const)('says "%s" when the look is hidden as %s', async (title, hiddenReason) => {
    const owner = addUser();

    await renderLookDetail(addLook({ creator: owner, status: 'hidden', hiddenReason }), owner);

    expect(await screen.findByText(title)).toBeOnTheScreen();
  });
});
