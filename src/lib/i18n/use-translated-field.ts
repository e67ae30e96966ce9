import { getTranslatedField, type Translatable } from '@caplamp/domain/common';

import { useUiLanguage } from './ui-language';

/** Returns `getTranslatedField` for the interface language. */
export function useTranslatedField() {
  const language = useUiLanguage();
  return <Field extends string>(entity: Translatable<NoInfer<Field>>, field: Field) =>
    getTranslatedField(entity, field, language);
}
