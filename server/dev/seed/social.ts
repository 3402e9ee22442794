import { listCollections } from '../../src/collections/queries.js';
import { createCollection, saveLook } from '../../src/collections/service.js';
import { followUser } from '../../src/follows/service.js';
import type { SeedStep } from './types.js';

const FOLLOWEES_BY_HANDLE = {
  mia_fit: ['lena_edit', 'amara_wears', 'ruth_in_colour', 'kai_layers'],
  lena_edit: ['mia_fit', 'amara_wears', 'sofia_sol'],
  amara_wears: ['mia_fit', 'lena_edit', 'ruth_in_colour'],
  sofia_sol: ['mia_fit', 'lena_edit'],
  theo_daily: ['mia_fit', 'kai_layers', 'jo_denim'],
  yuna_street: ['mia_fit', 'amara_wears'],
  mod_robin: ['lena_edit', 'theo_daily'],
};

const COLLECTIONS = [
  { owner: 'mia_fit', name: 'Saved', looks: ['double-denim', 'chore-jacket', 'lilac-puffer'] },
  {
    owner: 'mia_fit',
    name: 'Work',
    looks: ['flat-lay-checked-blazer', 'flat-lay-camel-trench', 'checked-blazer'],
  },
  {
    owner: 'mia_fit',
    name: 'Holiday',
    looks: ['flat-lay-linen-camp-shirt', 'flat-lay-daisy-dress', 'yellow-sundress'],
  },
  { owner: 'lena_edit', name: 'Saved', looks: ['flat-lay-cable-knit', 'green-pleats'] },
  { owner: 'mod_robin', name: 'Saved', looks: ['chore-jacket'] },
];

/** Each later creator gets fewer of the voters as followers. */
const seedFollows: SeedStep = async (context, { getUserId, creatorIds, voterIds }) => {
  const voterFollows = creatorIds.flatMap((followeeId, creatorIndex) =>
    voterIds.slice(2 * creatorIndex).map((followerId) => ({ followerId, followeeId })),
  );
  const namedFollows = Object.entries(FOLLOWEES_BY_HANDLE).flatMap(([follower, followees]) =>
    followees.map((followee) => ({
      followerId: getUserId(follower),
      followeeId: getUserId(followee),
    })),
  );
  for (const follow of [...voterFollows, ...namedFollows]) await followUser(context, follow);
};

const seedCollections: SeedStep = async ({ db }, { getUserId, getLookId }) => {
  for (const { owner, name, looks } of COLLECTIONS) {
    const ownerId = getUserId(owner);
    const { items } = await listCollections(db, ownerId);
    const collection =
      items.find((item) => item.name === name) ?? (await createCollection(db, ownerId, name));
    for (const lookName of looks) {
      await saveLook(db, ownerId, { collectionId: collection.id, lookId: getLookId(lookName) });
    }
  }
};

export const seedSocial: SeedStep = async (context, demoData) => {
  await seedFollows(context, demoData);
  await seedCollections(context, demoData);
};
