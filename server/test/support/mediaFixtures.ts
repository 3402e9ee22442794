import {
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  Mp4OutputFormat,
  Output,
  type MetadataTags,
  type OutputFormat,
} from 'mediabunny';
import sharp from 'sharp';

const SAMPLE_RATE = 48_000;
const AAC_FRAME_DURATION_SEC = 1024 / SAMPLE_RATE;
const SILENT_AAC_FRAME = Uint8Array.of(0x01, 0x18, 0x20, 0x07);
const AAC_DECODER_CONFIG = {
  codec: 'mp4a.40.2',
  sampleRate: SAMPLE_RATE,
  numberOfChannels: 1,
  description: Uint8Array.of(0x11, 0x88),
};

/** Returns a sharp pipeline of one colour, to which a test adds a format and metadata. */
export function createImage(width = 30, height = 40, background = 'red') {
  return sharp({ create: { width, height, channels: 4, background } });
}

/** Returns a silent AAC clip. */
export async function createVoiceClip(
  durationSec: number,
  {
    format = new Mp4OutputFormat(),
    tags = {},
  }: { format?: OutputFormat; tags?: MetadataTags } = {},
) {
  const output = new Output({ format, target: new BufferTarget() });
  const source = new EncodedAudioPacketSource('aac');
  output.addAudioTrack(source);
  output.setMetadataTags(tags);

  await output.start();
  for (let timeSec = 0; timeSec < durationSec; timeSec += AAC_FRAME_DURATION_SEC) {
    const packet = new EncodedPacket(SILENT_AAC_FRAME, 'key', timeSec, AAC_FRAME_DURATION_SEC);
    await source.add(packet, { decoderConfig: AAC_DECODER_CONFIG });
  }
  await output.finalize();
  return Buffer.from(output.target.buffer!);
}
