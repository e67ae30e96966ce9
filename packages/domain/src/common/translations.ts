import type { UiLanguage } from './enums';

/** A catalogue entity: English text in `Field`, and the same fields under `translations`. */
export type Translatable<Field extends string> = Record<Field, string> & {
  translations: Record<Exclude<UiLanguage, 'en'>, Record<Field, string>>;
};

export function getTranslatedField<Field extends string>(
  entity: Translatable<NoInfer<Field>>,
  field: Field,
  language: UiLanguage,
): string {
  return language === 'en' ? entity[field] : entity.translations[language][field];
}
