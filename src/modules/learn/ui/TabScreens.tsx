import { LESSON_SKILLS, SCENARIO_DOMAINS } from '@caplamp/domain/common';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { Lesson, Scenario, VocabSet } from '@/lib/api';
import { useCatalogue } from '@/lib/catalogue';
import { useLearnerRecords } from '@/lib/learner';

import { useFilters } from '../data/FiltersProvider';
import { listVisibleLevels } from '../logic/filters';
import { FilteredList } from './FilteredList';
import { LessonCard } from './LessonCard';
import { ProcessCard } from './ProcessCard';
import { ScenarioCard } from './ScenarioCard';

/** Above this font scale, a long word of a title does not fit in half of the screen. */
const MAX_GRID_FONT_SCALE = 1.15;

export function ProcessesScreen() {
  const { t } = useTranslation();
  const { vocabSets } = useCatalogue();
  const { filters, profile } = useFilters();
  const { fontScale } = useWindowDimensions();
  const cardsById = useLearnerRecords((records) => records.cards);

  return (
    <FilteredList
      items={vocabSets}
      groups={listVisibleLevels(filters.level, profile.level).map((level) => ({
        title: `${level} · ${t(`levelNames.${level}`)}`,
        includesItem: (vocabSet: VocabSet) => vocabSet.level === level,
      }))}
      isDone={(vocabSet) => vocabSet.items.every((item) => item.id in cardsById)}
      renderItem={(vocabSet) => <ProcessCard vocabSet={vocabSet} />}
      columnCount={fontScale > MAX_GRID_FONT_SCALE ? 1 : 2}
    />
  );
}

export function LessonsScreen() {
  const { t } = useTranslation();
  const { lessons } = useCatalogue();
  const itemResults = useLearnerRecords((records) => records.itemResults);

  return (
    <FilteredList
      items={lessons}
      groups={LESSON_SKILLS.map((skill) => ({
        title: t(`skills.${skill}`),
        includesItem: (lesson: Lesson) => lesson.skill === skill,
      }))}
      isDone={(lesson) => lesson.id in itemResults}
      renderItem={(lesson) => <LessonCard lesson={lesson} />}
    />
  );
}

export function ScenariosScreen() {
  const { t } = useTranslation('learn');
  const { scenarios } = useCatalogue();
  const { filters, profile } = useFilters();
  const itemResults = useLearnerRecords((records) => records.itemResults);

  // The `profile` filter also passes the lockout scenarios of the other work settings.
  const isOtherSetting = (scenario: Scenario) =>
    filters.setting === 'profile' && !profile.settings.includes(scenario.setting);
  const domainGroups = SCENARIO_DOMAINS.map((domain) => ({
    title: t(`scenarioSections.${domain}`),
    includesItem: (scenario: Scenario) => scenario.domain === domain && !isOtherSetting(scenario),
  }));

  return (
    <FilteredList
      items={scenarios}
      groups={[...domainGroups, { title: t('otherLockouts'), includesItem: isOtherSetting }]}
      isDone={(scenario) => scenario.id in itemResults}
      renderItem={(scenario) => <ScenarioCard scenario={scenario} />}
    />
  );
}
