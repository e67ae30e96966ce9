import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import { Footnote } from '../text/Footnote';

export function PracticeNotice() {
  const { t } = useTranslation();
  return <Footnote icon={Info} text={t('practiceOnly')} />;
}
