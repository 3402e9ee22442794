import { randomUUID } from 'node:crypto';

import type { Collection, Leaderboard, Look } from '../../../src/types/api.generated';
import type { TestUser } from '../../support/factories';
import { looks, users } from '../records';
import { createTable, getPage } from '../table';
import type { RouteHandlers } from '../types';

type CollectionRecord = Pick<Collection, 'id' | 'name' | 'isDefault'>;

export const DEFAULT_COLLECTION = { id: randomUUID(), name: 'Saved', isDefault: true };

const EMPTY_LEADERBOARD = { items: [], viewerEntry: null, computedAt: null, resetsAt: null };

export const collections = createTable<CollectionRecord>();
export const followersByUserId = createTable<TestUser[]>();
export const leaderboardsByPeriod = createTable<Partial<Leaderboard>>();

export function addCollection(name: string): CollectionRecord {
  const collection = { id: randomUUID(), name, isDefault: false };
  collections.set(collection.id, collection);
  return collection;
}

function getCollectionLooks(collectionId: string) {
  return looks.getAll().filter((look) => look.viewerCollectionIds.includes(collectionId));
}

function getThingLooks() {
  return looks.getAll().filter((look) => look.viewerVote === 'thing');
}

function getPreview(listedLooks: Look[]) {
  return {
    lookCount: listedLooks.length,
    coverPhotos: listedLooks.slice(0, 3).flatMap((look) => look.photos.slice(0, 1)),
  };
}

function getCollection(record: CollectionRecord): Collection {
  return { ...record, ...getPreview(getCollectionLooks(record.id)) };
}

function setFollowing(userId: string, isFollowing: boolean) {
  const user = users.getOrThrow(userId);
  user.followerCount += Number(isFollowing) - Number(user.isFollowing);
  user.isFollowing = isFollowing;
}

export const socialRoutes: RouteHandlers = {
  'GET /users': ({ viewer, query }) =>
    getPage(
      users.getAll().filter((user) => user !== viewer && user.handle.startsWith(query.query ?? '')),
      query,
    ),

  'GET /users/{id}/followers': ({ params, query }) =>
    getPage(followersByUserId.get(params.id) ?? [], query),

  'GET /users/{id}/following': ({ query }) =>
    getPage(
      users.getAll().filter((user) => user.isFollowing),
      query,
    ),

  'PUT /users/{id}/follow': ({ params }) => setFollowing(params.id, true),

  'DELETE /users/{id}/follow': ({ params }) => setFollowing(params.id, false),

  'GET /collections': () => ({
    items: [DEFAULT_COLLECTION, ...collections.getAll()].map(getCollection),
    thingLooks: getPreview(getThingLooks()),
  }),

  'POST /collections': ({ body }) => getCollection(addCollection(body.name)),

  'PATCH /collections/{id}': ({ params, body }) =>
    getCollection(Object.assign(collections.getOrThrow(params.id), body)),

  'DELETE /collections/{id}': ({ params }) => {
    collections.delete(collections.getOrThrow(params.id).id);
  },

  'GET /collections/{id}/looks': ({ params, query }) =>
    getPage(getCollectionLooks(params.id), query),

  'PUT /collections/{id}/looks/{lookId}': ({ params }) => {
    looks.getOrThrow(params.lookId).viewerCollectionIds.push(params.id);
  },

  'DELETE /collections/{id}/looks/{lookId}': ({ params }) => {
    const look = looks.getOrThrow(params.lookId);
    look.viewerCollectionIds = look.viewerCollectionIds.filter((id) => id !== params.id);
  },

  'GET /me/thing-looks': ({ query }) => getPage(getThingLooks(), query),

  'GET /leaderboard': ({ query }) => ({
    ...EMPTY_LEADERBOARD,
    ...leaderboardsByPeriod.get(query.period ?? 'weekly'),
  }),
};
