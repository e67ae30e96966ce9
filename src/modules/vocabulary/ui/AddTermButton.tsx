import type { CardState } from '@caplamp/domain/srs';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Icon, Row, Text } from '@/components';
import { TARGET_SIZES } from '@/lib/theme';

interface AddTermButtonProps {
  term: string;
  /** When the term has a card, its state replaces the button. */
  cardState: CardState | undefined;
  onPress: () => void;
}

export function AddTermButton({ term, cardState, onPress }: AddTermButtonProps) {
  const { t } = useTranslation('vocabulary');
  if (!cardState) {
    return (
      <Button
        compact
        variant="secondary"
        icon={Plus}
        label={t('addTerm')}
        aria-label={t('addTermLabel', { term })}
        onPress={onPress}
      />
    );
  }

  const isSuspended = cardState === 'suspended';
  const tone = isSuspended ? 'warning' : 'success';
  return (
    <Row gap="sm" justify="center" style={styles.status}>
      <Icon icon={isSuspended ? CirclePause : CircleCheck} color={tone} />
      <Text variant="labelLarge" color={tone}>
        {t(isSuspended ? 'suspended' : 'inReview')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  status: { minHeight: TARGET_SIZES.minimum },
});
