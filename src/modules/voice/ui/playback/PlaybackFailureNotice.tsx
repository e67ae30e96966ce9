import ChevronRight from 'lucide-react-native/icons/chevron-right';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Row, Text, Touchable, useAnnouncement } from '@/components';
import { RADII, SPACING, TARGET_SIZES, useAppTheme } from '@/lib/theme';
import type { PlaybackFailure } from '@/services';

import { PlaybackFailureDialog } from './PlaybackFailureDialog';

interface PlaybackFailureNoticeProps {
  failure: PlaybackFailure;
  onRetry: () => void;
}

/** One row that opens the explanation, because a phone without a voice shows it at every prompt. */
export function PlaybackFailureNotice({ failure, onRetry }: PlaybackFailureNoticeProps) {
  const { t } = useTranslation('voice');
  const { tones } = useAppTheme();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const title = t(`playback.failures.${failure}`);
  useAnnouncement(title);

  return (
    <>
      <Touchable
        onPress={() => setIsDialogVisible(true)}
        style={[styles.notice, { backgroundColor: tones.warning.tint }]}
      >
        <Row gap="sm">
          <Icon icon={VolumeX} color="warning" size={18} />
          <Text variant="labelMedium" style={styles.title}>
            {title}
          </Text>
          <Icon icon={ChevronRight} color="warning" size={18} />
        </Row>
      </Touchable>
      {isDialogVisible && (
        <PlaybackFailureDialog
          failure={failure}
          onRetry={onRetry}
          onDismiss={() => setIsDialogVisible(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: TARGET_SIZES.minimum,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  title: { flexGrow: 1 },
});
