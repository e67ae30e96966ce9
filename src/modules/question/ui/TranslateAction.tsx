import Languages from 'lucide-react-native/icons/languages';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components';
import { SPACING } from '@/lib/theme';
import { PlaybackAction } from '@/modules/voice';

export function TranslateAction(props: Omit<ComponentProps<typeof PlaybackAction>, 'icon'>) {
  return (
    <Row style={styles.row}>
      <PlaybackAction icon={Languages} {...props} />
    </Row>
  );
}

const styles = StyleSheet.create({
  // Cancels the action's padding, so that its icon lines up with the prompt.
  row: { margin: -SPACING.sm },
});
