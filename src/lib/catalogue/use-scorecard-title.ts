import { getTranslatedField } from '@caplamp/domain/common';

import type { Scorecard } from '@/lib/api';
import { useUiLanguage } from '@/lib/i18n';

import { useCatalogue } from './use-catalogue';

/** The item's translated title, or the stored English one when it has left the catalogue. */
export function useScorecardTitle(): (scorecard: Scorecard) => string {
  const { scenariosById, lessonsById } = useCatalogue();
  const language = useUiLanguage();
  return ({ refId, title }) => {
    const item = scenariosById.get(refId) ?? lessonsById.get(refId);
    return item ? getTranslatedField(item, 'title', language) : title;
  };
}
