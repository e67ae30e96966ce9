import type { Scorecard } from '@/lib/api';
import { useTranslatedField } from '@/lib/i18n';

import { useCatalogue } from './use-catalogue';

/** The item's translated title, or the stored English one when it has left the catalogue. */
export function useScorecardTitle(): (scorecard: Scorecard) => string {
  const { scenariosById, lessonsById } = useCatalogue();
  const translateField = useTranslatedField();
  return ({ refId, title }) => {
    const item = scenariosById.get(refId) ?? lessonsById.get(refId);
    return item ? translateField(item, 'title') : title;
  };
}
