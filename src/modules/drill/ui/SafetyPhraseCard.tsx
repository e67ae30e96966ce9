import { router } from 'expo-router';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { Button, Card, CardTitle, Text } from '@/components';
import { useTranslatedField } from '@/lib/i18n';
import { PhraseRow } from '@/modules/voice';

import type { SafetyPhrase } from '../logic/safety-phrases';
import { DrillSchedule } from './DrillSchedule';

export function SafetyPhraseCard({ phrase, mainRule, otherRules, drill }: SafetyPhrase) {
  const { t } = useTranslation('drill');
  const translateField = useTranslatedField();

  return (
    <Card>
      <CardTitle
        icon={drill ? ShieldAlert : ShieldCheck}
        tone={drill ? 'warning' : 'success'}
        title={translateField(mainRule, 'practice')}
      />
      <Text variant="bodyMedium" color="muted">
        {translateField(mainRule, 'description')}
      </Text>
      <PhraseRow phrase={phrase} />
      {otherRules.length > 0 && (
        <Text variant="bodyMedium" color="muted">
          {t('phrases.otherRules', {
            practices: otherRules.map((rule) => translateField(rule, 'practice')).join(' · '),
          })}
        </Text>
      )}
      {drill && (
        <>
          <DrillSchedule drill={drill} />
          <Button
            compact
            variant="secondary"
            label={t('phrases.practise')}
            onPress={() => router.push({ pathname: '/drill', params: { nodeId: drill.nodeId } })}
          />
        </>
      )}
    </Card>
  );
}
