import { ISOLATION_ANSWER, LOCKOUT_SCENARIO } from '@caplamp/domain/roleplay/testing';
import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTimers } from '@dev/testing/render-app';
import { pressControl } from '@dev/testing/user-actions';
import { createCatalogueItems, renderRolePlay, sendAnswers } from '@dev/testing/render-role-play';

const RADIO_PROMPT = 'Truck 14, hold at bench 50, over.';

async function renderWithRadioOption(name) {
  const app = await renderRolePlay({ url: '/roleplay/radio' });
  await pressControl(/Radio options/);
  fireEvent.press(screen.getByText(name));
  await advanceTimers();
  await app.restart('/roleplay/radio');
  return app;
}

describe('radio', () => {
  it('shows the channel and the call sign', async () => {
    await renderRolePlay({ url: '/roleplay/radio' });

    expect(screen.getByRole('button', { name: /Channel 3\. You: Truck 14/ })).toBeOnTheScreen();
  });

  it('names the channel in the interface language', async () => {
    await renderRolePlay({ url: '/roleplay/radio', profile: { uiLanguage: 'es' } });

    expect(screen.getByText('Canal 3')).toBeOnTheScreen();
  });

  it('ticks the parts of a call', async () => {
    await renderRolePlay({ url: '/roleplay/radio' });
    await sendAnswers('Truck 14, holding at bench 50');

    expect(screen.getByText('Call sign')).toBeOnTheScreen();
    expect(screen.getByText('Message')).toBeOnTheScreen();
    expect(screen.getByText('No “over”')).toBeOnTheScreen();
  });

  it('hides the prompt in listen-only mode until the learner asks', async () => {
    await renderWithRadioOption('Listen only');
    expect(screen.queryByText(RADIO_PROMPT)).toBeNull();

    await pressControl('Show text');
    expect(screen.getByText(RADIO_PROMPT)).toBeOnTheScreen();
  });

  it('adds background noise when it is turned on', async () => {
    const app = await renderWithRadioOption('Radio noise');

    expect(app.services.audioPlayer.requests.at(-1)).toMatchObject({
      hasSquelch: true,
      hasNoise: true,
    });
  });
});

describe('incident report', () => {
  it("fills in from the learner's words", async () => {
    await renderRolePlay({ url: '/roleplay/incident' });
    await sendAnswers('Medic, Pedro cut his hand');
    await pressControl(/Your report/);

    expect(screen.getByText('1 of 2')).toBeOnTheScreen();
    expect(screen.getByText('Pedro cut his hand')).toBeOnTheScreen();
  });

  it('asks for a missing field and shows its fact', async () => {
    await renderRolePlay({ url: '/roleplay/incident' });
    await sendAnswers('Pedro cut his hand');

    expect(screen.getByText('Where is he?')).toBeOnTheScreen();
    expect(screen.getByText('Fact of where')).toBeOnTheScreen();
  });

  it("shows the scene's facts", async () => {
    await renderRolePlay({ url: '/roleplay/incident' });
    await pressControl('Scene');

    expect(screen.getByText('Fact of what')).toBeOnTheScreen();
  });
});

it('updates the board with the branch taken', async () => {
  await renderRolePlay();
  await pressControl(/Plant board/);
  expect(screen.getByText('Waiting')).toBeOnTheScreen();

  await sendAnswers(ISOLATION_ANSWER);
  expect(screen.getByText('Isolated')).toBeOnTheScreen();
});

describe('board translation', () => {
  const UPDATE_TRANSLATIONS = {
    es: { detail: 'Tu candado está puesto' },
    pt: { detail: 'Seu cadeado está colocado' },
  };

  async function openBoard({ updateTranslations } = {}) {
    const scenario = structuredClone(LOCKOUT_SCENARIO);
    scenario.board.translations = { es: { title: 'Tablero' }, pt: { title: 'Quadro' } };
    scenario.board.rows[0].translations = {
      es: { label: 'Correa 2', detail: 'Rodillo dañado' },
      pt: { label: 'Correia 2', detail: 'Rolete ruim' },
    };
    scenario.nodes[0].branches[0].boardUpdates[0].translations = updateTranslations;
    await renderRolePlay({ catalogueItems: createCatalogueItems([scenario]) });
    await pressControl(/Plant board/);
  }

  /** The board comes before the prompt, which has the same action. */
  function pressBoardTranslate() {
    fireEvent.press(screen.getAllByText('Translate')[0]);
  }

  it('is hidden until the learner asks', async () => {
    await openBoard();

    expect(screen.queryByText(/Tablero|Correa 2/)).toBeNull();
  });

  it('adds the title and the rows to the English', async () => {
    await openBoard();
    pressBoardTranslate();

    expect(screen.getByText('Bad roller')).toBeOnTheScreen();
    expect(screen.getByText(/Tablero/)).toBeOnTheScreen();
    expect(screen.getByText(/Correa 2 · Rodillo dañado/)).toBeOnTheScreen();
  });

  it('includes the status when the interface is in English', async () => {
    await openBoard();
    pressBoardTranslate();

    expect(screen.getByText(/Rodillo dañado · En espera/)).toBeOnTheScreen();
  });

  it('follows an update', async () => {
    await openBoard({ updateTranslations: UPDATE_TRANSLATIONS });
    pressBoardTranslate();
    await sendAnswers(ISOLATION_ANSWER);

    expect(screen.getByText(/Correia 2 · Seu cadeado está colocado/)).toBeOnTheScreen();
  });

  it('drops the outdated text after an untranslated update', async () => {
    await openBoard();
    pressBoardTranslate();
    await sendAnswers(ISOLATION_ANSWER);

    expect(screen.queryByText(/Rodillo dañado/)).toBeNull();
  });

  it('is not offered for a board that was stored without it', async () => {
    await renderRolePlay();
    await pressControl(/Plant board/);

    expect(screen.getAllByText('Translate')).toHaveLength(1);
  });
});
