import { CHOICE_QUESTION, FREE_TEXT_QUESTION } from '@caplamp/domain/lesson/testing';
import { createLessonItem } from '@dev/testing/lesson-fixtures';
import { pressGuardedButton } from '@dev/testing/press-guarded-button';
import { renderApp } from '@dev/testing/render-app';
import { enterText, pressControl } from '@dev/testing/user-actions';
import { screen } from '@testing-library/react-native';

import { saveCatalogueChanges } from '@/lib/storage';

const LESSON_URL = '/lesson/hazards';
const TRANSLATED_CHOICE = {
  ...CHOICE_QUESTION,
  translations: {
    es: { prompt: '¿Quién puede retirar la tarjeta?' },
    pt: { prompt: 'Quem pode retirar a etiqueta?' },
  },
};
const TRANSLATED_TASK = {
  ...FREE_TEXT_QUESTION,
  translations: {
    es: { prompt: 'Reporta un peligro. Peligro: aceite.' },
    pt: { prompt: 'Relate um perigo. Perigo: óleo.' },
  },
};

async function startLesson(questions, uiLanguage = 'es') {
  const catalogueItems = [createLessonItem(questions)];
  const app = await renderApp({
    url: LESSON_URL,
    catalogueItems,
    profile: { uiLanguage },
    isOnline: false,
  });
  await pressControl(/^(Start|Empezar|Começar) /);
  return app;
}

describe('a question', () => {
  it('hides its translation at first', async () => {
    await startLesson([TRANSLATED_CHOICE]);
    expect(screen.getByText(TRANSLATED_CHOICE.prompt)).toBeOnTheScreen();
    expect(screen.queryByText(/Quién puede/)).toBeNull();
  });

  it('shows its translation on request', async () => {
    await startLesson([TRANSLATED_CHOICE]);
    await pressControl('Traducir');
    expect(screen.getByText(/Quién puede/)).toBeOnTheScreen();
  });

  it('shows both translations in an English interface', async () => {
    await startLesson([TRANSLATED_CHOICE], 'en');
    await pressControl('Translate');
    expect(screen.getAllByText(/Quién puede|Quem pode/)).toHaveLength(2);
  });

  it('hides the translation again at the next question', async () => {
    await startLesson([TRANSLATED_CHOICE, { ...TRANSLATED_CHOICE, id: 'lesson.second' }]);
    await pressControl('Traducir');
    await pressControl('The owner', 'radio');
    await pressGuardedButton('Comprobar');
    await pressGuardedButton('Continuar');
    expect(screen.queryByText(/Quién puede/)).toBeNull();
  });

  it('has no translate action without a translation', async () => {
    await startLesson([CHOICE_QUESTION]);
    expect(screen.queryByRole('button', { name: 'Traducir' })).toBeNull();
  });
});

describe('a writing task', () => {
  it.each([
    ['en', 'Report a hazard.'],
    ['es', 'Reporta un peligro.'],
    ['pt', 'Relate um perigo.'],
  ])('opens in the interface language %s', async (uiLanguage, expectedHeading) => {
    await startLesson([TRANSLATED_TASK], uiLanguage);
    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  it('switches to English on request', async () => {
    await startLesson([TRANSLATED_TASK]);
    await pressControl('Ver original');
    expect(screen.getByRole('heading', { name: 'Report a hazard.' })).toBeOnTheScreen();
  });

  it('resumes in English from a draft that was stored without a translation', async () => {
    const app = await startLesson([FREE_TEXT_QUESTION]);
    await enterText('Tu respuesta', 'There is oil');
    await saveCatalogueChanges(app.services.storage, {
      ...app.server.getCatalogueChanges(true),
      upserts: [createLessonItem([TRANSLATED_TASK])],
    });
    await app.restart(LESSON_URL);
    expect(screen.getByRole('heading', { name: 'Report a hazard.' })).toBeOnTheScreen();
    expect(screen.getByDisplayValue('There is oil')).toBeOnTheScreen();
  });
});
