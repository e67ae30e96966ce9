import { getTranslatedField, type Translatable, type UiLanguage } from '@caplamp/domain/common';
import Cog from 'lucide-react-native/icons/cog';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Column, IconDisc, Row, Text, Translations } from '@/components';
import type { BoardRow } from '@/lib/api';
import { useUiLanguage } from '@/lib/i18n';
import { SPACING, type Tone } from '@/lib/theme';

import type { UpdatedBoardRow } from '../../logic/board-rows';

const ICON_SIZE = 32;
const KIND_ICONS = { crew: Users, equipment: Cog, hazard: TriangleAlert };

const STATUS_TONES: Record<BoardRow['status'], Tone> = {
  available: 'info',
  assigned: 'success',
  running: 'success',
  done: 'success',
  waiting: 'warning',
  resting: 'neutral',
  isolated: 'accent',
  out_of_service: 'danger',
  no_entry: 'danger',
  missing: 'danger',
};

interface BoardRowViewProps extends UpdatedBoardRow {
  isTranslated: boolean;
}

export const BoardRowView = memo(function BoardRowView({
  kind,
  label,
  detail,
  status,
  translations,
  isUpdated,
  isTranslated,
}: BoardRowViewProps) {
  const { t } = useTranslation('roleplay');
  const uiLanguage = useUiLanguage();

  function formatTranslation(row: Translatable<'label' | 'detail'>, language: UiLanguage) {
    const parts = [
      getTranslatedField(row, 'label', language),
      getTranslatedField(row, 'detail', language),
    ];
    // The badge already gives the status in the interface language.
    if (language !== uiLanguage) parts.push(t(`board.statuses.${status}`, { lng: language }));
    return parts.join(' · ');
  }

  return (
    <Column accessible>
      <Row gap="md">
        <IconDisc
          icon={KIND_ICONS[kind]}
          tone={STATUS_TONES[status]}
          solid={isUpdated}
          size={ICON_SIZE}
        />
        <Column flex={1}>
          <Text variant="labelMedium" accessibilityLanguage="en">
            {label}
          </Text>
          <Text variant="bodySmall" color="muted" accessibilityLanguage="en">
            {detail}
          </Text>
        </Column>
        <Badge tone={STATUS_TONES[status]} label={t(`board.statuses.${status}`)} />
      </Row>
      {isTranslated && translations && (
        <Column style={styles.translations}>
          <Translations
            getText={(language) => formatTranslation({ label, detail, translations }, language)}
          />
        </Column>
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  translations: { marginLeft: ICON_SIZE + SPACING.md },
});
