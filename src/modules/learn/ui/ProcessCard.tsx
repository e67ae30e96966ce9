import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet } from 'react-native';

import { Card, Icon, IconDisc, Row, Text, Touchable } from '@/components';
import type { VocabSet } from '@/lib/api';
import { useTranslatedField } from '@/lib/i18n';
import { useLearnerRecords } from '@/lib/learner';
import { SPACING } from '@/lib/theme';
import { countAddedTerms, getProcessAppearance, VocabSetProgress } from '@/modules/vocabulary';

import { useLockMessage } from '../data/use-lock-message';
import { LevelBadge } from './ItemBadges';

export function ProcessCard({ vocabSet }: { vocabSet: VocabSet }) {
  const translateField = useTranslatedField();
  const { id, level, process, items } = vocabSet;
  const addedCount = useLearnerRecords((records) => countAddedTerms(vocabSet, records.cards));
  const lockMessage = useLockMessage(level);
  const isLocked = lockMessage !== null;
  const { icon, tone } = getProcessAppearance(process);

  return (
    <Card padded={false} tone={isLocked ? 'neutral' : undefined} style={styles.grow}>
      <Touchable
        disabled={isLocked}
        onPress={() => router.navigate(`/vocabulary/${id}`)}
        style={styles.content}
      >
        <Row align="flex-start" justify="space-between" style={styles.header}>
          <IconDisc square solid={!isLocked} icon={icon} tone={isLocked ? 'neutral' : tone} />
          <Row gap="xs">
            {isLocked && <Icon icon={Lock} size={18} />}
            {!isLocked && addedCount === items.length && (
              <Icon icon={CircleCheck} color="success" />
            )}
            <LevelBadge level={level} isLocked={isLocked} />
          </Row>
        </Row>
        <Text variant="titleSmall" color={isLocked ? 'muted' : 'default'} style={styles.grow}>
          {translateField(vocabSet, 'title')}
        </Text>
        {isLocked ? (
          <Text variant="bodySmall" color="muted">
            {lockMessage}
          </Text>
        ) : (
          <VocabSetProgress addedCount={addedCount} totalCount={items.length} />
        )}
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.xs, padding: SPACING.lg },
  header: { marginBottom: SPACING.sm },
});
