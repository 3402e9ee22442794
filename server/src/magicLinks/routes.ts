import { z } from 'zod';
import { parseBearerToken } from '../http/authentication.js';
import { definePublicRoute, defineRoute } from '../http/route.js';
import { currentUserSchema } from '../users/schemas.js';
import { sendMagicEmail } from './delivery.js';
import { LANDING_PAGE_PATH, renderLandingPage } from './landingPage.js';
import {
  linkProofSchema,
  magicEmailRequestSchema,
  magicLinkPreviewSchema,
  magicProofSchema,
  magicSessionSchema,
  setPasswordRequestSchema,
} from './schemas.js';
import { inspectLink, requireValidLink } from './tokens.js';
import { setPassword, verifyEmail } from './verification.js';

export const magicLinkRoutes = [
  definePublicRoute({
    method: 'post',
    path: '/auth/magic',
    operationId: 'requestMagicEmail',
    summary: 'Send an e-mail with a magic link and code',
    input: { body: magicEmailRequestSchema },
    status: 202,
    async handle({ context, request, body }) {
      await context.rateLimits.magicEmailsPerIp.consume(String(request.ip));
      await sendMagicEmail(context, body);
    },
  }),

  definePublicRoute({
    method: 'get',
    path: LANDING_PAGE_PATH,
    operationId: 'getMagicLinkPage',
    summary: 'Get the page that leads from a magic link into the app',
    // A person reads the response, so a truncated link gets the page and not a JSON error.
    input: { query: z.object({ token: z.string().default('') }) },
    outputMediaTypes: ['text/html'],
    async handle({ context, query, response }) {
      // Mail scanners fetch links, so this request must not consume the token.
      const link = await inspectLink(context.db, query.token);
      response
        .set('Cache-Control', 'no-store')
        .send(renderLandingPage(link, query.token, context.config.appLinkUrl));
    },
  }),

  definePublicRoute({
    method: 'post',
    path: '/auth/magic/preview',
    operationId: 'previewMagicLink',
    summary: 'Get the address that a magic link signs in, without consuming the link',
    input: { body: linkProofSchema },
    output: magicLinkPreviewSchema,
    handle: ({ context, body }) => requireValidLink(context.db, body.token),
  }),

  definePublicRoute({
    method: 'post',
    path: '/auth/magic/verify',
    operationId: 'verifyEmail',
    summary: "Sign in with a magic link or code, keeping a session that is already that user's",
    input: { body: magicProofSchema },
    output: magicSessionSchema,
    async handle({ context, request, body }) {
      const callerToken = parseBearerToken(request.headers.authorization);
      if ('token' in body) return verifyEmail(context, body, callerToken);

      // Counting first and refunding a success keeps the limit exact under concurrent attempts.
      await context.rateLimits.failedMagicCodes.consume(body.email);
      const session = await verifyEmail(context, body, callerToken);
      await context.rateLimits.failedMagicCodes.refund(body.email);
      return session;
    },
  }),

  defineRoute({
    method: 'put',
    path: '/me/password',
    operationId: 'setPassword',
    summary: 'Set a password after a recent link or code, and end the other sessions',
    access: 'activeAccount',
    input: { body: setPasswordRequestSchema },
    output: currentUserSchema,
    handle: ({ context, viewer, body }) => setPassword(context, viewer, body.password),
  }),
];
