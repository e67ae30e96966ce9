import { router, useLocalSearchParams } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Column,
  IconDisc,
  navigateBack,
  Spinner,
  Text,
  useAnnouncement,
} from '@/components';
import { hasErrorCode } from '@/lib/api';
import { useErrorMessage } from '@/lib/i18n';
import type { Tone } from '@/lib/theme';

import { useLinkSignIn } from '../data/use-link-sign-in';
import { SignInLayout } from './SignInLayout';

interface LinkStatusProps extends PropsWithChildren {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
}

function LinkStatus({ icon, tone, title, message, children }: LinkStatusProps) {
  useAnnouncement(title);
  return (
    <Column gap="lg">
      <Column gap="sm" align="center">
        <IconDisc icon={icon} tone={tone} size={56} />
        <Text role="heading" variant="titleMedium" align="center">
          {title}
        </Text>
        <Text color="muted" align="center">
          {message}
        </Text>
      </Column>
      <Column gap="sm">{children}</Column>
    </Column>
  );
}

function LinkSignIn({ token }: { token: string }) {
  const { t } = useTranslation(['auth', 'common']);
  const { result, error, accountSwitch, retrySignIn } = useLinkSignIn(token);
  const errorMessage = useErrorMessage(error);
  // The root layout can render after this screen, and until then it ignores a private route.
  const arePrivateRoutesAvailable = useNavigationState((state) =>
    state.routeNames.includes('(private)'),
  );

  useEffect(() => {
    if (!arePrivateRoutesAvailable) return;
    // The password screen may be waiting under this one for the renewed auth session.
    if (result === 'same_account') navigateBack();
    if (result === 'new_account') router.dismissTo('/today');
  }, [arePrivateRoutesAvailable, result]);

  if (hasErrorCode(error, 'invalid_code', 'validation_failed')) {
    return (
      <LinkStatus
        icon={Link2Off}
        tone="warning"
        title={t('link.invalid.title')}
        message={t('link.invalid.message')}
      >
        <Button label={t('common:actions.continue')} onPress={navigateBack} />
      </LinkStatus>
    );
  }

  if (errorMessage) {
    return (
      <LinkStatus icon={CloudOff} tone="warning" title={t('link.failed')} message={errorMessage}>
        <Button label={t('common:actions.retry')} onPress={retrySignIn} />
        <Button variant="secondary" label={t('common:actions.cancel')} onPress={navigateBack} />
      </LinkStatus>
    );
  }

  if (accountSwitch) {
    const { currentEmail, nextEmail, confirmSwitch, cancelSwitch } = accountSwitch;
    return (
      <LinkStatus
        icon={ArrowLeftRight}
        tone="info"
        title={t('link.switch.title')}
        message={t('link.switch.message', { currentEmail, nextEmail })}
      >
        <Button label={t('link.switch.confirm')} onPress={confirmSwitch} />
        <Button variant="secondary" label={t('link.switch.cancel')} onPress={cancelSwitch} />
      </LinkStatus>
    );
  }

  return (
    <LinkStatus
      icon={MailCheck}
      tone="success"
      title={t('link.pending.title')}
      message={t('link.pending.message')}
    >
      <Spinner aria-label={t('common:loading')} />
    </LinkStatus>
  );
}

export function VerifyScreen() {
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  return (
    <SignInLayout>
      <LinkSignIn key={token} token={token} />
    </SignInLayout>
  );
}
