import CircleCheck from 'lucide-react-native/icons/circle-check';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Icon, ListGroup, SectionHeader } from '@/components';
import { useMicrophonePermission, VoicePreferenceGroup } from '@/modules/voice';

import { SettingsRow } from './SettingsRow';

function MicrophoneRow() {
  const { t } = useTranslation('settings');
  const { status, requestPermission } = useMicrophonePermission();
  const texts = { title: t('microphone.title'), subtitle: status && t(`microphone.${status}`) };

  if (status === 'granted') {
    return (
      <SettingsRow
        {...texts}
        icon={Mic}
        tone="success"
        trailing={<Icon icon={CircleCheck} color="success" />}
      />
    );
  }
  if (status === 'denied') {
    return (
      <SettingsRow
        {...texts}
        icon={MicOff}
        tone="warning"
        trailing={<Icon icon={ExternalLink} />}
        onPress={() => void Linking.openSettings()}
      />
    );
  }
  return <SettingsRow {...texts} icon={Mic} tone="info" onPress={() => void requestPermission()} />;
}

export function VoiceSection() {
  const { t } = useTranslation('settings');
  return (
    <>
      <SectionHeader title={t('sections.voice')} />
      <VoicePreferenceGroup />
      <ListGroup>
        <MicrophoneRow />
      </ListGroup>
    </>
  );
}
