import { describe, expect, it } from 'vitest';
import { createSession } from '../../src/auth/sessions.js';
import { db, serverUrl, startServerInstance } from '../support/server.js';
import { connectSocket } from '../support/sockets.js';
import { createTestUser } from '../support/users.js';

describe('Socket.IO handshake', () => {
  it('accepts the token in the Authorization header', async () => {
    const user = await createTestUser();

    const socket = await connectSocket({}, serverUrl, {
      extraHeaders: { Authorization: `Bearer ${user.token}` },
    });

    expect(socket.connected).toBe(true);
  });

  it.each([undefined, 'unknown', 42, { token: 'nested' }])(
    'refuses the token %o',
    async (token) => {
      await expect(connectSocket({ token })).rejects.toMatchObject({
        data: { code: 'session_invalid' },
      });
    },
  );

  it.each([
    ['account_suspended', { status: 'suspended' }],
    ['profile_incomplete', { handle: null, displayName: null }],
  ] as const)('refuses a user with %s', async (code, columns) => {
    const user = await createTestUser(columns);

    await expect(connectSocket(user)).rejects.toMatchObject({ data: { code } });
  });
});

describe('signing out', () => {
  it("closes only that session's sockets, on another instance too", async () => {
    const otherInstance = await startServerInstance();
    const user = await createTestUser();
    const socket = await connectSocket(user, otherInstance.url);
    const otherSessionSocket = await connectSocket(
      await createSession(db, user.id),
      otherInstance.url,
    );

    await user.api.post('/auth/logout').expect(204);

    await expect.poll(() => socket.connected).toBe(false);
    // Packets arrive in order, so a disconnection would precede this acknowledgement.
    await otherSessionSocket.emitWithAck('look:leave', {});
    expect(otherSessionSocket.connected).toBe(true);
  });
});
