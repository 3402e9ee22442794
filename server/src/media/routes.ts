import { assertAccess, parseBearerToken } from '../http/authentication.js';
import { definePublicRoute, defineRoute } from '../http/route.js';
import { authorizeDownload, sendMediaFile } from './downloads.js';
import { fileNameParamsSchema, mediaSchema, uploadRequestSchema } from './schemas.js';
import { storeMedia } from './service.js';
import { uploadParser } from './uploadParser.js';

export const mediaRoutes = [
  defineRoute({
    method: 'post',
    path: '/media',
    operationId: 'uploadMedia',
    summary: 'Upload a photo, an avatar or a voice clip',
    access: 'activeAccount',
    input: { body: uploadRequestSchema },
    bodyParser: uploadParser,
    output: mediaSchema,
    status: 201,
    async handle({ context, viewer, body }) {
      // Profile setup needs only the avatar.
      if (body.kind !== 'avatar') assertAccess(viewer, 'completeProfile');
      await context.rateLimits.uploads.consume(viewer.id);
      return storeMedia(context, viewer.id, body);
    },
  }),

  definePublicRoute({
    method: 'get',
    path: '/media/:fileName',
    operationId: 'downloadMedia',
    summary:
      'Download a file, with Range support; message audio and report evidence need a session',
    input: { params: fileNameParamsSchema },
    outputMediaTypes: ['image/webp', 'audio/mp4'],
    async handle({ context, params, request, response }) {
      const token = parseBearerToken(request.headers.authorization);
      const audience = await authorizeDownload(context, params.fileName, token);
      await sendMediaFile(response, context.mediaStorage.directory, params.fileName, audience);
    },
  }),
];
