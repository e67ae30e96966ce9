import { shiftLevel } from '@caplamp/domain/common';
import { countMainPathTurns } from '@caplamp/domain/roleplay';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Lock from 'lucide-react-native/icons/lock';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Target from 'lucide-react-native/icons/target';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type NativeScrollEvent } from 'react-native';

import {
  Badge,
  Card,
  Column,
  Footnote,
  HEADER_BAR_HEIGHT,
  IconDisc,
  ListGroup,
  ListRow,
  MissingItemScreen,
  Notice,
  PracticeNotice,
  Row,
  Screen,
  SectionHeader,
  Text,
} from '@/components';
import { SceneIllustration } from '@/components/illustrations';
import { useTranslatedField } from '@/lib/i18n';
import { SPACING } from '@/lib/theme';
import { AudioButton } from '@/modules/voice';

import { useRouteScenario } from '../../data/use-route-scenario';
import { BriefActions } from './BriefActions';
import { BriefHeader } from './BriefHeader';

const BANNER_HEIGHT_RATIO = 0.22;

const SUMMARY_ROWS = [
  { field: 'role', icon: HardHat, tone: 'warning' },
  { field: 'goal', icon: Target, tone: 'success' },
] as const;

export function ScenarioBriefScreen() {
  const { t } = useTranslation(['roleplay', 'common']);
  const translateField = useTranslatedField();
  const bannerHeight = useWindowDimensions().height * BANNER_HEIGHT_RATIO;
  const [isHeaderOpaque, setIsHeaderOpaque] = useState(false);
  const { scenario, isLocked } = useRouteScenario();
  if (!scenario) return <MissingItemScreen />;

  const { id, level, domain, setting, illustration, keyPhrases } = scenario;
  const title = translateField(scenario, 'title');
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

  function updateHeader({ nativeEvent }: { nativeEvent: NativeScrollEvent }) {
    setIsHeaderOpaque(nativeEvent.contentOffset.y > bannerHeight - HEADER_BAR_HEIGHT);
  }

  return (
    <>
      <BriefHeader title={title} isOpaque={isHeaderOpaque} />
      <Screen
        padded={false}
        footer={footer}
        scrollViewProps={{ onScroll: updateHeader, scrollEventThrottle: 16 }}
      >
        <View style={{ height: bannerHeight }}>
          <SceneIllustration setting={setting} subject={illustration} seed={id} muted={isLocked} />
          <View style={styles.turnCount}>
            <Badge label={t('brief.turnCount', { count: countMainPathTurns(scenario) })} />
          </View>
        </View>
        <Column gap="md" style={styles.content}>
          <Row wrap gap="sm">
            <Badge tone="info" label={level} />
            <Badge tone="success" label={t(`common:scenarioDomains.${domain}`)} />
            <Badge label={t(`common:workSettings.${setting}`)} />
          </Row>
          <Text role="heading" variant="headlineSmall">
            {title}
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
          <Text variant="bodyMedium" color="muted">
            {t('brief.keyPhraseNotes')}
          </Text>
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
            <Footnote icon={PhoneOff} text={t('brief.callsReachNobody')} />
          </Column>
        </Column>
      </Screen>
    </>
  );
}

const styles = StyleSheet.create({
  turnCount: { position: 'absolute', right: SPACING.lg, bottom: SPACING.md },
  content: { padding: SPACING.lg },
});
