import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BottomSheet, Column, Icon, Row, Text } from '@/components';
import { SceneIllustration } from '@/components/illustrations';
import { useTranslatedField } from '@/lib/i18n';
import { RADII, SPACING } from '@/lib/theme';
import { PlaybackAction } from '@/modules/voice';

import type { ReportField, RolePlayDraft } from '../../logic/role-play-content';
import { Panel } from './Panel';

interface ReportPanelProps {
  draft: RolePlayDraft;
  fields: ReportField[];
  isCompact: boolean;
}

export function ReportPanel({ draft: { content, state }, fields, isCompact }: ReportPanelProps) {
  const { t } = useTranslation('roleplay');
  const translateField = useTranslatedField();
  const [showsScene, setShowsScene] = useState(false);
  const { id, setting, illustration } = content.scenario;
  const filledCount = Object.keys(state.reportValues).length;

  return (
    <>
      <Panel
        icon={ClipboardList}
        title={t('report.title')}
        summary={t('report.filledCount', { filledCount, fieldCount: fields.length })}
        isCompact={isCompact}
        action={
          <Column style={styles.sceneAction}>
            <PlaybackAction
              icon={Eye}
              label={t('report.scene')}
              onPress={() => setShowsScene(true)}
            />
          </Column>
        }
      >
        {fields.map((field) => {
          const value = state.reportValues[field.id];
          return (
            <Row key={field.id} accessible gap="sm" align="flex-start">
              <Icon icon={value ? CircleCheck : CircleDashed} color={value ? 'success' : 'muted'} />
              <Text variant="bodyMedium" color="muted" style={styles.label}>
                {translateField(field, 'label')}
              </Text>
              <Column flex={1}>
                <Text
                  variant={value ? 'labelMedium' : 'bodyMedium'}
                  color={value ? 'default' : 'muted'}
                >
                  {value ?? t('report.empty')}
                </Text>
              </Column>
            </Row>
          );
        })}
      </Panel>
      <BottomSheet
        visible={showsScene}
        title={t('report.sceneTitle')}
        onDismiss={() => setShowsScene(false)}
      >
        <SceneIllustration
          setting={setting}
          subject={illustration}
          seed={id}
          style={styles.scene}
        />
        {fields.map((field) => (
          <Column key={field.id} accessible>
            <Text variant="labelMedium" color="muted">
              {translateField(field, 'label')}
            </Text>
            <Text>{translateField(field, 'fact')}</Text>
          </Column>
        ))}
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  sceneAction: { marginLeft: -SPACING.md, marginRight: SPACING.sm },
  label: { width: '34%' },
  scene: { height: 140, borderRadius: RADII.card },
});
