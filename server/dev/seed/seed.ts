import type { AppContext } from '../../src/context.js';
import { recomputeScores } from '../../src/jobs/recomputeScores.js';
import { createSocketPushService } from '../../src/notifications/socketPushService.js';
import { seedAccounts } from './accounts.js';
import { seedComments } from './comments.js';
import { seedDemoLoginVotes, seedLooks } from './looks.js';
import { seedMessages } from './messages.js';
import { seedSafety } from './safety.js';
import { seedSocial } from './social.js';
import type { SeedStep } from './types.js';

const SEED_STEPS: SeedStep[] = [
  seedDemoLoginVotes,
  seedSocial,
  seedComments,
  seedMessages,
  seedSafety,
  recomputeScores,
];

function createIdLookup(records: { name: string; id: string }[]) {
  return (name: string) => {
    const record = records.find((candidate) => candidate.name === name);
    if (!record) throw new Error(`No demo record has the name ${name}`);
    return record.id;
  };
}

async function seedDemoData(context: AppContext) {
  const { creators, voters, moderator } = await seedAccounts(context);
  const accounts = {
    getUserId: createIdLookup([...creators, ...voters, moderator]),
    creatorIds: creators.map(({ id }) => id),
    voterIds: voters.map(({ id }) => id),
  };
  const demoData = { ...accounts, getLookId: createIdLookup(await seedLooks(context, accounts)) };
  for (const runStep of SEED_STEPS) await runStep(context, demoData);
}

export async function seedEmptyDatabase(context: AppContext) {
  if (await context.db.selectFrom('users').select('id').limit(1).executeTakeFirst()) return;

  console.log('Creating the demo data…');
  // The development PushService would print a line for every seeded follow, comment and message.
  await seedDemoData({ ...context, pushService: createSocketPushService(context) });
}
