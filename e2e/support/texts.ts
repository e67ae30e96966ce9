import type { en } from '@/lib/i18n/locales/en';
import type { Translation } from '@/lib/i18n/translation';

/** The translations of one language. */
export type Texts = Translation<typeof en>;

/** Replaces each `{{name}}` of `template` with `values[name]`. */
export function formatText(template: string, values: Record<string, string | number>): string {
  return template.replace(/{{(\w+)}}/g, (_, name: string) => String(values[name]));
}
