import { screen } from '@testing-library/react-native';

import { FakeClock } from '@dev/services/fake-clock';
import { FakePushGateway } from '@dev/services/fake-push-gateway';
import { recordRequestBodies } from '@dev/testing/fake-auth-routes';
import { renderApp } from '@dev/testing/render-app';
import { enterText, mockAndroidBackButton, pressControl } from '@dev/testing/user-actions';

function renderOnboarding(options = {}) {
  const profile = { displayName: null, settings: [], level: null, timezone: 'UTC' };
  return renderApp({ profile, ...options });
}

async function openWorkSettingsStep(displayName = ' Ana ') {
  await enterText('Your name', displayName);
  await pressControl('Continue');
}

async function openReminderStep() {
  await openWorkSettingsStep();
  await pressControl(/Plant/, 'checkbox');
  await pressControl(/Open pit/, 'checkbox');
  await pressControl('Continue');
}

async function openPasswordStep(reminderOption = /No reminder/) {
  await openReminderStep();
  await pressControl(reminderOption, 'radio');
  await pressControl('Continue');
}

async function openLevelStep(reminderOption?) {
  await openPasswordStep(reminderOption);
  await pressControl('Not now');
}

afterEach(() => jest.restoreAllMocks());

it('saves the answers, the time zone and level A1 after Skip', async () => {
  const app = await renderOnboarding({ clock: new FakeClock(undefined, 'America/Lima') });
  await openLevelStep();

  await pressControl('Skip, start at A1');

  expect(app.server.records.profile).toMatchObject({
    displayName: 'Ana',
    settings: ['open_pit', 'plant'],
    timezone: 'America/Lima',
    level: 'A1',
  });
});

it('saves the language that the learner chose on Welcome', async () => {
  const app = await renderOnboarding();
  await app.services.storage.setItem('ui-language', 'es');
  await app.restart();

  await enterText('Tu nombre', 'Ana');
  await pressControl('Continuar');
  await pressControl(/Planta/, 'checkbox');
  await pressControl('Continuar');
  await pressControl('Sin recordatorio', 'radio');
  await pressControl('Continuar');
  await pressControl('Ahora no');
  await pressControl('Omitir y empezar en A1');

  expect(app.server.records.profile.uiLanguage).toBe('es');
});

it('can be finished offline', async () => {
  const app = await renderOnboarding({ isOnline: false });
  await openLevelStep();

  await pressControl('Skip, start at A1');

  expect(app.getPathname()).toBe('/today');
});

it('opens the placement test without setting a level', async () => {
  const app = await renderOnboarding();
  await openLevelStep();

  await pressControl('Take the placement test');

  expect(app.getPathname()).toBe('/placement');
  expect(app.server.records.profile).toMatchObject({ displayName: 'Ana', level: null });
});

it.each([
  ['  ', 'Enter your name.'],
  ['👷'.repeat(41), 'Use 40 characters or fewer.'],
])('refuses the name %j', async (displayName, expectedMessage) => {
  await renderOnboarding();

  await openWorkSettingsStep(displayName);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

it('requires a work setting', async () => {
  await renderOnboarding();
  await openWorkSettingsStep();

  await pressControl('Continue');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one.');
});

it('asks for the notification permission only when a time is chosen', async () => {
  const { services } = await renderOnboarding();
  await openReminderStep();
  await pressControl('No reminder', 'radio');
  expect(services.pushGateway.calls).not.toContain('register');

  await pressControl(/In the morning/, 'radio');

  expect(services.pushGateway.calls).toContain('register');
});

it('links to the system settings when the permission is denied', async () => {
  await renderOnboarding({
    services: { pushGateway: new FakePushGateway('undetermined', 'denied') },
  });
  await openReminderStep();

  await pressControl(/In the morning/, 'radio');

  expect(screen.getByRole('button', { name: 'Open phone settings' })).toBeOnTheScreen();
});

it('schedules the chosen time for every day', async () => {
  const { services } = await renderOnboarding();
  await openLevelStep(/In the evening/);

  await pressControl('Skip, start at A1');

  const times = services.pushGateway.scheduledReminders.map(({ time }) => time);
  expect(times).toEqual(Array(7).fill('19:30'));
});

it('sets the optional password and continues', async () => {
  const app = await renderOnboarding();
  const bodies = recordRequestBodies(app.server, 'PUT /account/password');
  await openPasswordStep();

  await enterText('New password', 'haul-truck-12');
  await pressControl('Save password');

  expect(bodies).toEqual([{ password: 'haul-truck-12' }]);
  expect(screen.getByText('Find your level')).toBeOnTheScreen();
});

it('returns to the previous answer on Android’s back button', async () => {
  const backButton = mockAndroidBackButton();
  await renderOnboarding();
  await openWorkSettingsStep('Ana');

  await backButton.press();

  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Ana');
});

it('lets a learner with the wrong address sign out', async () => {
  const app = await renderOnboarding();

  await pressControl('Close');
  await pressControl('Sign out');

  expect(app.getPathname()).toBe('/welcome');
});

it('redirects a learner who has finished it to Today', async () => {
  const app = await renderApp({ url: '/onboarding' });

  expect(app.getPathname()).toBe('/today');
});
