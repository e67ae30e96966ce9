import type { PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';

import { i18n } from '@/lib/i18n';
import { QueryProvider } from '@/lib/query';
import { AppThemeProvider } from '@/lib/theme';
import { ServicesProvider, type Services } from '@/services';

export function AppProviders({ services, children }: PropsWithChildren<{ services: Services }>) {
  return (
    <ServicesProvider services={services}>
      <QueryProvider>
        <I18nextProvider i18n={i18n}>
          <AppThemeProvider>{children}</AppThemeProvider>
        </I18nextProvider>
      </QueryProvider>
    </ServicesProvider>
  );
}
