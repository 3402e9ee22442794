import { expect, it, onTestFinished } from 'vitest';
import { startJobRunner } from '../../src/jobs/runner.js';
import { castVote, createTestLook, getLook } from '../support/looks.js';
import { api, context } from '../support/server.js';
import { createTestUsers } from '../support/users.js';

it("purges a deleted account without waiting for the job's schedule", async () => {
  const [user, creator] = await createTestUsers(2);
  const { photos } = await createTestLook(user);
  const votedLook = await createTestLook(creator);
  await castVote(user, votedLook.id, 'thing');
  const runner = startJobRunner(context);
  onTestFinished(() => runner.stop());

  await user.api.delete('/me').expect(204);

  await expect.poll(() => getLook(creator, votedLook.id)).toMatchObject({ thingCount: 0 });
  await api.get(photos[0].url).expect(404);
});
