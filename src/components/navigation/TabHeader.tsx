import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../controls/IconButton';
import { ScreenHeader } from './ScreenHeader';

interface TabHeaderProps {
  title: string;
  onOpenSettings: () => void;
}

export function TabHeader({ title, onOpenSettings }: TabHeaderProps) {
  const { t } = useTranslation();
  return (
    <ScreenHeader
      title={title}
      action={
        <IconButton icon={Settings} label={t('actions.openSettings')} onPress={onOpenSettings} />
      }
    />
  );
}
