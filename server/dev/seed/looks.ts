import { randomUUID } from 'node:crypto';
import { subHours } from 'date-fns/subHours';
import { sql } from 'kysely';
import type { CoreContext } from '../../src/context.js';
import type { Database } from '../../src/database/connection.js';
import { publishLook } from '../../src/looks/publishing.js';
import { createLookRequestSchema, type LookPhoto } from '../../src/looks/schemas.js';
import { recordTagEvent } from '../../src/tags/service.js';
import { castVote } from '../../src/votes/service.js';
import { uploadAsset } from './assets.js';
import demoLooks from './assets/looks.json' with { type: 'json' };
import type { DemoData } from './types.js';

type DemoLook = (typeof demoLooks)[number];

function createSlug(text: string) {
  return text
    .toLowerCase()
    .match(/[a-z]+/g)
    ?.join('-');
}

async function publishDemoLook(context: CoreContext, creatorId: string, demoLook: DemoLook) {
  const photos = await Promise.all(
    demoLook.photos.map(async ({ file, tags }) => ({
      mediaId: await uploadAsset(context, creatorId, 'photo', file),
      tags: tags.map((tag) => ({
        ...tag,
        url: `https://${createSlug(tag.brand)}.example/${createSlug(tag.name)}`,
      })),
    })),
  );
  const request = createLookRequestSchema.parse({
    id: randomUUID(),
    caption: demoLook.caption,
    photos,
  });
  return publishLook(context.db, creatorId, request);
}

async function seedVotes(
  context: CoreContext,
  lookId: string,
  voterIds: string[],
  thingShare: number,
) {
  for (const [voterIndex, userId] of voterIds.entries()) {
    const value = voterIndex < voterIds.length * thingShare ? 'thing' : 'nothing';
    await castVote(context, { userId, lookId, value });
  }
}

/** Each later tag of a look gets fewer events. */
async function seedTagEvents(db: Database, photos: LookPhoto[], voterIds: string[]) {
  for (const [tagIndex, tag] of photos.flatMap((photo) => photo.tags).entries()) {
    const shopperIds = voterIds.slice(0, Math.floor(voterIds.length / (2 * tagIndex + 2)));
    for (const [shopperIndex, userId] of shopperIds.entries()) {
      await recordTagEvent(db, userId, tag.id, 'open_link');
      if (tag.couponCode && shopperIndex % 2 === 0)
        await recordTagEvent(db, userId, tag.id, 'copy_code');
    }
  }
}

/** Moves a look into the past, and spreads its votes over the time since. */
async function backdateLook(db: Database, lookId: string, createdAt: Date) {
  await db.updateTable('looks').set({ createdAt }).where('id', '=', lookId).execute();
  await db
    .updateTable('votes')
    .set({ createdAt: sql`now() - random() * (now() - ${createdAt})` })
    .where('lookId', '=', lookId)
    .execute();
}

export function seedLooks(
  context: CoreContext,
  { getUserId, voterIds }: Omit<DemoData, 'getLookId'>,
) {
  return Promise.all(
    demoLooks.map(async (demoLook, lookIndex) => {
      const look = await publishDemoLook(context, getUserId(demoLook.creatorHandle), demoLook);
      const lookVoterIds = voterIds.slice(lookIndex % 9);
      await seedVotes(context, look.id, lookVoterIds, demoLook.thingShare);
      await seedTagEvents(context.db, look.photos, lookVoterIds);
      await backdateLook(context.db, look.id, subHours(new Date(), demoLook.ageHours));
      return { name: demoLook.name, id: look.id };
    }),
  );
}

/** Fills "My THINGs" for the main demo login, and leaves the other looks in its feed. */
export async function seedDemoLoginVotes(context: CoreContext, { getUserId, getLookId }: DemoData) {
  for (const lookName of ['flat-lay-satin-slip', 'flat-lay-linen-camp-shirt']) {
    await castVote(context, {
      userId: getUserId('mia_fit'),
      lookId: getLookId(lookName),
      value: 'thing',
    });
  }
}
