import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { expectFieldError } from '../support/assertions.js';
import { buildLookRequest, TEST_TAG } from '../support/looks.js';
import { createTestUser } from '../support/users.js';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

async function publishLook(options, overrides = {}) {
  const creator = await createTestUser();
  const request = await buildLookRequest(creator, options);
  return creator.api.post('/looks').send({ ...request, ...overrides });
}

function publishTag(fields) {
  return publishLook({ tags: [{ ...TEST_TAG, ...fields }] });
}

describe('caption', () => {
  it.each([
    ['300 family emoji', FAMILY_EMOJI.repeat(300)],
    ['markup, quotes and line breaks', `<b>"Mia's"</b> & co\n'); drop table looks; --`],
    ['right-to-left text', 'إطلالة اليوم'],
  ])('stores %s as typed', async (_description, caption) => {
    expect((await publishLook({ caption })).body.caption).toBe(caption);
  });

  it.each([
    ['301 characters', 'a'.repeat(301)],
    ['one letter with 5,000 combining marks', `a${'\u0301'.repeat(5000)}`],
    ['a NUL character', 'a\0b'],
    ['a lone surrogate', 'a\ud83d'],
  ])('refuses %s', async (_description, caption) => {
    expectFieldError(await publishLook({ caption }), 'caption');
  });
});

describe('photos', () => {
  it.each([0, 6])('refuses %i photos', async (photoCount) => {
    const photos = Array.from({ length: photoCount }, () => ({ mediaId: randomUUID() }));

    expectFieldError(await publishLook({}, { photos }), 'photos');
  });

  it('refuses the same photo twice', async () => {
    const photo = { mediaId: randomUUID() };

    expectFieldError(await publishLook({}, { photos: [photo, photo] }), 'photos');
  });

  it('refuses 11 tags on a photo', async () => {
    expectFieldError(await publishLook({ tags: Array(11).fill(TEST_TAG) }), 'photos.0.tags');
  });
});

describe('tag link', () => {
  it.each([
    'Https://Shop.example/A?utm=1&b=%20#top',
    'https://bücher.example/größe',
    'https://shop.example/@mia',
    'https://shop.example:8443',
  ])('stores %s trimmed and otherwise as entered', async (url) => {
    const response = await publishTag({ url: ` ${url}\n` });

    expect(response.body.photos[0].tags[0].url).toBe(url);
  });

  it.each([
    ['http://shop.test', 'Link must start with https'],
    ['shop.example', 'Link must start with https'],
    ['javascript:alert(1)', 'Link must start with https'],
    ['https://mia:secret@shop.example', "Link can't include a user name or password"],
    ['https://shop.example\\@other.example', "Link can't include a user name or password"],
    ['https://', 'Enter a valid link'],
    ['https:///mia@shop.example', 'Enter a valid link'],
    ['https://shop example.com', 'Enter a valid link'],
  ])('refuses %s with "%s"', async (url, expectedText) => {
    expectFieldError(await publishTag({ url }), 'photos.0.tags.0.url', expectedText);
  });
});

describe('tag fields', () => {
  it('upper-cases the coupon code', async () => {
    const response = await publishTag({ couponCode: ' spring-10 ' });

    expect(response.body.photos[0].tags[0].couponCode).toBe('SPRING-10');
  });

  it('stores blank optional fields as null', async () => {
    const response = await publishTag({ brand: ' ', priceText: '', couponCode: '' });

    expect(response.body.photos[0].tags[0]).toMatchObject({
      brand: null,
      priceText: null,
      couponCode: null,
    });
  });

  it.each([
    ['name', ' '],
    ['couponCode', 'SPRING 10'],
    ['couponCode', 'straße'],
    ['x', 1.01],
    ['y', -0.01],
  ])('refuses the %s "%s"', async (field, value) => {
    expectFieldError(await publishTag({ [field]: value }), `photos.0.tags.0.${field}`);
  });

  it.each([
    ['name', 80, ''],
    ['brand', 60, ''],
    ['priceText', 30, ''],
    ['couponCode', 30, ''],
    ['url', 2048, 'https://shop.example/'],
  ])('limits %s to %i characters', async (field, maxLength, prefix) => {
    const longestValue = prefix.padEnd(maxLength, 'A');

    expect((await publishTag({ [field]: longestValue })).status).toBe(201);
    expectFieldError(await publishTag({ [field]: `${longestValue}A` }), `photos.0.tags.0.${field}`);
  });
});
