import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { expectError } from '../support/assertions.js';
import {
  castVote,
  createQueueHeaders,
  createTestLook,
  getLook,
  hideLook,
} from '../support/looks.js';
import { createTestUser } from '../support/users.js';

const QUEUE_ID = randomUUID();

let viewer, look;

beforeEach(async () => {
  viewer = await createTestUser();
  look = await createTestLook();
});

function sendVote(sequenceNumber: number, value: string, lookId = look.id) {
  return viewer.api
    .post(`/looks/${lookId}/vote`)
    .set(createQueueHeaders(QUEUE_ID, sequenceNumber))
    .send({ value });
}

function sendWithdrawal(sequenceNumber: number) {
  return viewer.api
    .delete(`/looks/${look.id}/vote`)
    .set(createQueueHeaders(QUEUE_ID, sequenceNumber));
}

async function getViewerVote() {
  return (await getLook(viewer, look.id)).viewerVote;
}

describe('sequence numbers', () => {
  it.each([1, 2])(
    'acknowledges number %i after number 2 without applying it',
    async (sequenceNumber) => {
      await sendVote(2, 'nothing').expect(204);

      await sendVote(sequenceNumber, 'thing').expect(204);

      expect(await getViewerVote()).toBe('nothing');
    },
  );

  it('does not restore a withdrawn vote on replay', async () => {
    await sendVote(1, 'thing').expect(204);
    await sendWithdrawal(2).expect(204);

    await sendVote(1, 'thing').expect(204);

    expect(await getViewerVote()).toBeNull();
  });

  it('does not withdraw a later vote on replay', async () => {
    await sendWithdrawal(1).expect(204);
    await sendVote(2, 'thing').expect(204);

    await sendWithdrawal(1).expect(204);

    expect(await getViewerVote()).toBe('thing');
  });

  it('acknowledges a replay after the look became invisible', async () => {
    await sendVote(1, 'thing').expect(204);
    await hideLook(look.id);

    await sendVote(1, 'thing').expect(204);
  });

  it('does not record the sequence number of a refused action', async () => {
    const missingLookId = randomUUID();
    await sendVote(1, 'thing', missingLookId).expect(404);

    await sendVote(1, 'thing', missingLookId).expect(404);
  });

  it('ends with the highest number when requests arrive concurrently', async () => {
    const staleVotes = [1, 2, 3, 4].map((sequenceNumber) => sendVote(sequenceNumber, 'nothing'));
    const staleWithdrawals = [5, 6, 7, 8].map(sendWithdrawal);
    const requests = [...staleWithdrawals, sendVote(9, 'thing'), ...staleVotes];

    await Promise.all(requests.map((request) => request.expect(204)));

    expect(await getViewerVote()).toBe('thing');
  });

  it("numbers each of a user's queues separately", async () => {
    await sendVote(9, 'nothing').expect(204);

    await castVote(viewer, look.id, 'thing', createQueueHeaders(randomUUID(), 1));

    expect(await getViewerVote()).toBe('thing');
  });

  it('numbers the same queue id separately for each user', async () => {
    await castVote(await createTestUser(), look.id, 'nothing', createQueueHeaders(QUEUE_ID, 9));

    await sendVote(1, 'thing').expect(204);

    expect(await getViewerVote()).toBe('thing');
  });

  it('refuses a sequence number without a queue id', async () => {
    expectError(await sendVote(1, 'thing').unset('X-Queue-Id'), 400, 'invalid_input');
  });
});
