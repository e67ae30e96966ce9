import { AudioModule, type AudioRecorder as ExpoRecorder, type RecordingOptions } from 'expo-audio';
import { File } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

/** Creates expo-audio's recorder and reaches the file that it writes. */
export interface RecorderBackend {
  createRecorder(options: RecordingOptions): ExpoRecorder;
  readFile(uri: string): Promise<Uint8Array>;
  /** Turns the microphone off and deletes the recorder's file. */
  disposeRecorder(recorder: ExpoRecorder): void;
}

const KEEP_AWAKE_TAG = 'recording';

// The linter resolves `AudioModule` to its web namespace, which lacks the native classes.
const nativeAudioModule = AudioModule;

/** Includes any recording that a killed process left beside `file`. */
function deleteRecordings(file: File): void {
  for (const entry of file.parentDirectory.list()) {
    if (entry.name.endsWith(file.extension)) entry.delete();
  }
}

export const nativeRecorderBackend: RecorderBackend = {
  createRecorder(options) {
    // The constructor takes the platform's options at the top level, as `useAudioRecorder` does.
    const recorder = new nativeAudioModule.AudioRecorder({
      ...options,
      ...(Platform.OS === 'ios' ? options.ios : options.android),
    });
    // With tap-to-talk nothing touches the screen, and its lock would discard the recording.
    void activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    return recorder;
  },
  readFile: (uri) => new File(uri).bytes(),
  disposeRecorder(recorder) {
    void deactivateKeepAwake(KEEP_AWAKE_TAG);
    const { uri } = recorder;
    recorder.release();
    if (uri) deleteRecordings(new File(uri));
  },
};
