import { MAX_FREE_TEXT_LENGTH } from '@caplamp/domain/common';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Column, IconButton, TextField, useIsKeyboardVisible } from '@/components';
import { RADII, SPACING, TARGET_SIZES, useAppTheme, useIsWindowShort } from '@/lib/theme';

import type { PanelProps } from './panel-props';
import { StatusLine } from './StatusLine';
import { TextPanelActions } from './TextPanelActions';
import { useSubmitErrorMessage } from './use-submit-error-message';

const MIN_LENGTH_WITH_COUNTER = 0.9 * MAX_FREE_TEXT_LENGTH;
const LINE_HEIGHT = 22;
const INPUT_PADDING = SPACING.lg;
/** The input grows with its text up to this many lines, and then scrolls. */
const MAX_LINE_COUNT = 5;
/** Above the keyboard of a small phone. */
const COMPACT_MAX_LINE_COUNT = 3;

function SendButton({ isBusy, onPress }: { isBusy: boolean; onPress: () => void }) {
  const { t } = useTranslation('voice');
  const { colors, tones } = useAppTheme();
  return isBusy ? (
    <ActivityIndicator
      aria-label={t('composer.checking')}
      color={colors.onSolid}
      style={[styles.spinner, { backgroundColor: tones.success.solid }]}
    />
  ) : (
    <IconButton
      icon={SendHorizontal}
      label={t('composer.send')}
      variant="solid"
      tone="success"
      size="primary"
      onPress={onPress}
    />
  );
}

export function TextPanel({ composer, isBusy, onHint }: PanelProps) {
  const { t } = useTranslation('voice');
  const { state, voiceBlocker, dispatch, submitAnswer } = composer;
  const errorMessage = useSubmitErrorMessage(state.error);
  const isKeyboardVisible = useIsKeyboardVisible();
  const isCompact = useIsWindowShort() && isKeyboardVisible;
  const maxLineCount = isCompact ? COMPACT_MAX_LINE_COUNT : MAX_LINE_COUNT;
  const isRecordingLost = voiceBlocker === 'offline' && state.notice === 'transcription_failed';
  const status = isRecordingLost ? 'connection_lost' : (voiceBlocker ?? state.notice);

  return (
    <Column>
      {/* Above the keyboard of a small phone, the conversation needs this line's room. */}
      {status && !isKeyboardVisible && (
        <Column style={styles.status}>
          <StatusLine status={status} />
        </Column>
      )}
      <TextPanelActions composer={composer} isBusy={isBusy} onHint={onHint} />
      <TextField
        labelHidden
        multiline
        // The keyboard opens only when the learner asked for it.
        autoFocus={status === null}
        // A Spanish or Portuguese keyboard would replace English words.
        autoCorrect={false}
        spellCheck={false}
        label={t('composer.answerLabel')}
        placeholder={t('composer.placeholder')}
        value={state.text}
        error={errorMessage}
        characterLimit={
          state.text.length >= MIN_LENGTH_WITH_COUNTER ? MAX_FREE_TEXT_LENGTH : undefined
        }
        onChangeText={(text) => dispatch({ type: 'text_changed', text })}
        style={[styles.input, { maxHeight: maxLineCount * LINE_HEIGHT + 2 * INPUT_PADDING }]}
        sideAction={<SendButton isBusy={isBusy} onPress={submitAnswer} />}
      />
    </Column>
  );
}

/** A native multiline input always has the height of its text. A `textarea` needs this style. */
const CONTENT_SIZING = { fieldSizing: 'content' };

const styles = StyleSheet.create({
  status: { paddingBottom: SPACING.sm },
  input: {
    minHeight: TARGET_SIZES.primary - 2,
    paddingVertical: INPUT_PADDING,
    lineHeight: LINE_HEIGHT,
    ...CONTENT_SIZING,
  },
  spinner: { width: TARGET_SIZES.primary, height: TARGET_SIZES.primary, borderRadius: RADII.full },
});
