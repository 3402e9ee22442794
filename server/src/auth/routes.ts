import { definePublicRoute, defineRoute } from '../http/route.js';
import { logInRequestSchema, sessionSchema, signUpRequestSchema } from './schemas.js';
import { logIn, signUp } from './service.js';
import { revokeSession } from './sessions.js';

export const authRoutes = [
  definePublicRoute({
    method: 'post',
    path: '/auth/signup',
    operationId: 'signUp',
    summary: 'Create an account with a password',
    input: { body: signUpRequestSchema },
    output: sessionSchema,
    status: 201,
    async handle({ context, request, body }) {
      await context.rateLimits.signUpsPerIp.consume(String(request.ip));
      return signUp(context.db, body);
    },
  }),

  definePublicRoute({
    method: 'post',
    path: '/auth/login',
    operationId: 'logIn',
    summary: 'Start a session with a password',
    input: { body: logInRequestSchema },
    output: sessionSchema,
    async handle({ context, request, body }) {
      // Counting first and refunding a success keeps the limit exact under concurrent attempts.
      const rateLimitKey = `${body.email} ${request.ip}`;
      await context.rateLimits.failedSignIns.consume(rateLimitKey);
      const session = await logIn(context.db, body);
      await context.rateLimits.failedSignIns.refund(rateLimitKey);
      return session;
    },
  }),

  defineRoute({
    method: 'post',
    path: '/auth/logout',
    operationId: 'logOut',
    summary: 'Revoke the session, its sockets and its push token',
    access: 'anySession',
    input: {},
    handle: ({ context, viewer }) => revokeSession(context, viewer.sessionId),
  }),
];
