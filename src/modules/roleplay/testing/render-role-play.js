import {
  INCIDENT_SCENARIO,
  LOCKOUT_SCENARIO,
  RADIO_SCENARIO,
  SAFETY_RULES,
  SYNONYM_GROUPS,
} from '@caplamp/domain/roleplay/testing';
import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTimers, renderApp } from '@dev/testing/render-app';

export function createCatalogueItems(
  scenarios = [LOCKOUT_SCENARIO, RADIO_SCENARIO, INCIDENT_SCENARIO],
) {
  return [
    ...SYNONYM_GROUPS.map((data) => ({ kind: 'synonym_group', data })),
    ...SAFETY_RULES.map((data) => ({ kind: 'safety_rule', data })),
    ...scenarios.map((data) => ({ kind: 'scenario', data })),
  ];
}

export function renderRolePlay(options = {}) {
  return renderApp({
    url: '/roleplay/lockout',
    catalogueItems: createCatalogueItems(),
    ...options,
  });
}

export async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTimers();
}

export async function sendAnswers(...transcripts) {
  for (const transcript of transcripts) {
    if (!screen.queryByLabelText('Your answer')) await pressButton('Type');
    fireEvent.changeText(screen.getByLabelText('Your answer'), transcript);
    await pressButton('Send');
  }
}
