import { getTranslatedField } from '@caplamp/domain/common';
import { getExpectedAnswer } from '@caplamp/domain/roleplay';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Text, Translations } from '@/components';
import type { AnswerNode } from '@/lib/api';
import { RADII, SPACING, useAppTheme } from '@/lib/theme';
import { PlaybackControls } from '@/modules/voice';

import { TranslationToggle } from '../conversation/TranslationToggle';

interface ModelPhraseCardProps {
  node: AnswerNode;
  /** The branch that the learner chose. Null gives the default branch's phrase. */
  intent?: string | null;
  autoPlay?: boolean;
}

export function ModelPhraseCard({ node, intent = null, autoPlay }: ModelPhraseCardProps) {
  const { t } = useTranslation('roleplay');
  const { colors, tones } = useAppTheme();
  const [isTranslated, setIsTranslated] = useState(false);
  const colorStyle = { backgroundColor: colors.surface, borderColor: tones.success.graphic };
  const { modelPhrase } = getExpectedAnswer(node, intent);
  const hasTranslation = modelPhrase === node.modelPhrase;

  return (
    <Column style={[styles.card, colorStyle]}>
      <Text variant="labelMedium" color="success">
        {t('modelPhrase')}
      </Text>
      <Text variant="titleSmall" accessibilityLanguage="en">
        {modelPhrase}
      </Text>
      {isTranslated && (
        <Translations getText={(language) => getTranslatedField(node, 'modelPhrase', language)} />
      )}
      <PlaybackControls text={modelPhrase} autoPlay={autoPlay}>
        {hasTranslation && <TranslationToggle value={isTranslated} onChange={setIsTranslated} />}
      </PlaybackControls>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, paddingBottom: 0, borderWidth: 1, borderRadius: RADII.control },
});
