import * as Speech from 'expo-speech';

const ENGLISH_LANGUAGE_TAG = /^en([-_]|$)/i;
/** Android's online voices, and the robotic and novelty voices of iOS. */
const LAST_RESORT_VOICE_ID = /-network$|^com\.apple\.(eloquence|speech\.synthesis)\./;

/** Android also lists voices that are not downloaded, and en-US is the most widely preinstalled. */
function calculateVoiceRank({ identifier, language, quality }: Speech.Voice): number {
  return (
    (LAST_RESORT_VOICE_ID.test(identifier) ? 4 : 0) +
    (language === 'en-US' ? 0 : 2) +
    (quality === Speech.VoiceQuality.Enhanced ? 0 : 1)
  );
}

/** Not cached, since the learner can install a voice while the app runs. */
export async function findEnglishVoiceId(): Promise<string | null> {
  const voices = await Speech.getAvailableVoicesAsync();
  const [bestVoice] = voices
    .filter(({ language }) => ENGLISH_LANGUAGE_TAG.test(language))
    .sort((first, second) => calculateVoiceRank(first) - calculateVoiceRank(second));
  return bestVoice?.identifier ?? null;
}

export async function speakText(
  text: string,
  { voiceId, rate }: { voiceId: string; rate: number },
  signal: AbortSignal,
): Promise<void> {
  if (signal.aborted) return;
  await new Promise<void>((resolve, reject) => {
    signal.addEventListener('abort', () => resolve());
    // Android reads a tag with a region as an unknown language, and then uses the phone's own.
    const language = 'en';
    const callbacks = { onDone: resolve, onStopped: resolve, onError: reject };
    Speech.speak(text, { language, voice: voiceId, rate, ...callbacks });
  });
  if (signal.aborted) await Speech.stop();
}
