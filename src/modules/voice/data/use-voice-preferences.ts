import { useLocalValue } from '@/lib/learner';

export interface VoicePreferences {
  /** One tap starts a recording and another ends it, instead of holding the button. */
  tapToTalk: boolean;
  autoPlayPrompts: boolean;
  radioNoise: boolean;
}

const DEFAULT_PREFERENCES: VoicePreferences = {
  tapToTalk: false,
  autoPlayPrompts: true,
  radioNoise: false,
};

export function useVoicePreferences(): [
  preferences: VoicePreferences,
  savePreferences: (changes: Partial<VoicePreferences>) => Promise<void>,
] {
  const [storedPreferences, saveValue] = useLocalValue<VoicePreferences>('voice-preferences');
  const preferences = { ...DEFAULT_PREFERENCES, ...storedPreferences };
  return [preferences, (changes) => saveValue({ ...preferences, ...changes })];
}
