import { pageQuerySchema } from '../http/pagination.js';
import { defineRoute } from '../http/route.js';
import { idParamsSchema } from '../http/schemas.js';
import { deleteLook, updateLook } from './editing.js';
import { publishLook } from './publishing.js';
import { getCreatorLookPage, getLook } from './queries.js';
import {
  createLookRequestSchema,
  lookPageSchema,
  lookSchema,
  updateLookRequestSchema,
} from './schemas.js';

export const lookRoutes = [
  defineRoute({
    method: 'post',
    path: '/looks',
    operationId: 'createLook',
    summary: 'Publish a look from uploaded photos',
    input: { body: createLookRequestSchema },
    output: lookSchema,
    status: 201,
    handle: ({ context, viewer, body }) => publishLook(context.db, viewer.id, body),
  }),

  defineRoute({
    method: 'get',
    path: '/looks/:id',
    operationId: 'getLook',
    summary: 'Get a look with its photos and tags',
    input: { params: idParamsSchema },
    output: lookSchema,
    handle: ({ context, viewer, params }) => getLook(context.db, viewer.id, params.id),
  }),

  defineRoute({
    method: 'patch',
    path: '/looks/:id',
    operationId: 'updateLook',
    summary: "Edit the caption and tags of the viewer's own look",
    input: { params: idParamsSchema, body: updateLookRequestSchema },
    output: lookSchema,
    handle: ({ context, viewer, params, body }) =>
      updateLook(context.db, viewer.id, params.id, body),
  }),

  defineRoute({
    method: 'delete',
    path: '/looks/:id',
    operationId: 'deleteLook',
    summary: "Delete the viewer's own look with its media, tags, votes, comments and saves",
    input: { params: idParamsSchema },
    handle: ({ context, viewer, params }) => deleteLook(context, viewer.id, params.id),
  }),

  defineRoute({
    method: 'get',
    path: '/users/:id/looks',
    operationId: 'listUserLooks',
    summary: "List a creator's looks, newest first",
    input: { params: idParamsSchema, query: pageQuerySchema },
    output: lookPageSchema,
    handle: ({ context, viewer, params, query }) =>
      getCreatorLookPage(context.db, viewer.id, params.id, query),
  }),
];
