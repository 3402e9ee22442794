import { expect, it } from 'vitest';
import { createTestCollection, saveLook } from '../support/collections.js';
import { createTestComment, postComment } from '../support/comments.js';
import { buildLookRequest, createTestLook } from '../support/looks.js';
import { buildVoiceFields, uploadTestImage } from '../support/media.js';
import { createTestConversation, postMessage, sendTestMessage } from '../support/messages.js';
import { db } from '../support/server.js';
import { createTestUsers, putProfile } from '../support/users.js';

const [owner, user] = await createTestUsers(2);
const look = await createTestLook(owner);
const [photo] = look.photos;
const comment = await createTestComment(owner, look.id);
const collection = await createTestCollection(owner);
await saveLook(owner, collection.id, look.id);
const { conversationId } = await createTestConversation({ sender: owner });
const message = await sendTestMessage(owner, conversationId);
const photoUpload = await uploadTestImage(owner);
const avatarUpload = await uploadTestImage(owner, 'avatar');
const voiceFields = await buildVoiceFields(owner);

const userLook = await createTestLook(user);
const userLookRequest = await buildLookRequest(user);
const { conversationId: userConversationId } = await createTestConversation({ sender: user });

const lookUrl = `/looks/${look.id}`;
const collectionUrl = `/collections/${collection.id}`;
const conversationUrl = `/conversations/${conversationId}`;

const publishLook = (fields) => user.api.post('/looks').send({ ...userLookRequest, ...fields });
const editUserLook = (editedPhoto) =>
  user.api.patch(`/looks/${userLook.id}`).send({ photos: [editedPhoto] });

async function getOwnerData() {
  const urls = [lookUrl, `${lookUrl}/comments`, '/collections', `${conversationUrl}/messages`];
  const responses = await Promise.all(urls.map((url) => owner.api.get(url).expect(200)));
  const media = db.selectFrom('media').selectAll().where('ownerId', '=', owner.id).orderBy('id');
  return { bodies: responses.map(({ body }) => body), media: await media.execute() };
}

const expectedOwnerData = await getOwnerData();

it.each([
  ['edit a look', 403, () => user.api.patch(lookUrl).send({ caption: 'Changed' })],
  ['delete a look', 403, () => user.api.delete(lookUrl)],
  ['read tag statistics', 403, () => user.api.get(`${lookUrl}/tag-stats`)],
  ['reuse the id of a look', 409, () => publishLook({ id: look.id })],
  ['publish an upload', 409, () => publishLook({ photos: [{ mediaId: photoUpload.id }] })],
  ['republish a photo', 409, () => publishLook({ photos: [{ mediaId: photo.id }] })],
  ['retag a photo', 400, () => editUserLook({ id: photo.id, tags: [] })],
  ['use an avatar', 409, () => putProfile(user, { avatarMediaId: avatarUpload.id })],
  ['delete a comment', 403, () => user.api.delete(`/comments/${comment.id}`)],
  ['reuse the id of a comment', 409, () => postComment(user, look.id, { id: comment.id })],
  [
    'quote, on another look, a comment',
    404,
    () => postComment(user, userLook.id, { replyToCommentId: comment.id }),
  ],
  ['comment with a clip', 409, () => postComment(user, userLook.id, voiceFields)],
  ['send a clip', 409, () => postMessage(user, userConversationId, voiceFields)],
  ['reuse a message id', 409, () => postMessage(user, userConversationId, { id: message.id })],
  ['write in a conversation', 404, () => postMessage(user, conversationId)],
  ['read a conversation', 404, () => user.api.get(`${conversationUrl}/messages`)],
  ['mark as read a conversation', 404, () => user.api.post(`${conversationUrl}/read`)],
  ['read a collection', 404, () => user.api.get(`${collectionUrl}/looks`)],
  ['rename a collection', 404, () => user.api.patch(collectionUrl).send({ name: 'Changed' })],
  ['add to a collection', 404, () => user.api.put(`${collectionUrl}/looks/${userLook.id}`)],
  ['delete a collection', 404, () => user.api.delete(collectionUrl)],
  // These succeed without effect: an id that is not the user's counts as absent.
  ['remove from a collection', 204, () => user.api.delete(`${collectionUrl}/looks/${look.id}`)],
  [
    'overwrite a tag',
    200,
    () =>
      editUserLook({ id: userLook.photos[0].id, tags: [{ ...photo.tags[0], name: 'Changed' }] }),
  ],
])('a user cannot %s of another user', async (_action, expectedStatus, sendRequest) => {
  await sendRequest().expect(expectedStatus);

  expect(await getOwnerData()).toEqual(expectedOwnerData);
});
