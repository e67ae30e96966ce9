import Eye from 'lucide-react-native/icons/eye';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Headphones from 'lucide-react-native/icons/headphones';
import Phone from 'lucide-react-native/icons/phone';
import Radio from 'lucide-react-native/icons/radio';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Icon, Row, Text, Translations } from '@/components';
import { RADII, SPACING } from '@/lib/theme';
import { PlaybackAction, PlaybackControls } from '@/modules/voice';

import { usePromptAudio } from '../../data/use-prompt-audio';
import { useRadioPreferences } from '../../data/use-radio-preferences';
import { attachNumbers } from '../../logic/attach-numbers';
import { getPromptText, type Prompt } from '../../logic/conversation-items';
import { TranslationToggle } from './TranslationToggle';

const MEDIUM_ICONS = { in_person: HardHat, radio: Radio, phone: Phone };

interface PromptBubbleProps extends Prompt {
  /** The latest prompt has the playback and translation actions. */
  isLatest: boolean;
  autoPlay: boolean;
  /** Plays the prompt slowly, and shows its text with the translation. */
  hasComprehensionHelp: boolean;
}

export const PromptBubble = memo(function PromptBubble({
  isLatest,
  autoPlay,
  hasComprehensionHelp,
  ...prompt
}: PromptBubbleProps) {
  const { t } = useTranslation('roleplay');
  const { listenOnly } = useRadioPreferences().preferences;
  const audio = usePromptAudio(prompt);
  const [isRevealed, setIsRevealed] = useState(hasComprehensionHelp);
  const [isTranslated, setIsTranslated] = useState(hasComprehensionHelp);
  const { medium, speaker } = prompt.node;
  const isHidden = isLatest && listenOnly && medium === 'radio' && !isRevealed;

  return (
    <Card padded={false} style={[styles.bubble, isLatest && styles.withActions]}>
      <Row gap="sm" style={styles.speaker}>
        <Icon icon={MEDIUM_ICONS[medium]} size={16} />
        <Text variant="labelMedium" color="muted">
          {speaker}
        </Text>
      </Row>
      {isHidden ? (
        <Row gap="sm">
          <Icon icon={Headphones} color="info" />
          <Text color="muted">{t('prompt.hidden')}</Text>
        </Row>
      ) : (
        <Text accessibilityLanguage="en">{attachNumbers(getPromptText(prompt, 'en'))}</Text>
      )}
      {isLatest && isTranslated && !isHidden && (
        <Translations getText={(language) => getPromptText(prompt, language)} />
      )}
      {isLatest && (
        <PlaybackControls
          {...audio}
          autoPlay={autoPlay}
          autoPlayRate={hasComprehensionHelp ? 'slow' : 'normal'}
        >
          {isHidden ? (
            <PlaybackAction
              icon={Eye}
              label={t('prompt.showText')}
              onPress={() => setIsRevealed(true)}
            />
          ) : (
            <TranslationToggle value={isTranslated} onChange={setIsTranslated} />
          )}
        </PlaybackControls>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '94%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.bubble,
    borderBottomLeftRadius: SPACING.xs,
  },
  speaker: { marginBottom: SPACING.xs },
  withActions: { paddingBottom: 0 },
});
