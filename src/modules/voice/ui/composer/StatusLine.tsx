import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import EarOff from 'lucide-react-native/icons/ear-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import Pointer from 'lucide-react-native/icons/pointer';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, MAX_CHROME_FONT_SCALE, Row, Text, useAnnouncement } from '@/components';
import { RADII, SPACING, useAppTheme, type Tone } from '@/lib/theme';

import type { VoiceBlocker } from '../../data/use-answer-composer';
import type { ComposerNotice } from '../../logic/composer-state';

type Status = ComposerNotice | VoiceBlocker | 'tapped_too_soon' | 'connection_lost';

const STATUS_APPEARANCES: Record<Status, { icon: LucideIcon; tone: Tone }> = {
  microphone_ready: { icon: CircleCheck, tone: 'success' },
  too_short: { icon: Pointer, tone: 'warning' },
  tapped_too_soon: { icon: Pointer, tone: 'warning' },
  silent: { icon: EarOff, tone: 'warning' },
  interrupted: { icon: CircleAlert, tone: 'warning' },
  recording_failed: { icon: MicOff, tone: 'warning' },
  transcription_failed: { icon: CircleAlert, tone: 'warning' },
  connection_lost: { icon: WifiOff, tone: 'warning' },
  microphone_denied: { icon: MicOff, tone: 'neutral' },
  offline: { icon: WifiOff, tone: 'neutral' },
};

export function StatusLine({ status }: { status: Status }) {
  const { t } = useTranslation('voice');
  const { tones } = useAppTheme();
  const { icon, tone } = STATUS_APPEARANCES[status];
  const message = t(`statuses.${status}`);
  const colorStyle = { backgroundColor: tones[tone].surface, borderColor: tones[tone].border };
  useAnnouncement(message);

  return (
    <Row accessible role="status" gap="sm" style={[styles.line, colorStyle]}>
      <Icon icon={icon} color={tone} size={18} />
      <Text variant="bodyMedium" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADII.control,
  },
});
