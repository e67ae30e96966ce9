import { MAX_RECORDING_SECONDS } from '@caplamp/domain/common';
import { parseBuffer } from 'music-metadata';

import { ApiError } from '../../http/errors';

/** A recorder stops slightly after its limit, and an encoder pads the last frame. */
const DURATION_TOLERANCE_SECONDS = 2;

const CONTAINERS = [
  { extension: 'm4a', mimeType: 'audio/mp4', offset: 4, signature: Buffer.from('ftyp') },
  {
    extension: 'webm',
    mimeType: 'audio/webm',
    offset: 0,
    signature: Buffer.from('1a45dfa3', 'hex'),
  },
];

/** Takes the type and duration from `bytes`, since the request's headers prove neither. */
export async function parseRecording(bytes: Uint8Array<ArrayBuffer>): Promise<File> {
  const container = CONTAINERS.find(({ offset, signature }) =>
    signature.equals(bytes.subarray(offset, offset + signature.length)),
  );
  const metadata = container && (await parseBuffer(bytes, container.mimeType).catch(() => null));
  if (!container || !metadata?.format.hasAudio) {
    throw new ApiError('unsupported_media_type', 'The body is not M4A or WebM audio');
  }

  // Streamed WebM declares no duration, so only the body's size limits it.
  const { duration = 0 } = metadata.format;
  if (duration > MAX_RECORDING_SECONDS + DURATION_TOLERANCE_SECONDS) {
    const message = `The recording lasts ${Math.round(duration)} s, limit ${MAX_RECORDING_SECONDS} s`;
    throw new ApiError('payload_too_large', message);
  }
  return new File([bytes], `recording.${container.extension}`, { type: container.mimeType });
}
