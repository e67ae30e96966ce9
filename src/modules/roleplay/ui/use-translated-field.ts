import { getTranslatedField, type Translatable } from '@caplamp/domain/common';

import { useUiLanguage } from '@/lib/i18n';

/** Returns `getTranslatedField` for the interface language. */
export function useTranslatedField() {
  const language = useUiLanguage();
  return <Field extends string>(entity: Translatable<NoInfer<Field>>, field: Field) =>
    getTranslatedField(entity, field, language);
}
