import AudioLines from 'lucide-react-native/icons/audio-lines';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, MAX_CHROME_FONT_SCALE, Row, Text } from '@/components';
import { SPACING, useIsWindowShort } from '@/lib/theme';

import { useVoicePreferences } from '../../data/use-voice-preferences';
import { normalizeLevel } from '../../logic/capture';
import { MicrophoneButton } from './MicrophoneButton';
import type { PanelProps } from './panel-props';
import { RecordingMeter } from './RecordingMeter';
import { SideAction } from './SideAction';
import { StatusLine } from './StatusLine';

const RECORDING_ICONS = { hold: AudioLines, tap: Square };

export function MicrophonePanel({
  composer,
  isBusy,
  isRetry,
  onHint,
}: PanelProps & { isRetry: boolean }) {
  const { t } = useTranslation(['voice', 'common']);
  const [{ tapToTalk }] = useVoicePreferences();
  const isWindowShort = useIsWindowShort();
  const [isScreenReaderUsed, setIsScreenReaderUsed] = useState(false);
  const { state, capture, dispatch, startRecording } = composer;
  const { phase, progress, finishRecording, cancelAttempt } = capture;

  const gesture = tapToTalk || isScreenReaderUsed ? 'tap' : 'hold';
  const isRecording = phase === 'recording';
  const status =
    state.notice === 'too_short' && gesture === 'tap' ? 'tapped_too_soon' : state.notice;

  function getCaption(): string {
    if (isBusy) return t('composer.checking');
    if (phase === 'transcribing') return t('composer.transcribing');
    if (isRecording) return t(`composer.${gesture}.finish`);
    return t(isRetry ? `composer.${gesture}.retry` : `composer.${gesture}.start`);
  }

  function toggleRecording() {
    if (isRecording) finishRecording();
    else void startRecording();
  }

  /** A screen reader's double tap cannot hold. It also reaches a disabled button. */
  function toggleWithScreenReader() {
    setIsScreenReaderUsed(true);
    if (!isBusy) toggleRecording();
  }

  const pressHandlers =
    gesture === 'tap'
      ? { onPress: toggleRecording }
      : { onPressIn: startRecording, onPressOut: finishRecording };

  return (
    <Column gap="sm">
      {status && <StatusLine status={status} />}
      {isRecording && !isWindowShort && <RecordingMeter {...progress} />}
      <Row align="flex-start" style={styles.controls}>
        <Column style={styles.side}>
          {phase === 'idle' && onHint && (
            <SideAction
              icon={Lightbulb}
              label={t('composer.hint')}
              disabled={isBusy}
              onPress={onHint}
            />
          )}
          {(phase === 'transcribing' || (isRecording && gesture === 'tap')) && (
            <SideAction icon={X} label={t('common:actions.cancel')} onPress={cancelAttempt} />
          )}
        </Column>
        <Column flex={1} align="center" gap={isRecording ? 'xl' : 'sm'}>
          <MicrophoneButton
            aria-label={getCaption()}
            accessibilityHint={phase === 'idle' ? t('composer.screenReaderHint') : undefined}
            accessibilityActions={[{ name: 'activate' }]}
            onAccessibilityAction={toggleWithScreenReader}
            onAccessibilityTap={toggleWithScreenReader}
            icon={isRecording ? RECORDING_ICONS[gesture] : Mic}
            level={isRecording ? normalizeLevel(progress.levelsDb.at(-1) ?? -Infinity) : null}
            loading={isBusy || phase === 'transcribing'}
            {...pressHandlers}
          />
          <Text
            aria-hidden
            variant="labelLarge"
            align="center"
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          >
            {getCaption()}
          </Text>
        </Column>
        <Column style={styles.side}>
          {isRecording && isWindowShort && <RecordingMeter isCompact {...progress} />}
          {phase === 'idle' && (
            <SideAction
              icon={Keyboard}
              label={t('composer.type')}
              disabled={isBusy}
              onPress={() => dispatch({ type: 'keyboard_selected' })}
            />
          )}
        </Column>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { paddingTop: SPACING.xs },
  // The padding centers a side action's disc on the microphone.
  side: { width: 84, paddingTop: SPACING.md },
});
