import { defineRoute } from '../http/route.js';
import { deleteAccount } from './service.js';

export const accountDeletionRoutes = [
  defineRoute({
    method: 'delete',
    path: '/me',
    operationId: 'deleteAccount',
    summary: 'Delete the account; its content is hidden at once and purged by a job',
    access: 'anySession',
    input: {},
    handle: ({ context, viewer }) => deleteAccount(context, viewer.id),
  }),
];
