import pLimit from 'p-limit';
import sharp, { type ResizeOptions } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { ApiError } from '../http/errors.js';
import type { UploadedFile } from './schemas.js';

const MAX_PIXEL_COUNT = 52_000_000;
const SUPPORTED_FORMATS = ['jpeg', 'png', 'webp', 'avif', 'gif'];
const WEBP_OPTIONS = { quality: 80, effort: 2 };

const SCALE_DOWN = { fit: 'inside', withoutEnlargement: true } as const;
const PHOTO_SIZE = { width: 1440, height: 4320, ...SCALE_DOWN };
const THUMBNAIL_SIZE = { width: 540, height: 1620, ...SCALE_DOWN };
const THUMBHASH_SIZE = { width: 64, height: 64, ...SCALE_DOWN };
const AVATAR_SIZE = { width: 400, height: 400, fit: 'cover' } as const;

// Decoded images are large, so the number of concurrent conversions bounds the server's memory.
const limitConcurrency = pLimit(2);
// Each upload is decoded once, so the operation cache would only retain memory.
sharp.cache(false);

function createUnsupportedError(format: string) {
  return new ApiError(
    415,
    'image_unsupported',
    `file format must be one of ${SUPPORTED_FORMATS.join(', ')}, received ${format}`,
  );
}

function throwDecodingError(cause: Error): never {
  if (cause.message.includes('unsupported image format'))
    throw createUnsupportedError('unrecognised data');
  throw new ApiError(400, 'image_corrupt', `file cannot be decoded: ${cause.message}`);
}

async function assertSupportedImage(file: UploadedFile) {
  const metadata = await sharp(file.path, { limitInputPixels: false })
    .metadata()
    .catch(throwDecodingError);

  // sharp reports both AVIF and HEIC as heif, and can decode only AVIF.
  const heifFormat = metadata.compression === 'av1' ? 'avif' : 'heic';
  const format = metadata.format === 'heif' ? heifFormat : metadata.format;
  if (!SUPPORTED_FORMATS.includes(format)) throw createUnsupportedError(format);

  if (metadata.width * metadata.height > MAX_PIXEL_COUNT) {
    throw new ApiError(
      413,
      'image_too_large',
      `file must have at most ${MAX_PIXEL_COUNT} pixels, received ${metadata.width}x${metadata.height}`,
    );
  }
}

/** Decodes to upright, opaque sRGB pixels, which carry none of the file's metadata. */
async function decodeImage(file: UploadedFile, size: ResizeOptions) {
  await assertSupportedImage(file);
  // The default, failOn: 'warning', refuses the stray bytes that many cameras leave in a JPEG.
  const { data, info } = await sharp(file.path, { failOn: 'error', autoOrient: true })
    .resize(size)
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwDecodingError);
  const { width, height, channels } = info;
  return { width, height, image: sharp(data, { raw: { width, height, channels } }) };
}

export function convertPhoto(file: UploadedFile) {
  return limitConcurrency(async () => {
    const { width, height, image } = await decodeImage(file, PHOTO_SIZE);
    const content = await image.clone().webp(WEBP_OPTIONS).toBuffer();
    const thumbnail = await image.clone().resize(THUMBNAIL_SIZE).webp(WEBP_OPTIONS).toBuffer();
    const { data, info } = await image
      .resize(THUMBHASH_SIZE)
      .ensureAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });
    const thumbhash = Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString(
      'base64',
    );
    return { content, thumbnail, thumbhash, width, height };
  });
}

export function convertAvatar(file: UploadedFile) {
  return limitConcurrency(async () => {
    const { width, height, image } = await decodeImage(file, AVATAR_SIZE);
    return { content: await image.webp(WEBP_OPTIONS).toBuffer(), width, height };
  });
}
