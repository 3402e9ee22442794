import type {
  Conversation,
  ConversationPage,
  Message,
  MessagePage,
  SendMessageRequest,
  UnreadConversations,
} from '../../types/api.generated';
import { apiClient } from './apiClient';

const MESSAGE_PAGE_SIZE = 40;

export async function getConversationPage(cursor?: string): Promise<ConversationPage> {
  const { data } = await apiClient.get<ConversationPage>('/conversations', { params: { cursor } });
  return data;
}

export async function getConversation(conversationId: string): Promise<Conversation> {
  const { data } = await apiClient.get<Conversation>(`/conversations/${conversationId}`);
  return data;
}

export async function openConversation(userId: string): Promise<Conversation> {
  const { data } = await apiClient.post<Conversation>('/conversations', { userId });
  return data;
}

export async function countUnreadConversations(): Promise<number> {
  const { data } = await apiClient.get<UnreadConversations>('/me/unread-conversations');
  return data.count;
}

export async function getMessagePage(
  conversationId: string,
  cursor?: string,
): Promise<MessagePage> {
  const { data } = await apiClient.get<MessagePage>(`/conversations/${conversationId}/messages`, {
    params: { cursor, limit: MESSAGE_PAGE_SIZE },
  });
  return data;
}

export async function createMessage(
  conversationId: string,
  request: SendMessageRequest,
): Promise<Message> {
  const url = `/conversations/${conversationId}/messages`;
  const { data } = await apiClient.post<Message>(url, request);
  return data;
}

export async function markConversationRead(
  conversationId: string,
  lastMessageId: string,
): Promise<void> {
  await apiClient.post(`/conversations/${conversationId}/read`, undefined, {
    params: { lastMessageId },
  });
}
