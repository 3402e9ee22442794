import { z } from 'zod';
import { defineRoute } from '../http/route.js';
import { idParamsSchema } from '../http/schemas.js';
import { getCurrentUser, getProfile, isHandleAvailable } from './queries.js';
import {
  currentUserSchema,
  handleAvailabilitySchema,
  handleSchema,
  profileSchema,
  updateProfileRequestSchema,
} from './schemas.js';
import { updateProfile } from './service.js';

export const userRoutes = [
  defineRoute({
    method: 'get',
    path: '/me',
    operationId: 'getCurrentUser',
    summary: 'Get the signed-in user',
    access: 'anySession',
    input: {},
    output: currentUserSchema,
    handle: ({ context, viewer }) => getCurrentUser(context.db, viewer.id),
  }),

  defineRoute({
    method: 'put',
    path: '/me/profile',
    operationId: 'updateProfile',
    summary: 'Set up or edit the profile',
    access: 'activeAccount',
    input: { body: updateProfileRequestSchema },
    output: currentUserSchema,
    handle: ({ context, viewer, body }) => updateProfile(context, viewer.id, body),
  }),

  defineRoute({
    method: 'get',
    path: '/handles/:handle',
    operationId: 'getHandleAvailability',
    summary: 'Check whether the signed-in user can take a handle',
    access: 'activeAccount',
    input: { params: z.object({ handle: handleSchema }) },
    output: handleAvailabilitySchema,
    handle: async ({ context, viewer, params }) => ({
      isAvailable: await isHandleAvailable(context.db, viewer.id, params.handle),
    }),
  }),

  defineRoute({
    method: 'get',
    path: '/users/:id',
    operationId: 'getProfile',
    summary: 'Get a profile with its live THING score',
    input: { params: idParamsSchema },
    output: profileSchema,
    handle: ({ context, viewer, params }) => getProfile(context.db, viewer.id, params.id),
  }),
];
