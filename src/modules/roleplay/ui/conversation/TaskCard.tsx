import Eye from 'lucide-react-native/icons/eye';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Radio from 'lucide-react-native/icons/radio';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type LayoutChangeEvent } from 'react-native';

import { Column, Icon, Row, Text } from '@/components';
import type { AnswerNode } from '@/lib/api';
import { useTranslatedField } from '@/lib/i18n';
import { RADII, SPACING, useAppTheme } from '@/lib/theme';

import { useRadioPreferences } from '../../data/use-radio-preferences';
import { attachNumbers } from '../../logic/attach-numbers';
import { getPromptText } from '../../logic/conversation-items';
import type { ReportField } from '../../logic/role-play-content';

interface TaskCardProps {
  node: AnswerNode;
  /** The report field that the other party is asking for. */
  field: ReportField | null;
  showsRadioReminder: boolean;
  /** Repeats a radio prompt, for a read-back after the safety banner has pushed it out of view. */
  showsRadioCall: boolean;
  onLayout: (event: LayoutChangeEvent) => void;
}

export function TaskCard({
  node,
  field,
  showsRadioReminder,
  showsRadioCall,
  onLayout,
}: TaskCardProps) {
  const { t } = useTranslation('roleplay');
  const { tones } = useAppTheme();
  const translateField = useTranslatedField();
  const { listenOnly } = useRadioPreferences().preferences;
  const [callSign] = node.values.call_sign ?? [];

  return (
    <Column
      accessible
      gap="sm"
      style={[styles.card, { backgroundColor: tones.warning.tint }]}
      onLayout={onLayout}
    >
      <Row gap="md" align="flex-start">
        <Icon icon={Target} color="warning" />
        <Column flex={1}>
          <Text variant="labelMedium" color="warning">
            {t('task.title')}
          </Text>
          <Text variant="titleSmall">
            {field ? t('task.followUp') : translateField(node, 'task')}
          </Text>
        </Column>
      </Row>
      {showsRadioCall && node.medium === 'radio' && !listenOnly && (
        <Row gap="md" align="flex-start">
          <Icon icon={MessageSquareText} color="warning" />
          <Text variant="bodyMedium" accessibilityLanguage="en">
            “{attachNumbers(getPromptText({ node, field }, 'en'))}”
          </Text>
        </Row>
      )}
      {showsRadioReminder && callSign !== undefined && (
        <Row gap="md" align="flex-start">
          <Icon icon={Radio} color="warning" />
          <Text variant="bodyMedium">{t('task.radioReminder', { callSign })}</Text>
        </Row>
      )}
      <Row gap="md" align="flex-start">
        <Icon icon={Eye} color="warning" />
        <Text variant="bodyMedium">
          {field ? translateField(field, 'fact') : translateField(node, 'situation')}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, borderRadius: RADII.control },
});
