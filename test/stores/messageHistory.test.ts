import { queryClient } from '../../src/services/queryClient';
import { queryKeys } from '../../src/services/queryKeys';
import {
  applyReadReceipt,
  cacheMessage,
  fetchMessageHistory,
  loadOlderMessages,
} from '../../src/stores/messageHistory';
import { addUser } from '../api/records';
import { addConversation, addMessage, messages } from '../api/routes/messages';
import { renderApp } from '../support/renderApp';

async function loadHistory(messageCount: number) {
  const user = addUser();
  await renderApp({ user });
  const conversation = addConversation(user);
  const addMessages = (length: number) => Array.from({ length }, () => addMessage(conversation));
  const fetchHistory = () =>
    queryClient.fetchQuery({
      queryKey: queryKeys.messages(conversation.id),
      queryFn: () => fetchMessageHistory(conversation.id),
      staleTime: 0,
    });
  addMessages(messageCount);
  return { user, conversation, addMessages, fetchHistory, history: await fetchHistory() };
}

it.each([0, 3])(
  'merges 100 missed messages into a history of %i, once each and in order',
  async (messageCount) => {
    const { conversation, addMessages, fetchHistory } = await loadHistory(messageCount);
    addMessages(100);
    cacheMessage(addMessage(conversation));

    expect(await fetchHistory()).toEqual({ items: messages.getAll().reverse(), nextCursor: null });
  },
);

it('keeps the cursor of older messages across a refetch', async () => {
  const { conversation, addMessages, fetchHistory } = await loadHistory(70);
  addMessages(1);

  const { items, nextCursor } = await fetchHistory();
  await loadOlderMessages(conversation.id, nextCursor!);

  expect(items).toHaveLength(41);
  expect((await fetchHistory()).items).toEqual(messages.getAll().reverse());
});

it('drops a message that the server no longer lists', async () => {
  const { history, fetchHistory } = await loadHistory(2);
  messages.delete(history.items[0]!.id);

  expect((await fetchHistory()).items).toEqual(history.items.slice(1));
});

it('keeps a message that arrives during a refetch', async () => {
  const { conversation, fetchHistory } = await loadHistory(1);
  const lateMessage = addMessage(conversation);
  messages.delete(lateMessage.id);

  const refetch = fetchHistory();
  cacheMessage(lateMessage);

  expect((await refetch).items).toContainEqual(lateMessage);
});

it('keeps a read receipt that arrives during a refetch', async () => {
  const { user, conversation, history, fetchHistory } = await loadHistory(1);
  const readAt = history.items[0]!.createdAt;

  const refetch = fetchHistory();
  applyReadReceipt({
    conversationId: conversation.id,
    readerId: user.id,
    readUntil: readAt,
    readAt,
  });

  expect((await refetch).items).toMatchObject([{ readAt }]);
});
