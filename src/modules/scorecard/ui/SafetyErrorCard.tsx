import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import { useTranslation } from 'react-i18next';

import { Card, CardTitle, Text } from '@/components';
import type { Scorecard } from '@/lib/api';
import { HighlightedText } from '@/modules/roleplay';
import { PhraseRow } from '@/modules/voice';

import { useSafetyErrorTitle } from '../data/use-safety-error-title';

interface SafetyErrorCardProps {
  safetyError: Scorecard['safetyErrors'][number];
  sessionKind: Scorecard['kind'];
}

export function SafetyErrorCard({ safetyError, sessionKind }: SafetyErrorCardProps) {
  const { t } = useTranslation('scorecard');
  const getSafetyErrorTitle = useSafetyErrorTitle();
  const { ruleId, said, span, corrected, penalized } = safetyError;

  return (
    <Card tone="danger">
      <CardTitle icon={OctagonAlert} tone="danger" title={getSafetyErrorTitle(ruleId)} />
      <Text variant="bodyMedium">
        {t('safetyError.youSaid')} “<HighlightedText text={said} span={span} />”
      </Text>
      <PhraseRow phrase={corrected} />
      {sessionKind === 'roleplay' && !penalized && (
        <Text variant="bodyMedium" color="muted">
          {t('safetyError.foundLater')}
        </Text>
      )}
    </Card>
  );
}
