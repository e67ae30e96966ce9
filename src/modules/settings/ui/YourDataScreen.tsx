import ChartColumn from 'lucide-react-native/icons/chart-column';
import Clock from 'lucide-react-native/icons/clock';
import HardHat from 'lucide-react-native/icons/hard-hat';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mic from 'lucide-react-native/icons/mic';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  Card,
  CardTitle,
  ListGroup,
  navigateBack,
  Screen,
  ScreenHeader,
  SectionHeader,
  SpotHeading,
  Text,
} from '@/components';

import { SettingsRow } from './SettingsRow';

const DATA_CATEGORIES = [
  { name: 'voice', icon: Mic, tone: 'info' },
  { name: 'account', icon: User, tone: 'success' },
  { name: 'activity', icon: ChartColumn, tone: 'accent' },
  { name: 'security', icon: KeyRound, tone: 'neutral' },
] as const;

export function YourDataScreen() {
  const { t } = useTranslation('settings');
  return (
    <Screen
      header={<ScreenHeader title={t('yourData.title')} onBack={navigateBack} />}
      scrollViewProps={{ tabIndex: 0 }}
    >
      <SpotHeading
        illustration="shield"
        title={t('yourData.headline')}
        message={t('yourData.introduction')}
      />
      <SectionHeader title={t('yourData.collected')} />
      <ListGroup>
        {DATA_CATEGORIES.map(({ name, icon, tone }) => (
          <SettingsRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`yourData.${name}.title`)}
            subtitle={t(`yourData.${name}.purpose`)}
            badges={<Badge icon={Clock} label={t(`yourData.${name}.retention`)} />}
            style={{ alignItems: 'flex-start' }}
          />
        ))}
      </ListGroup>
      <Card>
        <CardTitle icon={Trash} title={t('yourData.deletion.title')} />
        <Text variant="bodyMedium" color="muted">
          {t('yourData.deletion.location')} {t('deletion.timing')}
        </Text>
      </Card>
      <Card tone="warning">
        <CardTitle icon={HardHat} tone="warning" title={t('yourData.practice.title')} />
        <Text variant="bodyMedium">{t('yourData.practice.procedure')}</Text>
        <Text variant="bodyMedium">{t('yourData.practice.emergency')}</Text>
        <Text variant="bodyMedium">{t('yourData.practice.review')}</Text>
      </Card>
    </Screen>
  );
}
