import { shiftLevel } from '@caplamp/domain/common';
import { countMainPathTurns } from '@caplamp/domain/roleplay';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Lock from 'lucide-react-native/icons/lock';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Badge,
  Card,
  Column,
  Icon,
  IconButton,
  IconDisc,
  ListGroup,
  ListRow,
  MissingItemScreen,
  navigateBack,
  Notice,
  PracticeNotice,
  Row,
  Screen,
  SectionHeader,
  Text,
} from '@/components';
import { SceneIllustration } from '@/components/illustrations';
import { useTranslatedField } from '@/lib/i18n';
import { SPACING, useAppTheme } from '@/lib/theme';
import { AudioButton } from '@/modules/voice';

import { useRouteScenario } from '../../data/use-route-scenario';
import { BriefActions } from './BriefActions';

const BANNER_HEIGHT_RATIO = 0.22;

const SUMMARY_ROWS = [
  { field: 'role', icon: HardHat, tone: 'warning' },
  { field: 'goal', icon: Target, tone: 'success' },
] as const;

export function ScenarioBriefScreen() {
  const { t } = useTranslation(['roleplay', 'common']);
  const { cardShadow } = useAppTheme();
  const translateField = useTranslatedField();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { scenario, isLocked } = useRouteScenario();
  if (!scenario) return <MissingItemScreen />;

  const { id, level, domain, setting, illustration, keyPhrases } = scenario;
  const footer = isLocked ? (
    <Notice
      tone="neutral"
      icon={Lock}
      title={t('common:opensAtLevel', { level: shiftLevel(level, -1) })}
      message={t('brief.locked')}
    />
  ) : (
    <BriefActions scenarioId={id} />
  );

  return (
    <>
      <IconButton
        variant="surface"
        icon={ArrowLeft}
        label={t('common:actions.back')}
        onPress={navigateBack}
        style={[styles.backButton, { boxShadow: cardShadow, top: insets.top + SPACING.md }]}
      />
      <Screen padded={false} footer={footer}>
        <View style={{ height: height * BANNER_HEIGHT_RATIO }}>
          <SceneIllustration setting={setting} subject={illustration} seed={id} muted={isLocked} />
        </View>
        <Column gap="md" style={styles.content}>
          <Row wrap gap="sm">
            <Badge tone="info" label={level} />
            <Badge tone="success" label={t(`common:scenarioDomains.${domain}`)} />
            <Badge label={t(`common:workSettings.${setting}`)} />
            <Badge label={t('brief.turnCount', { count: countMainPathTurns(scenario) })} />
          </Row>
          <Text role="heading" variant="headlineSmall">
            {translateField(scenario, 'title')}
          </Text>
          <Card>
            {SUMMARY_ROWS.map(({ field, icon, tone }) => (
              <Row key={field} accessible gap="md">
                <IconDisc icon={icon} tone={tone} size={40} />
                <Column flex={1}>
                  <Text variant="bodyMedium" color="muted">
                    {t(`brief.${field}`)}
                  </Text>
                  <Text variant="titleSmall">{translateField(scenario, field)}</Text>
                </Column>
              </Row>
            ))}
          </Card>
          <SectionHeader title={t('brief.keyPhrases')} />
          <ListGroup>
            {keyPhrases.map((keyPhrase) => (
              <ListRow
                key={keyPhrase.phrase}
                title={keyPhrase.phrase}
                subtitle={translateField(keyPhrase, 'note')}
                trailing={<AudioButton text={keyPhrase.phrase} />}
              />
            ))}
          </ListGroup>
          <Column gap="sm">
            <PracticeNotice />
            <Row gap="sm">
              <Icon icon={PhoneOff} size={16} />
              <Text variant="bodyMedium" color="muted">
                {t('brief.callsReachNobody')}
              </Text>
            </Row>
          </Column>
        </Column>
      </Screen>
    </>
  );
}

const styles = StyleSheet.create({
  backButton: { position: 'absolute', left: SPACING.lg, zIndex: 1 },
  content: { padding: SPACING.lg },
});
