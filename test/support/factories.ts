import { randomUUID } from 'node:crypto';

import type {
  CurrentUser,
  Look,
  LookPhoto,
  ProductTag,
  Profile,
  UserSummary,
} from '../../src/types/api.generated';

/** One record serves as the account, the public profile and the summary of a user. */
export type TestUser = CurrentUser & Profile;

let recordCount = 0;

export function buildUser(overrides?: Partial<TestUser>): TestUser {
  recordCount += 1;
  return {
    id: randomUUID(),
    email: `user${recordCount}@example.com`,
    handle: `user_${recordCount}`,
    displayName: `User ${recordCount}`,
    avatarUrl: null,
    bio: null,
    role: 'user',
    status: 'active',
    hasPassword: true,
    notificationSettings: { messages: true, comments: true, followers: true },
    followerCount: 0,
    followingCount: 0,
    thingScore: 0,
    rank: null,
    lookCount: 0,
    isFollowing: false,
    isBlocked: false,
    ...overrides,
  };
}

export function getUserSummary({ id, handle, displayName, avatarUrl }: UserSummary): UserSummary {
  return { id, handle, displayName, avatarUrl };
}

export function buildTag(overrides?: Partial<ProductTag>): ProductTag {
  return {
    id: randomUUID(),
    x: 0.5,
    y: 0.5,
    name: 'Cotton trench',
    url: 'https://shop.example/trench',
    brand: null,
    priceText: null,
    couponCode: null,
    ...overrides,
  };
}

export function buildPhoto(overrides?: Partial<LookPhoto>): LookPhoto {
  const id = randomUUID();
  return {
    id,
    url: `/media/${id}.webp`,
    thumbnailUrl: `/media/${id}-thumbnail.webp`,
    thumbhash: '1QcSHQRnh493V4dIh4eXh1h4kJUI',
    width: 1080,
    height: 1440,
    tags: [],
    ...overrides,
  };
}

export function buildLook({ creator = buildUser(), ...overrides }: Partial<Look> = {}): Look {
  recordCount += 1;
  return {
    id: randomUUID(),
    creator: getUserSummary(creator),
    caption: `Caption ${recordCount}`,
    status: 'published',
    hiddenReason: null,
    createdAt: new Date().toISOString(),
    thingCount: 0,
    nothingCount: 0,
    commentCount: 0,
    viewerVote: null,
    viewerCollectionIds: [],
    photos: [buildPhoto()],
    ...overrides,
  };
}
