import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Badge, Column, MAX_CHROME_FONT_SCALE, Row, Text, useAnnouncement } from '@/components';
import type { VocabItem } from '@/lib/api';
import { SPACING, useIsWindowShort } from '@/lib/theme';
import {
  SafetyTermBadge,
  TermEquivalents,
  TermExample,
  TermHeadingRow,
  TermVariants,
  TranslateButton,
  TranslatedDefinition,
} from '@/modules/vocabulary';
import { AudioButton } from '@/modules/voice';

import { FlipCard } from './FlipCard';

function TermHeading({ vocabItem, isNew = false }: { vocabItem: VocabItem; isNew?: boolean }) {
  const { t } = useTranslation('review');
  return (
    <Column gap="md" align="center">
      <Row wrap gap="sm" justify="center">
        {isNew && <Badge label={t('newCard')} tone="info" icon={Sparkles} />}
        {vocabItem.safetyCritical && <SafetyTermBadge />}
      </Row>
      <Text
        role="heading"
        variant="displaySmall"
        align="center"
        accessibilityLanguage="en"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {vocabItem.term}
      </Text>
      <AudioButton size="primary" text={vocabItem.term} audioUrl={vocabItem.audioUrl} />
    </Column>
  );
}

function CardBack({ vocabItem }: { vocabItem: VocabItem }) {
  const [isTranslated, setIsTranslated] = useState(false);
  const isCompact = useIsWindowShort();
  const align = isCompact ? 'left' : 'center';
  useAnnouncement(vocabItem.definition);

  return (
    <View style={[styles.face, isCompact && styles.compactFace]}>
      {isCompact ? <TermHeadingRow vocabItem={vocabItem} /> : <TermHeading vocabItem={vocabItem} />}
      <TermEquivalents vocabItem={vocabItem} align={align} />
      <Column gap="xs">
        <Text align={align} accessibilityLanguage="en" style={!isCompact && styles.definition}>
          {vocabItem.definition}
        </Text>
        {isTranslated && <TranslatedDefinition vocabItem={vocabItem} align={align} />}
        <TermVariants vocabItem={vocabItem} align={align} />
      </Column>
      <TermExample vocabItem={vocabItem} align={align} />
      <TranslateButton
        term={vocabItem.term}
        isTranslated={isTranslated}
        onChange={setIsTranslated}
      />
    </View>
  );
}

interface ReviewCardProps {
  vocabItem: VocabItem;
  isNew: boolean;
  isRevealed: boolean;
  onReveal: () => void;
}

export function ReviewCard({ vocabItem, isNew, isRevealed, onReveal }: ReviewCardProps) {
  const { t } = useTranslation('review');
  return (
    <FlipCard
      isFlipped={isRevealed}
      front={
        // Screen readers use "Show answer". An accessible wrapper would hide the audio button.
        <Pressable accessible={false} tabIndex={-1} onPress={onReveal} style={styles.face}>
          <TermHeading vocabItem={vocabItem} isNew={isNew} />
          <Text color="muted" align="center" style={styles.prompt}>
            {t('recallPrompt')}
          </Text>
        </Pressable>
      }
      back={<CardBack vocabItem={vocabItem} />}
    />
  );
}

const styles = StyleSheet.create({
  face: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg, padding: SPACING.xl },
  compactFace: { gap: SPACING.md, padding: SPACING.lg },
  definition: { fontSize: 18, lineHeight: 26 },
  prompt: { marginTop: SPACING.md },
});
