import { render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';

import { i18n } from '@/lib/i18n';
import { AppThemeProvider } from '@/lib/theme';
import { ServicesProvider, type Services } from '@/services';

import { createFakeServices } from '../services/fake-services';

/** Returns the `wrapper` for `render`, `renderHook` or `renderRouter`. */
export function createTestProviders(services: Services = createFakeServices()) {
  return function TestProviders({ children }: PropsWithChildren) {
    return (
      <ServicesProvider services={services}>
        <I18nextProvider i18n={i18n}>
          <AppThemeProvider>{children}</AppThemeProvider>
        </I18nextProvider>
      </ServicesProvider>
    );
  };
}

export function renderWithProviders(element: ReactElement, services?: Services) {
  return render(element, { wrapper: createTestProviders(services) });
}
