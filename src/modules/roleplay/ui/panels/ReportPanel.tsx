import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Icon, Row, Text } from '@/components';
import { capitalizeText, useTranslatedField } from '@/lib/i18n';
import { SPACING } from '@/lib/theme';
import { PlaybackAction } from '@/modules/voice';

import type { ReportField, RolePlayDraft } from '../../logic/role-play-content';
import { Panel } from './Panel';
import { SceneSheet } from './SceneSheet';

interface ReportPanelProps {
  draft: RolePlayDraft;
  fields: ReportField[];
  isCompact: boolean;
}

export function ReportPanel({ draft: { content, state }, fields, isCompact }: ReportPanelProps) {
  const { t } = useTranslation('roleplay');
  const translateField = useTranslatedField();
  const [showsScene, setShowsScene] = useState(false);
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
                  {value ? capitalizeText(value) : t('report.empty')}
                </Text>
              </Column>
            </Row>
          );
        })}
      </Panel>
      <SceneSheet
        scenario={content.scenario}
        fields={fields}
        visible={showsScene}
        onDismiss={() => setShowsScene(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  sceneAction: { marginLeft: -SPACING.md, marginRight: SPACING.sm },
  label: { width: '34%' },
});
