import { AudioModule } from 'expo-audio';

import type { AudioRecorder, MicrophonePermission } from '@/services';
import { createDeviceAudioRecorder, type RecorderBackend } from '@/services/device';

type WebAudioModule = typeof AudioModule & { AudioRecorderWeb: typeof AudioModule.AudioRecorder };

/** expo-audio's web recorder, whose file is a blob URL. */
const browserRecorderBackend: RecorderBackend = {
  createRecorder: (options) => new (AudioModule as WebAudioModule).AudioRecorderWeb(options),
  async readFile(uri) {
    const response = await fetch(uri);
    return new Uint8Array(await response.arrayBuffer());
  },
  disposeRecorder({ uri }) {
    if (uri) URL.revokeObjectURL(uri);
  },
};

/** Unlike expo-audio's web implementation, this reads the status without prompting. */
async function getPermission(): Promise<MicrophonePermission> {
  const { state } = await navigator.permissions.query({ name: 'microphone' });
  return { status: state === 'prompt' ? 'undetermined' : state, canAskAgain: state !== 'denied' };
}

/** The production recorder on the browser's microphone. */
export function createBrowserAudioRecorder(): AudioRecorder {
  return { ...createDeviceAudioRecorder(browserRecorderBackend), getPermission };
}
