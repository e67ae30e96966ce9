import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Mic from 'lucide-react-native/icons/mic';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import { Row } from '@/components';
import { SPACING } from '@/lib/theme';

import type { Composer } from '../../data/use-answer-composer';
import { PlaybackAction } from '../playback/PlaybackAction';
import type { PanelProps } from './panel-props';

function PermissionAction({ canAskAgain, requestPermission }: Composer['permission']) {
  const { t } = useTranslation(['voice', 'common']);
  return canAskAgain ? (
    <PlaybackAction icon={Mic} label={t('composer.allowMicrophone')} onPress={requestPermission} />
  ) : (
    <PlaybackAction
      icon={Settings}
      label={t('common:actions.openSystemSettings')}
      onPress={() => Linking.openSettings()}
    />
  );
}

export function TextPanelActions({ composer, isBusy, onHint }: PanelProps) {
  const { t } = useTranslation('voice');
  const { state, voiceBlocker, dispatch } = composer;
  if (!onHint && voiceBlocker === 'offline') return null;

  return (
    <Row wrap justify={onHint ? 'space-between' : 'flex-end'} style={styles.actions}>
      {onHint && (
        <PlaybackAction
          icon={Lightbulb}
          label={t('composer.hint')}
          disabled={isBusy}
          onPress={onHint}
        />
      )}
      {voiceBlocker === 'microphone_denied' && <PermissionAction {...composer.permission} />}
      {voiceBlocker === null && (
        <PlaybackAction
          icon={Mic}
          label={t(state.spokenAnswer ? 'composer.recordAgain' : 'composer.speak')}
          disabled={isBusy}
          onPress={() => dispatch({ type: 'microphone_selected' })}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The actions' touch targets extend into the footer's padding.
  actions: { marginHorizontal: -SPACING.sm, marginTop: -SPACING.sm },
});
