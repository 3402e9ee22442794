import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { WebSocketRoute } from '@playwright/test';
import { BufferSource, Input, MP4 } from 'mediabunny';

import {
  holdMicrophone,
  openComments,
  postComment,
  sendComment,
  waitForClipPreview,
} from './support/comments';
import { expect, test } from './support/fixtures';
import { startTouch } from './support/touch';

test('a voice comment that is held past a minute stops at 60 s and is posted as 1:00', async ({
  api,
  server,
  openApp,
}) => {
  test.slow();
  await api.createLook(await api.createUser('lena'));
  const page = await openApp(await api.createUser('mia'));
  await openComments(page);

  const touch = await holdMicrophone(page);
  await touch.moveBy({ x: -60, y: -200 });
  await waitForClipPreview(page);
  await touch.release();
  await page.getByRole('button', { name: 'Send', exact: true }).tap();

  await expect(page.getByRole('heading', { name: '1 comment' })).toBeVisible();
  await expect(page.getByRole('article')).toContainText('1:00');
  const [{ audio_path }] = await server.runQuery('select audio_path from comments');
  const file = await readFile(path.join(server.mediaDirectory, audio_path));
  const storedClip = new Input({ source: new BufferSource(file), formats: [MP4] });
  expect(await (await storedClip.getPrimaryAudioTrack())?.getCodec()).toBe('aac');
  expect(await storedClip.computeDuration()).toBeCloseTo(60, 0);

  await page.getByRole('button', { name: 'Play voice clip, 1:00' }).tap();
  await expect(page.getByRole('article')).toContainText(/0:0[1-9]/);
  const seekTouch = await startTouch(page.getByRole('slider', { name: 'Playback position' }));
  await seekTouch.moveBy({ x: seekTouch.box.width / 4 });
  await seekTouch.release();
  await expect(page.getByRole('article')).toContainText(/0:4\d/);
});

test('a second open app sees a comment appear and disappear', async ({ api, openApp }) => {
  await api.createLook(await api.createUser('lena'));
  const authorPage = await openApp(await api.createUser('mia'));
  const readerPage = await openApp(await api.createUser('theo'));
  await openComments(readerPage);
  await expect(readerPage.getByText('No comments yet')).toBeVisible();

  await openComments(authorPage);
  await sendComment(authorPage, 'Is it true to size?');

  for (const page of [authorPage, readerPage]) {
    await expect(page.getByRole('heading', { name: '1 comment' })).toBeVisible();
    await expect(page.getByRole('article')).toHaveText([/Is it true to size\?/]);
  }

  await authorPage.getByRole('button', { name: "Options for @mia's comment" }).tap();
  await authorPage.getByRole('button', { name: 'Delete comment' }).tap();
  await authorPage.getByRole('button', { name: 'Delete', exact: true }).tap();

  await expect(readerPage.getByText('No comments yet')).toBeVisible();
});

test('a comment that was missed while disconnected appears once after reconnecting', async ({
  api,
  openApp,
}) => {
  const creator = await api.createUser('lena');
  const look = await api.createLook(creator);
  const page = await openApp(await api.createUser('mia'));
  const sockets: WebSocketRoute[] = [];
  let isSocketReachable = true;
  let resumeConnection: (() => void) | undefined;
  await page.routeWebSocket(/socket\.io/, async (socket) => {
    // Closing a routed socket emits no error, so Socket.IO would wait for its 20 s connect timeout.
    if (!isSocketReachable) await new Promise<void>((resolve) => (resumeConnection = resolve));
    sockets.push(socket.connectToServer());
  });
  await page.reload();
  await openComments(page);
  await expect(page.getByText('No comments yet')).toBeVisible();
  await postComment(api, creator, look.id, 'Before');
  await expect(page.getByText('Before')).toBeVisible();

  isSocketReachable = false;
  await Promise.all(sockets.map((socket) => socket.close()));
  await postComment(api, creator, look.id, 'Missed');
  await expect.poll(() => resumeConnection).toBeDefined();
  await expect(page.getByText('Missed')).toBeHidden();
  isSocketReachable = true;
  resumeConnection!();

  await expect(page.getByText('Missed')).toBeVisible();
  await postComment(api, creator, look.id, 'After');
  await expect(page.getByRole('heading', { name: '3 comments' })).toBeVisible();
  await expect(page.getByRole('article')).toHaveCount(3);
});

test('a clip that was recorded offline survives a restart and is sent by Retry', async ({
  api,
  server,
  openApp,
}) => {
  await api.createLook(await api.createUser('lena'));
  const page = await openApp(await api.createUser('mia'));
  await openComments(page);
  await page.getByRole('button', { name: 'Record a voice clip' }).tap();
  await expect(page.getByRole('timer')).toContainText(/0:0[2-9]/);
  await page.getByRole('button', { name: 'Stop recording' }).tap();
  await waitForClipPreview(page);

  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Send', exact: true }).tap();
  await expect(page.getByRole('article')).toContainText('needs a connection');
  await page.context().setOffline(false);
  await page.reload();
  await openComments(page);
  await page.getByRole('button', { name: 'Retry' }).tap();

  await expect(page.getByRole('heading', { name: '1 comment' })).toBeVisible();
  expect(await server.runQuery('select kind from comments')).toEqual([{ kind: 'voice' }]);
});
