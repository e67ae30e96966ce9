import { router } from 'expo-router';
import Shield from 'lucide-react-native/icons/shield';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { Badge, Button, Card, CardTitle, Row, SCENARIO_DOMAIN_ICONS, Text } from '@/components';
import { useTranslatedField } from '@/lib/i18n';

import type { SafetyPhrase } from '../logic/safety-phrases';
import { DrillSchedule } from './DrillSchedule';
import { ModelPhrase } from './ModelPhrase';

const TITLE_PROPS_BY_STATUS = {
  scheduled: { icon: ShieldAlert, tone: 'warning' },
  passed: { icon: Shield, tone: 'info' },
  mastered: { icon: ShieldCheck, tone: 'success' },
} as const;

export function SafetyPhraseCard({
  nodeId,
  scenario,
  mainRule,
  otherRules,
  status,
  drill,
}: SafetyPhrase) {
  const { t } = useTranslation('drill');
  const translateField = useTranslatedField();

  return (
    <Card>
      <Row>
        <Badge
          icon={SCENARIO_DOMAIN_ICONS[scenario.domain]}
          label={translateField(scenario, 'title')}
        />
      </Row>
      <CardTitle {...TITLE_PROPS_BY_STATUS[status]} title={translateField(mainRule, 'practice')} />
      <Text variant="bodyMedium" color="muted">
        {translateField(mainRule, 'description')}
      </Text>
      <ModelPhrase nodeId={nodeId} />
      {otherRules.length > 0 && (
        <Text variant="bodyMedium" color="muted">
          {t('phrases.otherRules', {
            practices: otherRules.map((rule) => translateField(rule, 'practice')).join(' · '),
          })}
        </Text>
      )}
      {status === 'scheduled' && drill && <DrillSchedule drill={drill} />}
      {status !== 'mastered' && (
        <Button
          compact
          variant="secondary"
          label={t('phrases.practise')}
          onPress={() => router.push({ pathname: '/drill', params: { nodeId } })}
        />
      )}
    </Card>
  );
}
