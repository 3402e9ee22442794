import { describe, expect, it } from 'vitest';
import { expectError } from '../support/assertions.js';
import {
  createCommentThread,
  createTestComment,
  createTestVoiceComment,
  getCommentPage,
  postComment,
} from '../support/comments.js';
import { api } from '../support/server.js';

describe('DELETE /comments/:id', () => {
  it.each(['author', 'creator'])('lets the %s delete it, and repeat that', async (role) => {
    const thread = await createCommentThread();
    const { id } = await createTestComment(thread.author, thread.lookId);

    await thread[role].api.delete(`/comments/${id}`).expect(204);
    await thread[role].api.delete(`/comments/${id}`).expect(204);

    expect(await getCommentPage(thread.reader, thread.lookId)).toMatchObject({
      items: [],
      commentCount: 0,
    });
  });

  it('refuses anyone else', async () => {
    const { author, reader, lookId } = await createCommentThread();
    const { id } = await createTestComment(author, lookId);

    expectError(await reader.api.delete(`/comments/${id}`), 403, 'forbidden');
  });

  it('deletes the audio file', async () => {
    const { author, lookId } = await createCommentThread();
    const { id, audioUrl } = await createTestVoiceComment(author, lookId);

    await author.api.delete(`/comments/${id}`).expect(204);

    expectError(await api.get(audioUrl), 404, 'not_found');
  });

  it('is not undone by a late retry of the post', async () => {
    const { creator, author, lookId } = await createCommentThread();
    const { id } = await createTestComment(author, lookId);
    await creator.api.delete(`/comments/${id}`).expect(204);

    expectError(await postComment(author, lookId, { id }), 404, 'not_found');
    expect((await getCommentPage(author, lookId)).items).toEqual([]);
  });
});
