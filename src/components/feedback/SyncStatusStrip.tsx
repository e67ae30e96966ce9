import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING, useAppTheme } from '@/lib/theme';

import { Row } from '../layout/Flex';
import { MAX_CHROME_FONT_SCALE } from '../text/font-scale';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

interface SyncStatusStripProps {
  isOffline: boolean;
  unsyncedCount: number;
}

export function SyncStatusStrip({ isOffline, unsyncedCount }: SyncStatusStripProps) {
  const { t } = useTranslation();
  const { tones } = useAppTheme();
  if (!isOffline && unsyncedCount === 0) return null;

  const detail =
    unsyncedCount > 0 ? t('sync.unsynced', { count: unsyncedCount }) : t('sync.availableOffline');

  return (
    <Row
      accessible
      role="status"
      aria-live="polite"
      gap="sm"
      justify="center"
      style={[styles.strip, { backgroundColor: tones.neutral.tint }]}
    >
      <Icon icon={isOffline ? CloudOff : CloudUpload} color="neutral" size={16} />
      <Text variant="labelSmall" color="neutral" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
        {isOffline ? `${t('sync.offline')} · ${detail}` : detail}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
