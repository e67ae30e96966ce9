import { readResponseData, type ApiClient } from '@/lib/api';
import type { Recording } from '@/services';

import type { CaptureOutcome } from '../logic/capture';

export async function transcribeRecording(
  apiClient: ApiClient,
  { bytes, durationMs }: Recording,
): Promise<CaptureOutcome> {
  try {
    const { transcript } = await readResponseData(
      apiClient.POST('/transcribe', {
        body: bytes,
        bodySerializer: () => bytes,
        headers: { 'Content-Type': 'application/octet-stream' },
      }),
    );
    if (!transcript) return { kind: 'silent' };
    return { kind: 'transcribed', transcript, audioDurationMs: durationMs };
  } catch {
    return { kind: 'transcription_failed' };
  }
}
