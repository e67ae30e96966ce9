import {
  INCIDENT_SCENARIO,
  LOCKOUT_SCENARIO,
  RADIO_SCENARIO,
  SAFETY_RULES,
  SYNONYM_GROUPS,
} from '@caplamp/domain/roleplay/testing';
import { screen } from '@testing-library/react-native';

import { renderApp } from './render-app';
import { enterText, pressControl } from './user-actions';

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

export async function sendAnswers(...transcripts) {
  for (const transcript of transcripts) {
    if (!screen.queryByLabelText('Your answer')) await pressControl('Type');
    await enterText('Your answer', transcript);
    await pressControl('Send');
  }
}
