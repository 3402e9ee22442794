import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { z } from 'zod';
import { socketEvents } from '../../src/realtime/server.js';
import { createTestCollection } from '../support/collections.js';
import { createTestComment } from '../support/comments.js';
import { createTestLook } from '../support/looks.js';
import { uploadTestImage, uploadTestVoiceClip } from '../support/media.js';
import { createTestConversation } from '../support/messages.js';
import { openApiDocument, operations } from '../support/operations.js';
import { db } from '../support/server.js';
import { connectSocket } from '../support/sockets.js';
import { createTestModerator } from '../support/users.js';
import { createArbitraryBuilder } from './inputArbitraries.js';

const SAMPLE_OPTIONS = { seed: 7, numRuns: 60 };

let user, buildArbitrary;

beforeEach(async () => {
  user = await createTestModerator();
  const { recipient: otherUser, conversationId } = await createTestConversation({ sender: user });
  const otherLook = await createTestLook(otherUser);
  const records = [
    user,
    otherLook,
    otherUser,
    otherLook.photos[0].tags[0],
    await createTestLook(user),
    await uploadTestImage(user),
    await uploadTestVoiceClip(user),
    await createTestCollection(user),
    { id: conversationId },
    await createTestComment(user, otherLook.id),
  ];
  buildArbitrary = createArbitraryBuilder(
    openApiDocument.components.schemas,
    records.map(({ id }) => id),
  );
});

function convertToText(value: unknown) {
  return (typeof value === 'string' ? value : String(JSON.stringify(value))).toWellFormed();
}

function sendRequest({ method, path, parameters = [], requestBody }, parameterValues, body) {
  const encodeParameters = (location: string) =>
    parameters.flatMap((parameter, index) =>
      parameter.in === location && parameterValues[index] !== undefined
        ? [[parameter.name, encodeURIComponent(convertToText(parameterValues[index]))]]
        : [],
    );
  const pathValues = Object.fromEntries(encodeParameters('path'));
  const request = user.api[method](path.replaceAll(/{(\w+)}/g, (_match, name) => pathValues[name]))
    .query(
      encodeParameters('query')
        .map((entry) => entry.join('='))
        .join('&'),
    )
    .set(Object.fromEntries(encodeParameters('header')));

  if (!requestBody) return request;
  if (requestBody.content['application/json'])
    return request.type('json').send(JSON.stringify(body));
  return request
    .field('kind', convertToText(body?.kind))
    .attach('file', Buffer.from(convertToText(body?.file)), 'upload');
}

describe('generated bad input', () => {
  it.each(operations.filter(({ parameters, requestBody }) => parameters || requestBody))(
    'never makes $method $path fail with a 5xx',
    async (operation) => {
      const { parameters = [], requestBody } = operation;
      const [bodyContent] = Object.values(requestBody?.content ?? {});
      const inputArbitrary = fc.tuple(
        fc.tuple(...parameters.map(({ schema, name }) => buildArbitrary(schema, name))),
        buildArbitrary(bodyContent?.schema ?? {}),
      );

      for (const [parameterValues, body] of fc.sample(inputArbitrary, SAMPLE_OPTIONS)) {
        await db.deleteFrom('rateLimits').execute();
        const response = await sendRequest(operation, parameterValues, body);
        expect(response.status, JSON.stringify({ parameterValues, body })).toBeLessThan(500);
      }
    },
  );

  it.each(socketEvents)('never makes the socket event $name fail internally', async (event) => {
    const socket = await connectSocket(user);
    const payloadArbitrary = buildArbitrary(z.toJSONSchema(event.payload, { io: 'input' }));

    for (const payload of fc.sample(payloadArbitrary, SAMPLE_OPTIONS)) {
      const acknowledgement = await socket.emitWithAck(event.name, payload);
      expect(acknowledgement.error?.code, JSON.stringify(payload)).not.toBe('internal_error');
    }
  });
});
