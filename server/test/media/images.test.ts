import sharp from 'sharp';
import { thumbHashToAverageRGBA } from 'thumbhash';
import { beforeEach, describe, expect, it } from 'vitest';
import { expectError } from '../support/assertions.js';
import { downloadFile, uploadFile } from '../support/media.js';
import { createImage } from '../support/mediaFixtures.js';
import { createTestLook } from '../support/looks.js';
import { createTestUser } from '../support/users.js';

const COLOR_TOLERANCE = 6;

let user;

beforeEach(async () => {
  user = await createTestUser();
});

async function uploadAndDownload(image, kind = 'photo') {
  const response = await uploadFile(user, kind, await image.toBuffer()).expect(201);
  return sharp(await downloadFile(response.body.url));
}

async function expectFirstPixel(image, expectedChannels: number[]) {
  const pixels = await image.raw().toBuffer();
  const differences = expectedChannels.map((expected, index) => Math.abs(pixels[index] - expected));
  expect(Math.max(...differences)).toBeLessThanOrEqual(COLOR_TOLERANCE);
}

describe('photo conversion', () => {
  it.each(['jpeg', 'png', 'webp', 'avif', 'gif'] as const)(
    'stores %s as WebP without enlarging it',
    async (format) => {
      const storedImage = await uploadAndDownload(createImage(30, 40).toFormat(format));

      expect(await storedImage.metadata()).toMatchObject({ format: 'webp', width: 30, height: 40 });
    },
  );

  it('scales a photo down to 1,440 pixels wide', async () => {
    const response = await uploadFile(
      user,
      'photo',
      await createImage(2880, 200).jpeg().toBuffer(),
    );

    expect(response.body).toMatchObject({ width: 1440, height: 100, durationSec: null });
  });

  it('applies the EXIF orientation', async () => {
    const storedImage = await uploadAndDownload(
      createImage(60, 20).withMetadata({ orientation: 6 }).jpeg(),
    );

    expect(await storedImage.metadata()).toMatchObject({ width: 20, height: 60 });
  });

  it('drops the metadata', async () => {
    const image = createImage().withExif({
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' },
    });

    const storedImage = await uploadAndDownload(image.jpeg());

    expect(await storedImage.metadata()).not.toHaveProperty('exif');
  });

  it('converts Display P3 to sRGB', async () => {
    const image = createImage(30, 40, 'rgb(220, 30, 40)').withIccProfile('p3').png();

    await expectFirstPixel(await uploadAndDownload(image), [220, 30, 40]);
  });

  it('fills transparency with white', async () => {
    const image = createImage(30, 40, 'transparent').png();

    await expectFirstPixel(await uploadAndDownload(image), [255, 255, 255]);
  });

  it('crops an avatar to a square', async () => {
    const storedImage = await uploadAndDownload(createImage(900, 500).jpeg(), 'avatar');

    expect(await storedImage.metadata()).toMatchObject({ width: 400, height: 400 });
  });

  it("stores a thumbhash of the photo's colour", async () => {
    const { photos } = await createTestLook();

    const { r, g, b } = thumbHashToAverageRGBA(Buffer.from(photos[0].thumbhash, 'base64'));

    expect([r, g, b].map(Math.round)).toEqual([1, 0, 0]);
  });
});

describe('photo refusals', () => {
  it('refuses SVG and names the format in the error', async () => {
    const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="10" height="10"/>');

    const response = await uploadFile(user, 'photo', svg);

    expectError(response, 415, 'image_unsupported');
    expect(response.body.error.message).toContain('received svg');
  });

  it('detects the format from the content, not from the file name or Content-Type', async () => {
    const response = await user.api
      .post('/media')
      .field('kind', 'photo')
      .attach('file', Buffer.from('plain text'), {
        filename: 'look.jpg',
        contentType: 'image/jpeg',
      });

    expectError(response, 415, 'image_unsupported');
  });

  it.each(['jpeg', 'png', 'webp'] as const)('refuses a truncated %s', async (format) => {
    const file = await createImage(800, 800).toFormat(format).toBuffer();

    expectError(
      await uploadFile(user, 'photo', file.subarray(0, file.length / 2)),
      400,
      'image_corrupt',
    );
  });

  it('refuses more than 52 megapixels', async () => {
    const file = await createImage(7300, 7200).jpeg({ optimiseCoding: false }).toBuffer();

    expectError(await uploadFile(user, 'photo', file), 413, 'image_too_large');
  });
});
