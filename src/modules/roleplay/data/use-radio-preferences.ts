import { useMutation } from '@tanstack/react-query';

import { useLocalValue } from '@/lib/learner';
import { useVoicePreferences } from '@/modules/voice';

const DEFAULT_PREFERENCES = { squelch: true, listenOnly: false };

/** `noise` is the voice module's preference, which Settings also shows. */
export function useRadioPreferences() {
  const [{ radioNoise }, saveVoicePreferences] = useVoicePreferences();
  const [storedPreferences, savePreferences] =
    useLocalValue<typeof DEFAULT_PREFERENCES>('radio-preferences');
  const ownPreferences = storedPreferences ?? DEFAULT_PREFERENCES;
  const preferences = { ...ownPreferences, noise: radioNoise };

  const update = useMutation({
    mutationFn: ({ noise, ...changes }: Partial<typeof preferences>) =>
      noise === undefined
        ? savePreferences({ ...ownPreferences, ...changes })
        : saveVoicePreferences({ radioNoise: noise }),
  });
  return { preferences, update };
}
