import { parseGapPrompt, type Question } from '@caplamp/domain/lesson';
import type { Page } from '@playwright/test';

import type { ApiClient, Lesson, PlacementItem } from '@/lib/api';
import { en } from '@/lib/i18n/locales/en';

import { fetchCatalogue } from './catalogue';
import { clickButton } from './controls';
import type { Texts } from './texts';

/** Drives lessons and the placement test, so that tests do not repeat the course's wording. */
export class CoursePage {
  constructor(
    private readonly page: Page,
    private readonly apiClient: ApiClient,
    private readonly texts: Texts = en,
  ) {}

  async openLesson(lessonId: string): Promise<Lesson> {
    const lesson = (await fetchCatalogue(this.apiClient)).lessonsById.get(lessonId);
    if (!lesson) throw new Error(`The catalogue has no lesson with id ${lessonId}`);
    await this.page.goto(`/lesson/${lessonId}`);
    await this.page.getByText(this.texts.lesson.keyLanguage).waitFor();
    return lesson;
  }

  async clickButton(name: string): Promise<void> {
    await clickButton(this.page, name);
  }

  async enterCorrectAnswer(question: Question): Promise<void> {
    const text = question.answerKey ?? question.modelAnswer ?? '';
    if (question.options) await this.page.getByRole('radio', { name: text, exact: true }).click();
    else await this.page.getByRole('textbox').fill(text);
  }

  /** Answers correctly up to the first free-text exercise. */
  async answerKeyedExercises({ exercises }: Lesson): Promise<void> {
    for (const exercise of exercises) {
      if (exercise.type === 'free_text') return;
      await this.enterCorrectAnswer(exercise);
      await this.clickButton(this.texts.lesson.check);
      await this.clickButton(this.texts.common.actions.continue);
    }
  }

  /** Waits for item `itemNumber`, and identifies it in `bank` by its prompt and options. */
  async readPlacementItem(bank: PlacementItem[], itemNumber: number): Promise<PlacementItem> {
    await this.page.getByText(`${itemNumber} / 30`, { exact: true }).waitFor();
    const screenText = (await this.page.locator('body').innerText()).replace(/\s+/g, ' ');
    const item = bank.find(({ prompt, options, translations }) => {
      if (translations && screenText.includes(translations.es.prompt)) return true;
      const { prefix, suffix } = parseGapPrompt(prompt);
      const fragments = [prefix, suffix, ...(options ?? [])];
      return fragments.every((fragment) => screenText.includes(fragment));
    });
    if (!item) throw new Error(`No placement item matches the screen: ${screenText}`);
    return item;
  }
}
