import { z } from 'zod';
import { createOptionalTextSchema, createRequiredTextSchema, idSchema } from '../http/schemas.js';

const MAX_DISPLAY_NAME_LENGTH = 40;
const MAX_BIO_LENGTH = 160;

export const handleSchema = z
  .string()
  .transform((handle) => handle.trim().replace(/^@/, '').toLowerCase())
  .pipe(z.string().regex(/^[a-z0-9_]{3,20}$/, 'Use 3–20 letters, numbers or underscores'));

export const userSummarySchema = z
  .object({
    id: idSchema,
    handle: z.string(),
    displayName: z.string(),
    avatarUrl: z.string().nullable(),
  })
  .meta({ id: 'UserSummary' });

export const notificationSettingsSchema = z
  .object({ messages: z.boolean(), comments: z.boolean(), followers: z.boolean() })
  .meta({ id: 'NotificationSettings' });

export const currentUserSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    handle: z.string().nullable(),
    displayName: z.string().nullable(),
    avatarUrl: z.string().nullable(),
    bio: z.string().nullable(),
    role: z.enum(['user', 'moderator']),
    status: z.enum(['active', 'suspended', 'deleted']),
    hasPassword: z.boolean(),
    notificationSettings: notificationSettingsSchema,
  })
  .meta({ id: 'CurrentUser' });

export const profileSchema = z
  .object({
    ...userSummarySchema.shape,
    bio: z.string().nullable(),
    followerCount: z.int(),
    followingCount: z.int(),
    thingScore: z.int(),
    rank: z.int().nullable().describe('All-time rank; null when unranked'),
    lookCount: z.int(),
    isFollowing: z.boolean(),
    isBlocked: z.boolean().describe('Whether the viewer has blocked this user'),
  })
  .meta({ id: 'Profile' });

export const updateProfileRequestSchema = z
  .object({
    handle: handleSchema,
    displayName: createRequiredTextSchema(MAX_DISPLAY_NAME_LENGTH, 'Enter your name'),
    bio: createOptionalTextSchema(MAX_BIO_LENGTH),
    avatarMediaId: idSchema.nullish().describe('Absent keeps the avatar; null removes it'),
  })
  .meta({ id: 'UpdateProfileRequest' });

export const handleAvailabilitySchema = z
  .object({ isAvailable: z.boolean() })
  .meta({ id: 'HandleAvailability' });

export type UserSummary = z.infer<typeof userSummarySchema>;
export type UpdateProfileRequest = z.infer<typeof updateProfileRequestSchema>;
