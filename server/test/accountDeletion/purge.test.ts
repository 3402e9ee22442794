import path from 'node:path';
import { sql } from 'kysely';
import { beforeAll, expect, it } from 'vitest';
import { purgeExpiredData } from '../../src/jobs/purgeExpiredData.js';
import { createTestComment } from '../support/comments.js';
import { castVote, createQueueHeaders, getLook } from '../support/looks.js';
import { requestMagicEmail } from '../support/magicLinks.js';
import { buildVoiceFields, listMediaFiles, uploadTestImage } from '../support/media.js';
import { listMessages, sendTestMessage } from '../support/messages.js';
import { blockUser, buildTarget, findReportGroup, postReport } from '../support/safety.js';
import { context, db } from '../support/server.js';
import { createSocialGraph, listContentTargets } from '../support/socialGraph.js';
import { createTestModerator, createTestUser, getProfile, putProfile } from '../support/users.js';

const PERSONAL_TEXT = 'Personal text';

const moderator = await createTestModerator();
const graph = await createSocialGraph();
const { viewer, author, thirdUser, look, viewerLook, thirdUserLook } = graph;

async function addAuthorActivity() {
  const avatar = await uploadTestImage(author, 'avatar');
  const profile = { displayName: PERSONAL_TEXT, bio: PERSONAL_TEXT, avatarMediaId: avatar.id };
  await putProfile(author, profile).expect(200);
  await requestMagicEmail(author.email);
  await uploadTestImage(author);
  await castVote(author, viewerLook.id, 'thing', createQueueHeaders(crypto.randomUUID(), 1));
  const [tag] = viewerLook.photos[0].tags;
  await author.api.post(`/tags/${tag.id}/events`).send({ kind: 'open_link' }).expect(204);
  await createTestComment(author, thirdUserLook.id, { body: PERSONAL_TEXT });
  await createTestComment(viewer, look.id, await buildVoiceFields(viewer));
  await sendTestMessage(author, graph.conversationId, { body: PERSONAL_TEXT });
  await blockUser(author, await createTestUser());
  await blockUser(await createTestUser(), author);
}

async function addReports() {
  const sharedLook = { kind: 'look', lookId: look.id };
  const sharingMessage = await sendTestMessage(
    thirdUser,
    graph.thirdUserConversationId,
    sharedLook,
  );
  const targets = [buildTarget('user', author), buildTarget('message', sharingMessage)];
  for (const target of [...targets, ...listContentTargets(graph)]) {
    await postReport(viewer, target).expect(204);
  }
  await postReport(author, buildTarget('user', thirdUser)).expect(204);
}

/** Searches every column of every table, so that a table added later is covered too. */
async function listTablesContaining(text) {
  const tableNames = [];
  for (const { name, schema } of await db.introspection.getTables()) {
    const { rows } = await sql`
      select from ${sql.id(schema, name)} as entry where strpos(entry::text, ${text}) > 0
    `.execute(db);
    if (rows.length > 0) tableNames.push(name);
  }
  return tableNames;
}

beforeAll(async () => {
  await addAuthorActivity();
  await addReports();
  await author.api.delete('/me').expect(204);
  await purgeExpiredData(context);
});

it.each([
  ['e-mail address', author.email],
  ['handle', author.handle],
  ['name, bio, comment and message text', PERSONAL_TEXT],
  ['photos', look.photos[0].id],
  ['voice clips', path.basename(graph.message.audioUrl)],
])("leaves the user's %s in no table", async (_description, text) => {
  expect(await listTablesContaining(text)).toEqual([]);
});

it("keeps the user's id only where others see a deleted user", async () => {
  expect(await listTablesContaining(author.id)).toEqual(['conversations', 'reports', 'users']);
});

it("leaves only other users' photos on disk", async () => {
  const expectedFileNames = [viewerLook, thirdUserLook]
    .flatMap(({ photos: [photo] }) => [photo.url, photo.thumbnailUrl])
    .map((url) => path.basename(url));

  expect(new Set(await listMediaFiles())).toEqual(new Set(expectedFileNames));
});

it('corrects the vote, comment, tag and follow counters', async () => {
  const tagStats = await viewer.api.get(`/looks/${viewerLook.id}/tag-stats`).expect(200);

  expect(tagStats.body.items).toMatchObject([{ openCount: 0 }]);
  expect(await getLook(viewer, viewerLook.id)).toMatchObject({ thingCount: 0, commentCount: 1 });
  expect(await getLook(viewer, thirdUserLook.id)).toMatchObject({ commentCount: 0 });
  expect(await getProfile(viewer, thirdUser.id)).toMatchObject({
    followerCount: 0,
    followingCount: 0,
  });
});

it("keeps the other participant's messages", async () => {
  expect(await listMessages(viewer, graph.conversationId)).toMatchObject([{ senderId: viewer.id }]);
});

it('keeps a report that the user sent', async () => {
  expect(await findReportGroup(moderator, buildTarget('user', thirdUser))).toMatchObject({
    preview: { handle: thirdUser.handle },
    reports: [{ reporter: { handle: 'deleted user' } }],
  });
});

it("keeps a report on the user's look, without its copy", async () => {
  expect(await findReportGroup(moderator, buildTarget('look', look))).toMatchObject({
    author: { handle: 'deleted user' },
    contentStatus: 'deleted',
    preview: null,
  });
});
