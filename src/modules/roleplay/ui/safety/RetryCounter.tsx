import { MAX_RETRY_COUNT } from '@caplamp/domain/roleplay';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row, Text } from '@/components';
import { RADII, useAppTheme } from '@/lib/theme';

export function RetryCounter({ retryNumber }: { retryNumber: number }) {
  const { t } = useTranslation('roleplay');
  const { danger } = useAppTheme().tones;

  return (
    <Row flex={1} gap="md">
      <Row gap="xs">
        {Array.from({ length: MAX_RETRY_COUNT }, (_, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              { backgroundColor: index < retryNumber ? danger.graphic : danger.border },
            ]}
          />
        ))}
      </Row>
      <Text variant="labelMedium" color="danger">
        {retryNumber > MAX_RETRY_COUNT
          ? t('safety.noRetriesLeft')
          : t('safety.retryCount', { retryNumber, maxRetryCount: MAX_RETRY_COUNT })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { width: 22, height: 6, borderRadius: RADII.full },
});
