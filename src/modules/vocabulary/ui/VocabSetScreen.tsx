import { isLevelLocked, WORK_SETTINGS } from '@caplamp/domain/common';
import { FlashList } from '@shopify/flash-list';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Badge,
  Column,
  IconDisc,
  LockedItemScreen,
  MissingItemScreen,
  navigateBack,
  Row,
  SaveError,
  Screen,
  ScreenHeader,
} from '@/components';
import type { VocabSet } from '@/lib/api';
import { useCatalogue } from '@/lib/catalogue';
import { useTranslatedField } from '@/lib/i18n';
import { useLearnerRecords } from '@/lib/learner';
import { SPACING } from '@/lib/theme';

import { useVocabSetTask } from '../data/use-vocab-set-task';
import { countAddedTerms } from '../logic/count-added-terms';
import { AddTermButton } from './AddTermButton';
import { getProcessAppearance } from './process-appearance';
import { TermCard } from './TermCard';
import { VocabSetFooter } from './VocabSetFooter';
import { VocabSetProgress } from './VocabSetProgress';

function VocabSetSummary({ vocabSet }: { vocabSet: VocabSet }) {
  const { t } = useTranslation(['common', 'learn']);
  const addedCount = useLearnerRecords((records) => countAddedTerms(vocabSet, records.cards));
  const settingLabels =
    vocabSet.settings.length === WORK_SETTINGS.length
      ? [t('learn:settingFilter.all')]
      : vocabSet.settings.map((setting) => t(`workSettings.${setting}`));

  return (
    <Row gap="lg" style={styles.summary}>
      <IconDisc solid square size={68} {...getProcessAppearance(vocabSet.process)} />
      <Column flex={1} gap="sm">
        <Row wrap gap="xs">
          <Badge label={vocabSet.level} tone="info" />
          {settingLabels.map((label) => (
            <Badge key={label} label={label} />
          ))}
        </Row>
        <VocabSetProgress addedCount={addedCount} totalCount={vocabSet.items.length} />
      </Column>
    </Row>
  );
}

interface TermListScreenProps {
  vocabSet: VocabSet;
  title: string;
  /** The search result that opened the set. It is listed first. */
  termId: string | undefined;
}

function TermListScreen({ vocabSet, title, termId }: TermListScreenProps) {
  const task = useVocabSetTask(vocabSet);
  const items = [
    ...vocabSet.items.filter((item) => item.id === termId),
    ...vocabSet.items.filter((item) => item.id !== termId),
  ];

  return (
    <Screen
      scrollable={false}
      padded={false}
      header={<ScreenHeader title={title} onBack={navigateBack} />}
      footer={
        <>
          <SaveError error={task.error} />
          <VocabSetFooter task={task} />
        </>
      }
    >
      <FlashList
        data={items}
        keyExtractor={(item) => item.id}
        ListHeaderComponent={<VocabSetSummary vocabSet={vocabSet} />}
        renderItem={({ item }) => (
          <TermCard
            vocabItem={item}
            action={
              <AddTermButton
                term={item.term}
                cardState={task.cardsById[item.id]?.state}
                onPress={() => task.addItems([item])}
              />
            }
          />
        )}
      />
    </Screen>
  );
}

export function VocabSetScreen() {
  const { id, termId } = useLocalSearchParams<{ id: string; termId?: string }>();
  const vocabSet = useCatalogue().vocabSetsById.get(id);
  const learnerLevel = useLearnerRecords((records) => records.profile.level);
  const translateField = useTranslatedField();
  if (!vocabSet) return <MissingItemScreen />;

  const title = translateField(vocabSet, 'title');
  if (isLevelLocked(vocabSet.level, learnerLevel)) {
    return <LockedItemScreen title={title} level={vocabSet.level} />;
  }
  return <TermListScreen vocabSet={vocabSet} title={title} termId={termId} />;
}

const styles = StyleSheet.create({
  summary: { padding: SPACING.lg },
});
