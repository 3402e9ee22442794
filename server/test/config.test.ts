import { describe, expect, it } from 'vitest';
import { readConfig } from '../src/config.js';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://swingtag:secret@database.example/swingtag',
  PUBLIC_URL: 'https://api.swingtag.example',
  MEDIA_DIRECTORY: '/var/lib/swingtag',
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'hello@swingtag.example',
};

describe('readConfig', () => {
  it('trusts no proxy and links to the release app by default', () => {
    expect(readConfig(REQUIRED_VARIABLES)).toMatchObject({
      trustedProxyCount: 0,
      appLinkUrl: 'swingtag://',
    });
  });

  it.each(Object.keys(REQUIRED_VARIABLES))('names %s when it is missing', (name) => {
    expect(() => readConfig({ ...REQUIRED_VARIABLES, [name]: undefined })).toThrow(
      `${name}: is required`,
    );
  });

  it('names an invalid variable', () => {
    expect(() => readConfig({ ...REQUIRED_VARIABLES, TRUST_PROXY: 'true' })).toThrow('TRUST_PROXY');
  });
});
