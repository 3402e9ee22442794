import { describe, expect, it } from 'vitest';
import { expectError } from '../support/assertions.js';
import { createCommentThread, createTestComment, getCommentPage } from '../support/comments.js';
import { hideLook } from '../support/looks.js';
import { insertBlock, setUserStatus } from '../support/users.js';

describe('GET /looks/:id/comments', () => {
  it('pages newest first, unaffected by a comment posted between pages', async () => {
    const { author, lookId } = await createCommentThread();
    for (const body of ['1', '2', '3']) await createTestComment(author, lookId, { body });

    const firstPage = await getCommentPage(author, lookId, { limit: 2 });
    await createTestComment(author, lookId);
    const secondPage = await getCommentPage(author, lookId, { cursor: firstPage.nextCursor });

    expect(firstPage.items).toMatchObject([{ body: '3' }, { body: '2' }]);
    expect(secondPage).toMatchObject({ items: [{ body: '1' }], nextCursor: null, commentCount: 4 });
  });

  it.each([
    ['was blocked by the reader', (author, reader) => insertBlock(reader, author)],
    ['blocked the reader', (author, reader) => insertBlock(author, reader)],
    ['is suspended', (author) => setUserStatus(author, 'suspended')],
  ])('omits the comment and its quote when the author %s', async (_description, hideAuthor) => {
    const { creator, author, reader, lookId } = await createCommentThread();
    const { id } = await createTestComment(author, lookId);
    const reply = await createTestComment(creator, lookId, { replyToCommentId: id });

    await hideAuthor(author, reader);

    expect((await getCommentPage(reader, lookId)).items).toEqual([{ ...reply, replyTo: null }]);
  });

  it('counts only the comments that the reader may see, when one page holds them all', async () => {
    const { author, reader, lookId } = await createCommentThread();
    await createTestComment(author, lookId);

    await insertBlock(reader, author);

    expect(await getCommentPage(reader, lookId)).toMatchObject({ items: [], commentCount: 0 });
  });

  it('responds with 404 for a look that the reader may not see', async () => {
    const { reader, lookId } = await createCommentThread();
    await hideLook(lookId);

    expectError(await reader.api.get(`/looks/${lookId}/comments`), 404, 'not_found');
  });
});
