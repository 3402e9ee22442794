import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { refreshQueries } from '../../../src/services/queryClient';
import { queryKeys } from '../../../src/services/queryKeys';
import { addLook, addUser, looks } from '../../api/records';
import { getRequests, pauseRequests } from '../../api/requests';
import { addComment, comments } from '../../api/routes/comments';
import { disconnectUser, emitToRoom } from '../../api/sockets';
import { pressButton } from '../../support/actions';
import { renderCommentsSheet, sendComment, typeComment } from '../../support/comments';
import { waitForIdleNetwork, waitForRoomJoin } from '../../support/realtime';
import { getCurrentRoute, renderApp } from '../../support/renderApp';

async function renderLiveComments(viewer = addUser()) {
  const look = addLook();
  await renderCommentsSheet(viewer);
  await screen.findByText('No comments yet');
  await waitForRoomJoin(`look:${look.id}`);
  await waitForIdleNetwork();
  return look;
}

describe('the Comments sheet', () => {
  it("marks only the creator's comments", async () => {
    const look = addLook();
    addComment(look);
    addComment(look, { author: look.creator });

    await renderCommentsSheet();

    expect(await screen.findAllByText('Creator')).toHaveLength(1);
    expect(screen.getByText('2 comments')).toBeVisible();
  });

  it("opens the author's profile from their handle", async () => {
    const { author } = addComment(addLook(), { author: addUser({ handle: 'june' }) });
    await renderCommentsSheet();

    await pressButton('@june');

    expect(getCurrentRoute()).toMatchObject({ name: 'UserProfile', params: { userId: author.id } });
  });

  it("updates the count on the look's card after a comment", async () => {
    await renderLiveComments();
    await sendComment('Great coat');
    await screen.findByText('1 comment');

    await pressButton('Close');

    expect(await screen.findByRole('button', { name: 'Comments, 1' })).toBeVisible();
  });

  it('quotes the comment that a reply answers', async () => {
    addComment(addLook(), { author: addUser({ handle: 'june' }), body: 'True to size?' });
    await renderCommentsSheet();

    await pressButton('Reply to @june');
    await sendComment('It runs big');

    await screen.findByText('2 comments');
    expect(await screen.findByText('@june: True to size?')).toBeVisible();
    expect(screen.queryByText('Replying to @june')).toBeNull();
  });

  it.each([
    ['keeps the quote of a started reply', 'It runs', 1],
    ['drops the quote of an empty reply', '', 0],
  ])('%s when it closes', async (_description, text, expectedQuoteCount) => {
    addComment(addLook());
    await renderCommentsSheet();
    await pressButton(/^Reply to/);
    await typeComment(text);

    await pressButton('Close');
    await pressButton(/^Comments/);

    await screen.findByLabelText('Write a comment');
    expect(screen.queryAllByText(/^Replying to/)).toHaveLength(expectedQuoteCount);
  });

  it('requests the next page at the end of the list', async () => {
    const look = addLook();
    for (let index = 0; index < 21; index++) addComment(look);
    await renderCommentsSheet();
    await screen.findByText('Comment 21');

    fireEvent(screen.UNSAFE_getByType(FlashList), 'endReached');

    await waitFor(() =>
      expect(getRequests('GET /looks/{id}/comments').map(({ query }) => query.cursor)).toContain(
        '20',
      ),
    );
  });

  it('shows a comment once when its event is repeated', async () => {
    const look = await renderLiveComments();
    const repeatedComment = addComment(look, { body: 'Repeated' });

    for (const comment of [repeatedComment, repeatedComment, addComment(look, { body: 'Last' })]) {
      emitToRoom(`look:${look.id}`, 'comment:new', comment);
    }

    await screen.findByText('Last');
    expect(screen.getAllByText('Repeated')).toHaveLength(1);
  });

  it('fetches missed comments when the socket reconnects', async () => {
    const viewer = addUser();
    const look = await renderLiveComments(viewer);

    disconnectUser(viewer.id);
    addComment(look, { body: 'Missed' });

    expect(await screen.findByText('Missed')).toBeVisible();
  });

  it('has no composer for a deleted look', async () => {
    const look = addLook();
    await renderApp({ user: addUser() });
    await screen.findByRole('button', { name: 'Comments' });
    looks.delete(look.id);

    await pressButton('Comments');

    expect(await screen.findByText('This look is no longer available')).toBeVisible();
    expect(screen.queryByLabelText('Write a comment')).toBeNull();
  });
});

describe("a comment's menu on Look detail", () => {
  async function openMenuAs(role: string) {
    const usersByRole = { author: addUser(), creator: addUser(), reader: addUser() };
    const look = addLook({ creator: usersByRole.creator });
    addComment(look, { author: usersByRole.author });
    await renderApp({
      user: usersByRole[role],
      route: { name: 'LookDetail', params: { lookId: look.id } },
    });
    await pressButton(/^Options for .* comment$/);
  }

  it.each([
    ['author', ['Delete']],
    ['creator', ['Delete', 'Report', 'Block']],
    ['reader', ['Report', 'Block']],
  ])('offers the %s %j', async (role, expectedActions) => {
    await openMenuAs(role);

    const labels = await screen.findAllByText(/^(Delete|Report|Block) /);

    expect(labels.map(({ props }) => props.children.split(' ')[0])).toEqual(expectedActions);
  });

  it('deletes the comment after a confirmation', async () => {
    await openMenuAs('creator');

    await pressButton('Delete comment');
    await pressButton('Delete');

    expect(await screen.findByText('No comments yet')).toBeVisible();
    expect(comments.size).toBe(0);
  });
});

it("titles Look detail's comments with the list's count, not with the look's counter", async () => {
  const look = addLook();
  addComment(look, { body: 'Great coat' });
  await renderApp({ user: addUser(), route: { name: 'LookDetail', params: { lookId: look.id } } });
  await screen.findByText('Great coat');
  pauseRequests('GET /looks/{id}/comments');
  Object.assign(look, { commentCount: 2, caption: 'Refetched' });

  await act(() => refreshQueries(queryKeys.look(look.id)));

  await screen.findByText(/Refetched/);
  expect(screen.getByText('1 comment')).toBeOnTheScreen();
});
