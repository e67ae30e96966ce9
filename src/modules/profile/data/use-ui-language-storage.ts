import { UI_LANGUAGES, type UiLanguage } from '@caplamp/domain/common';
import { useMutation, useQuery } from '@tanstack/react-query';

import { setUiLanguage } from '@/lib/i18n';
import { useServices } from '@/services';

/** Belongs to the phone, not to a user, so that it also applies before sign-in. */
const UI_LANGUAGE_KEY = 'ui-language';

/** Applies the stored language at launch. Without one, the device's language stays. */
export function useRestoreUiLanguage() {
  const { storage } = useServices();
  return useQuery({
    queryKey: [UI_LANGUAGE_KEY],
    queryFn: async () => {
      const storedValue = await storage.getItem(UI_LANGUAGE_KEY);
      const language = UI_LANGUAGES.find((candidate) => candidate === storedValue);
      if (language) setUiLanguage(language);
      return null;
    },
  });
}

/** Returns the function that switches the interface and stores the language for the next launch. */
export function useApplyUiLanguage(): (language: UiLanguage) => void {
  const { storage } = useServices();
  return useMutation({
    onMutate: setUiLanguage,
    mutationFn: (language: UiLanguage) => storage.setItem(UI_LANGUAGE_KEY, language),
  }).mutate;
}
