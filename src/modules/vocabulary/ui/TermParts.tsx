import Languages from 'lucide-react-native/icons/languages';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Button, Icon, Row, Strong, Text } from '@/components';
import type { VocabItem } from '@/lib/api';
import { useTranslatedField, useTranslationLanguages, useUiLanguage } from '@/lib/i18n';
import { RADII, SPACING, useAppTheme } from '@/lib/theme';
import { AudioButton } from '@/modules/voice';

import { splitExample } from '../logic/split-example';

interface TermPartProps {
  vocabItem: VocabItem;
  align?: 'left' | 'center';
}

export function SafetyTermBadge() {
  const { t } = useTranslation('vocabulary');
  return <Badge label={t('safetyTerm')} tone="danger" icon={ShieldAlert} />;
}

export function TermHeadingRow({ vocabItem }: { vocabItem: VocabItem }) {
  return (
    <Row gap="md">
      <Row wrap flex={1} style={styles.heading}>
        <Text role="heading" variant="titleLarge" accessibilityLanguage="en">
          {vocabItem.term}
        </Text>
        {vocabItem.safetyCritical && <SafetyTermBadge />}
      </Row>
      <AudioButton text={vocabItem.term} audioUrl={vocabItem.audioUrl} />
    </Row>
  );
}

export function TermExample({ vocabItem, align }: TermPartProps) {
  const { tones } = useAppTheme();
  const { prefix, match, suffix } = splitExample(vocabItem.example, vocabItem.term);
  return (
    <View style={[styles.example, { backgroundColor: tones.neutral.surface }]}>
      <Text color="neutral" align={align} accessibilityLanguage="en">
        “{prefix}
        <Strong>{match}</Strong>
        {suffix}”
      </Text>
    </View>
  );
}

export function TermEquivalents({ vocabItem, align }: TermPartProps) {
  const { tones } = useAppTheme();
  const languages = useTranslationLanguages();

  return (
    <Row wrap gap="sm" justify={align === 'center' ? 'center' : 'flex-start'}>
      {languages.map((language) => (
        <Row key={language} gap="sm" style={[styles.pill, { backgroundColor: tones.neutral.tint }]}>
          {languages.length > 1 ? (
            <Text variant="bodySmall" color="neutral" style={styles.languageCode}>
              {language.toUpperCase()}
            </Text>
          ) : (
            <Icon icon={Languages} color="neutral" size={16} />
          )}
          <Text variant="labelLarge" accessibilityLanguage={language}>
            {vocabItem.equivalents[language].join(', ')}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

export function TermVariants({ vocabItem, align }: TermPartProps) {
  const { t } = useTranslation('vocabulary');
  const variants = vocabItem.regionalVariants;
  if (variants.length === 0) return null;

  const terms = [...new Set(variants.map(({ term }) => term))];
  const formatRegions = (term: string) =>
    variants
      .filter((variant) => variant.term === term)
      .map(({ region }) => t(`regions.${region}`))
      .join(', ');

  return (
    <Text variant="bodyMedium" color="muted" align={align}>
      {t('alsoCalled')}
      {terms.map((term, index) => (
        <Fragment key={term}>
          {index > 0 && ','} <Strong>{term}</Strong>&nbsp;({formatRegions(term)})
        </Fragment>
      ))}
    </Text>
  );
}

export function TranslatedDefinition({ vocabItem, align }: TermPartProps) {
  const translateField = useTranslatedField();
  return (
    <Text color="info" align={align}>
      {translateField(vocabItem, 'definition')}
    </Text>
  );
}

interface TranslateButtonProps {
  term: string;
  isTranslated: boolean;
  onChange: (isTranslated: boolean) => void;
}

export function TranslateButton({ term, isTranslated, onChange }: TranslateButtonProps) {
  const { t } = useTranslation('vocabulary');
  if (useUiLanguage() === 'en') return null;
  return (
    <Button
      variant="text"
      tone="info"
      icon={Languages}
      label={t(isTranslated ? 'hideTranslation' : 'translate')}
      aria-label={t(isTranslated ? 'hideTranslationLabel' : 'translateLabel', { term })}
      onPress={() => onChange(!isTranslated)}
    />
  );
}

const styles = StyleSheet.create({
  heading: { columnGap: SPACING.sm },
  example: { padding: SPACING.md, borderRadius: RADII.control },
  pill: {
    maxWidth: '100%',
    minHeight: 32,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
  },
  languageCode: { flexShrink: 0 },
});
