import { screen, waitFor } from '@testing-library/react-native';

import { addLook } from '../../api/records';
import { failNextRequest, getRequests, pauseRequests } from '../../api/requests';
import { comments } from '../../api/routes/comments';
import { pressButton } from '../../support/actions';
import { renderCommentsSheet, sendComment, typeComment } from '../../support/comments';
import { storedFiles } from '../../support/deviceServices';
import { recordClip, waitForPlayer } from '../../support/recording';
import { restartApp, setOnline } from '../../support/renderApp';

const POST_ROUTE = 'POST /looks/{id}/comments';

async function restartAndOpenComments() {
  await restartApp();
  await pressButton(/^Comments/);
}

async function sendClip() {
  await recordClip(5);
  await pressButton('Send');
}

beforeEach(async () => {
  addLook();
  await renderCommentsSheet();
});

describe('a draft', () => {
  it('counts an emoji as one character', async () => {
    await typeComment('👨‍👩‍👧‍👦'.repeat(500));

    expect(screen.getByText('500/500')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
  });

  it('disables Send for text over the limit, without truncating it', async () => {
    await typeComment('a'.repeat(501));

    expect(screen.getByLabelText('Write a comment')).toHaveDisplayValue('a'.repeat(501));
    expect(screen.getByText('Use 500 characters or fewer')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('keeps its text across a restart', async () => {
    await typeComment('Half a thought');

    await restartAndOpenComments();

    expect(await screen.findByDisplayValue('Half a thought')).toBeVisible();
  });

  it('keeps its clip across a restart', async () => {
    await recordClip(8);

    await restartAndOpenComments();

    await waitForPlayer(8);
  });
});

describe('sending', () => {
  it('posts a clip with its waveform', async () => {
    await sendClip();

    await screen.findByText('1 comment');
    expect(getRequests(POST_ROUTE)).toMatchObject([
      { body: { kind: 'voice', waveform: expect.arrayContaining([100]) } },
    ]);
  });

  it("deletes a posted clip's local file", async () => {
    await sendClip();

    await waitFor(() => expect(storedFiles.size).toBe(0));
  });

  it('posts text after a clip that is still uploading', async () => {
    const resumeUploads = pauseRequests('POST /media');
    await sendClip();
    await sendComment('As I said');
    expect(screen.getAllByText('Sending…')).toHaveLength(2);

    resumeUploads();

    await waitFor(() =>
      expect(comments.getAll()).toMatchObject([{ kind: 'voice' }, { kind: 'text' }]),
    );
  });

  it.each([
    ['text', () => sendComment('Great coat')],
    ['voice', sendClip],
  ])('offline keeps a %s comment for Retry, across a restart', async (kind, sendContent) => {
    await setOnline(false);
    await sendContent();
    await screen.findByText(/^Not sent.*needs a connection/);
    await setOnline(true);
    await restartAndOpenComments();

    await pressButton('Retry');

    await screen.findByText('1 comment');
    expect(comments.getAll()).toMatchObject([{ kind }]);
  });

  it('retries under the same id, without uploading again', async () => {
    failNextRequest(POST_ROUTE);
    await sendClip();

    await pressButton('Retry');

    await screen.findByText('1 comment');
    const [firstRequest, secondRequest] = getRequests(POST_ROUTE);
    expect(secondRequest.body).toEqual(firstRequest.body);
    expect(getRequests('POST /media')).toHaveLength(1);
  });

  it('uploads again when the earlier upload has expired', async () => {
    failNextRequest(POST_ROUTE);
    await sendClip();
    await screen.findByText(/^Not sent/);
    failNextRequest(POST_ROUTE, { status: 409, code: 'media_expired' });

    await pressButton('Retry');

    await screen.findByText('1 comment');
    expect(getRequests('POST /media')).toHaveLength(2);
  });

  it('shows a comment once, as sent, when only its response was lost', async () => {
    failNextRequest(POST_ROUTE, 'response_lost');

    await sendComment('Great coat');

    await screen.findByRole('button', { name: /^Reply to/ });
    expect(screen.getAllByText('Great coat')).toHaveLength(1);
    expect(screen.queryByText(/^Not sent/)).toBeNull();
  });
});
