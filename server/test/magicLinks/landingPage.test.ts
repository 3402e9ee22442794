import { describe, expect, it } from 'vitest';
import { expireMagicTokens, requestMagicEmail, verifyProof } from '../support/magicLinks.js';
import { api } from '../support/server.js';

function openLink(link: URL) {
  return api
    .get(link.pathname + link.search)
    .expect(200)
    .expect('Content-Type', /text\/html/);
}

describe('GET /auth/magic/link', () => {
  it('names the address and links into the app', async () => {
    const { email, link, token } = await requestMagicEmail();

    const { text } = await openLink(link);

    expect(text).toContain(email);
    expect(text).toContain(`href="swingtag://?token&#x3D;${token}"`);
  });

  it('does not consume the token', async () => {
    const { link, token } = await requestMagicEmail();

    await openLink(link);

    expect((await verifyProof({ token })).status).toBe(200);
  });

  it('keeps the token out of caches and Referer headers', async () => {
    const { link } = await requestMagicEmail();

    const { headers } = await openLink(link);

    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
    });
  });

  it('says that a link has expired, without naming its address', async () => {
    const { email, link } = await requestMagicEmail();
    await expireMagicTokens(email);

    const { text } = await openLink(link);

    expect(text).toContain('This link has expired');
    expect(text).not.toContain(email);
  });

  it('says that a link was used', async () => {
    const { link, token } = await requestMagicEmail();
    await verifyProof({ token }).expect(200);

    expect((await openLink(link)).text).toContain('This link was already used');
  });

  it('shows a page for a link without a token', async () => {
    const { link } = await requestMagicEmail();
    link.search = '';

    expect((await openLink(link)).text).toContain('This link doesn&#x27;t work');
  });

  it('renders no markup from a token', async () => {
    const { link } = await requestMagicEmail();
    link.searchParams.set('token', '"><b>bold</b>');

    expect((await openLink(link)).text).not.toContain('<b>');
  });
});
