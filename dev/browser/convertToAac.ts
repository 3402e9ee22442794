import { registerAacEncoder } from '@mediabunny/aac-encoder';
import {
  ALL_FORMATS,
  BlobSource,
  BufferTarget,
  Conversion,
  Input,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';

const BITS_PER_SECOND = 64_000;

registerAacEncoder();

/** Chromium records only Opus, and the API accepts only AAC, which is what phones record. */
export async function convertToAac(recording: Blob): Promise<Blob> {
  const target = new BufferTarget();
  const conversion = await Conversion.init({
    input: new Input({ source: new BlobSource(recording), formats: ALL_FORMATS }),
    output: new Output({ format: new Mp4OutputFormat(), target }),
    // The encoder can hang on the 32-bit float samples of a near-silent recording.
    audio: { codec: 'aac', numberOfChannels: 1, bitrate: BITS_PER_SECOND, sampleFormat: 's16' },
  });
  await conversion.execute();

  if (!target.buffer) {
    throw new Error(`Converting a recording of type "${recording.type}" produced no output`);
  }
  return new Blob([target.buffer], { type: 'audio/mp4' });
}
