import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import {
  Button,
  Card,
  Column,
  InlineError,
  MAX_CHROME_FONT_SCALE,
  Row,
  Text,
  useAnnouncement,
} from '@/components';
import { SPACING } from '@/lib/theme';

import { PlaybackAction } from '../playback/PlaybackAction';
import type { PanelProps } from './panel-props';
import { useSubmitErrorMessage } from './use-submit-error-message';

export function TranscriptPanel({ composer, isBusy }: PanelProps) {
  const { t } = useTranslation('voice');
  const { state, dispatch, submitAnswer } = composer;
  const errorMessage = useSubmitErrorMessage(state.error);
  useAnnouncement(`${t('composer.transcriptTitle')}: ${state.text}`);

  return (
    <Column gap="md">
      <Card tone="info" padded={false}>
        <Text
          variant="labelMedium"
          color="muted"
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          style={styles.title}
        >
          {t('composer.transcriptTitle')}
        </Text>
        <ScrollView tabIndex={0} persistentScrollbar style={styles.transcript}>
          <Text style={styles.text}>{state.text}</Text>
        </ScrollView>
        {/* The middle stays empty, because the microphone was there a moment ago. */}
        <Row wrap justify="space-between" style={styles.actions}>
          <PlaybackAction
            icon={Pencil}
            label={t('composer.edit')}
            disabled={isBusy}
            onPress={() => dispatch({ type: 'keyboard_selected' })}
          />
          <PlaybackAction
            icon={RotateCcw}
            label={t('composer.recordAgain')}
            disabled={isBusy}
            onPress={() => dispatch({ type: 'microphone_selected' })}
          />
        </Row>
      </Card>
      {errorMessage && <InlineError message={errorMessage} />}
      <Button
        icon={SendHorizontal}
        label={t('composer.send')}
        loading={isBusy}
        onPress={submitAnswer}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  // Four and a half lines, so that a cut line shows that there is more.
  transcript: { maxHeight: 104 },
  text: { paddingHorizontal: SPACING.lg },
  actions: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.xs },
});
