import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { ListGroup, SectionHeader } from '@/components';
import { useLearner } from '@/lib/learner';

import { SettingsRow } from './SettingsRow';
import { SignOutRow } from './SignOutRow';

export function AccountSection() {
  const { t } = useTranslation(['settings', 'auth']);
  const { account } = useLearner();

  return (
    <>
      <SectionHeader title={t('sections.account')} />
      <ListGroup>
        <SettingsRow
          icon={KeyRound}
          tone="info"
          title={t('auth:password.label')}
          subtitle={t(account.hasPassword ? 'password.change' : 'password.notSet')}
          onPress={() => router.navigate('/settings/password')}
        />
        <SettingsRow
          icon={ShieldCheck}
          tone="success"
          title={t('yourData.title')}
          subtitle={t('yourData.summary')}
          onPress={() => router.navigate('/settings/your-data')}
        />
      </ListGroup>
      <ListGroup>
        <SignOutRow />
        <SettingsRow
          icon={Trash}
          tone="danger"
          title={t('deletion.title')}
          titleColor="danger"
          onPress={() => router.navigate('/settings/delete-account')}
        />
      </ListGroup>
    </>
  );
}
