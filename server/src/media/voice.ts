import {
  ALL_FORMATS,
  BufferTarget,
  Conversion,
  FilePathSource,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';
import { ApiError } from '../http/errors.js';
import type { UploadedFile } from './schemas.js';

const MAX_VOICE_BYTES = 10 * 1024 * 1024;
const MIN_DURATION_SEC = 1;
const MAX_DURATION_SEC = 60;

function createUnsupportedError(description: string, cause?: unknown) {
  return new ApiError(
    415,
    'voice_unsupported',
    `file must be MP4 with exactly one AAC track, received ${description}`,
    { cause },
  );
}

async function assertAacInMp4(input: Input) {
  const format = await input.getFormat();
  const tracks = await input.getTracks();
  const codecs = await Promise.all(tracks.map((track) => track.getCodec()));
  if (format !== MP4 || codecs.length !== 1 || codecs[0] !== 'aac') {
    const codecNames = codecs.map((codec) => codec ?? 'unknown codec').join(', ');
    throw createUnsupportedError(`${format.name} with tracks [${codecNames}]`);
  }
}

/** Copies the AAC packets up to `endSec` into a fast-start file without metadata. */
async function remuxClip(input: Input, endSec: number) {
  const target = new BufferTarget();
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: 'in-memory' }), target });
  const conversion = await Conversion.init({
    input,
    output,
    trim: { end: endSec },
    tags: {},
    showWarnings: false,
  });
  await conversion.execute();
  if (!target.buffer) throw new Error('Conversion finished without an output buffer');
  return new Uint8Array(target.buffer);
}

export async function convertVoiceClip(file: UploadedFile) {
  if (file.size > MAX_VOICE_BYTES) {
    throw new ApiError(
      413,
      'file_too_large',
      `file must be at most ${MAX_VOICE_BYTES} bytes for kind voice, received ${file.size}`,
    );
  }

  const input = new Input({ source: new FilePathSource(file.path), formats: ALL_FORMATS });
  try {
    await assertAacInMp4(input);
    const durationSec = Math.min(await input.computeDuration(), MAX_DURATION_SEC);
    if (durationSec < MIN_DURATION_SEC) {
      throw new ApiError(
        400,
        'voice_too_short',
        `durationSec must be at least ${MIN_DURATION_SEC}, received ${durationSec}`,
      );
    }
    return { content: await remuxClip(input, durationSec), durationSec: Math.round(durationSec) };
  } catch (error) {
    throw error instanceof ApiError ? error : createUnsupportedError('unreadable data', error);
  } finally {
    input.dispose();
  }
}
