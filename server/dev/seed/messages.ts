import { randomUUID } from 'node:crypto';
import { subMinutes } from 'date-fns';
import type { AppContext } from '../../src/context.js';
import { openConversation } from '../../src/messages/conversations.js';
import { markConversationRead } from '../../src/messages/reading.js';
import type { SendMessageRequest } from '../../src/messages/schemas.js';
import { sendMessage } from '../../src/messages/sending.js';
import { uploadVoiceClip } from './assets.js';
import type { DemoData, SeedStep } from './types.js';

type DemoMessage = { sender: string; ageMinutes: number; isUnread?: boolean } & (
  { body: string } | { lookName: string } | { voiceFile: string }
);

type DemoConversation = { handles: [string, string]; messages: DemoMessage[] };

const DEMO_CONVERSATIONS: DemoConversation[] = [
  {
    handles: ['mia_fit', 'lena_edit'],
    messages: [
      { sender: 'mia_fit', ageMinutes: 2900, body: 'Is the trench warm enough for January?' },
      { sender: 'lena_edit', ageMinutes: 2890, body: 'With a big knit under it, yes' },
      { sender: 'lena_edit', ageMinutes: 9, body: 'Help. Wedding on Saturday and nothing to wear' },
      { sender: 'mia_fit', ageMinutes: 6, lookName: 'red-suit' },
      { sender: 'mia_fit', ageMinutes: 5, body: 'This, with your gold earrings' },
      { sender: 'lena_edit', ageMinutes: 2, voiceFile: 'colour.m4a', isUnread: true },
    ],
  },
  {
    handles: ['mia_fit', 'amara_wears'],
    messages: [
      { sender: 'mia_fit', ageMinutes: 95, body: 'I need one loud coat. Any ideas?' },
      { sender: 'amara_wears', ageMinutes: 70, lookName: 'cobalt-coat', isUnread: true },
    ],
  },
  {
    handles: ['mia_fit', 'theo_daily'],
    messages: [
      { sender: 'theo_daily', ageMinutes: 330, body: 'First date: denim jacket or chore jacket?' },
      { sender: 'mia_fit', ageMinutes: 310, body: 'The second one, no contest', isUnread: true },
    ],
  },
  {
    handles: ['mia_fit', 'noor_styles'],
    messages: [
      { sender: 'mia_fit', ageMinutes: 4400, lookName: 'flat-lay-checked-blazer' },
      { sender: 'mia_fit', ageMinutes: 4399, body: 'Does the blazer come in other colours?' },
      {
        sender: 'noor_styles',
        ageMinutes: 4300,
        body: 'Found it in green too, I will tag it in my next look',
      },
    ],
  },
  {
    handles: ['mia_fit', 'jo_denim'],
    messages: [
      { sender: 'mia_fit', ageMinutes: 5800, body: 'Cold wash, inside out, and never the dryer' },
      { sender: 'jo_denim', ageMinutes: 5780, body: 'Thank you!' },
    ],
  },
  {
    handles: ['mod_robin', 'lena_edit'],
    messages: [
      { sender: 'mod_robin', ageMinutes: 200, body: 'Thanks for the report. We are on it.' },
      { sender: 'lena_edit', ageMinutes: 180, body: 'That was quick, thank you', isUnread: true },
    ],
  },
];

async function buildRequest(
  context: AppContext,
  { getUserId, getLookId }: DemoData,
  message: DemoMessage,
): Promise<SendMessageRequest> {
  const id = randomUUID();
  if ('body' in message) return { id, kind: 'text', body: message.body };
  if ('lookName' in message) return { id, kind: 'look', lookId: getLookId(message.lookName) };
  const clip = await uploadVoiceClip(context, getUserId(message.sender), message.voiceFile);
  return { id, kind: 'voice', ...clip };
}

async function backdateLastMessage(
  { db }: AppContext,
  { id, conversationId }: { id: string; conversationId: string },
  lastMessageAt: Date,
) {
  await db.updateTable('messages').set({ createdAt: lastMessageAt }).where('id', '=', id).execute();
  await db
    .updateTable('conversations')
    .set({ lastMessageAt })
    .where('id', '=', conversationId)
    .execute();
  await db
    .updateTable('inboxEntries')
    .set({ lastMessageAt })
    .where('conversationId', '=', conversationId)
    .execute();
}

async function seedConversation(
  context: AppContext,
  demoData: DemoData,
  { handles, messages }: DemoConversation,
) {
  const { getUserId } = demoData;
  const [firstUserId, secondUserId] = [getUserId(handles[0]), getUserId(handles[1])];
  const { id: conversationId } = await openConversation(context.db, firstUserId, secondUserId);

  for (const demoMessage of messages) {
    const senderId = getUserId(demoMessage.sender);
    const readerId = senderId === firstUserId ? secondUserId : firstUserId;
    const request = await buildRequest(context, demoData, demoMessage);
    const message = await sendMessage(context, senderId, conversationId, request);
    await backdateLastMessage(context, message, subMinutes(new Date(), demoMessage.ageMinutes));
    if (!demoMessage.isUnread) await markConversationRead(context, { conversationId, readerId });
  }
}

export const seedMessages: SeedStep = async (context, demoData) => {
  for (const conversation of DEMO_CONVERSATIONS) {
    await seedConversation(context, demoData, conversation);
  }
};
