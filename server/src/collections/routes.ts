import { pageQuerySchema } from '../http/pagination.js';
import { applyQueuedAction, queueHeadersSchema } from '../http/queuedActions.js';
import { defineRoute } from '../http/route.js';
import { idParamsSchema } from '../http/schemas.js';
import { lookPageSchema } from '../looks/schemas.js';
import { getCollectionLookPage, getThingLookPage, listCollections } from './queries.js';
import {
  collectionItemParamsSchema,
  collectionListSchema,
  collectionRequestSchema,
  collectionSchema,
} from './schemas.js';
import {
  createCollection,
  deleteCollection,
  renameCollection,
  saveLook,
  unsaveLook,
} from './service.js';

export const collectionRoutes = [
  defineRoute({
    method: 'get',
    path: '/collections',
    operationId: 'listCollections',
    summary: 'List all of the viewer\'s collections: "Saved", then newest first',
    input: {},
    output: collectionListSchema,
    handle: ({ context, viewer }) => listCollections(context.db, viewer.id),
  }),

  defineRoute({
    method: 'post',
    path: '/collections',
    operationId: 'createCollection',
    summary: 'Create a collection',
    input: { body: collectionRequestSchema },
    output: collectionSchema,
    status: 201,
    handle: ({ context, viewer, body }) => createCollection(context.db, viewer.id, body.name),
  }),

  defineRoute({
    method: 'patch',
    path: '/collections/:id',
    operationId: 'renameCollection',
    summary: 'Rename a collection other than "Saved"',
    input: { params: idParamsSchema, body: collectionRequestSchema },
    output: collectionSchema,
    handle: ({ context, viewer, params, body }) =>
      renameCollection(context.db, viewer.id, params.id, body.name),
  }),

  defineRoute({
    method: 'delete',
    path: '/collections/:id',
    operationId: 'deleteCollection',
    summary: 'Delete a collection other than "Saved"',
    input: { params: idParamsSchema },
    handle: ({ context, viewer, params }) => deleteCollection(context.db, viewer.id, params.id),
  }),

  defineRoute({
    method: 'get',
    path: '/collections/:id/looks',
    operationId: 'listCollectionLooks',
    summary: "List a collection's looks, most recently saved first",
    input: { params: idParamsSchema, query: pageQuerySchema },
    output: lookPageSchema,
    handle: ({ context, viewer, params, query }) =>
      getCollectionLookPage(context.db, viewer.id, params.id, query),
  }),

  defineRoute({
    method: 'put',
    path: '/collections/:id/looks/:lookId',
    operationId: 'saveLook',
    summary: 'Add a look to a collection',
    input: { params: collectionItemParamsSchema, headers: queueHeadersSchema },
    handle: ({ context, viewer, params, headers }) =>
      applyQueuedAction(context.db, viewer.id, headers, (transaction) =>
        saveLook(transaction, viewer.id, { collectionId: params.id, lookId: params.lookId }),
      ),
  }),

  defineRoute({
    method: 'delete',
    path: '/collections/:id/looks/:lookId',
    operationId: 'unsaveLook',
    summary: 'Remove a look from a collection',
    input: { params: collectionItemParamsSchema, headers: queueHeadersSchema },
    handle: ({ context, viewer, params, headers }) =>
      applyQueuedAction(context.db, viewer.id, headers, (transaction) =>
        unsaveLook(transaction, viewer.id, { collectionId: params.id, lookId: params.lookId }),
      ),
  }),

  defineRoute({
    method: 'get',
    path: '/me/thing-looks',
    operationId: 'listThingLooks',
    summary: 'List the looks that the viewer voted THING on, newest vote first',
    input: { query: pageQuerySchema },
    output: lookPageSchema,
    handle: ({ context, viewer, query }) => getThingLookPage(context.db, viewer.id, query),
  }),
];
