import { SKILLS } from '@caplamp/domain/common';
import { useTranslation } from 'react-i18next';

import { Card, CardTitle, ScoreBar, Text } from '@/components';
import { useLearnerRecords } from '@/lib/learner';

export function SkillAverages() {
  const { t } = useTranslation(['progress', 'common']);
  const skillResults = useLearnerRecords((records) => records.skillResults);

  return (
    <Card>
      <CardTitle title={t('averages.title')} />
      {SKILLS.map((skill) => {
        const result = skillResults[skill];
        return (
          <ScoreBar
            key={skill}
            label={t(`common:skills.${skill}`)}
            score={result ? Math.round(result.scoreSum / result.sessionCount) : null}
            emptyLabel={t('averages.noScore')}
          />
        );
      })}
      {skillResults.speaking && (
        <Text variant="bodySmall" color="muted">
          {t('averages.speakingNote')}
        </Text>
      )}
    </Card>
  );
}
