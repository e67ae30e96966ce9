import { GAP_QUESTION } from '@caplamp/domain/lesson/testing';
import { createLessonItem } from '@dev/testing/lesson-fixtures';
import { pressGuardedButton } from '@dev/testing/press-guarded-button';
import { renderApp } from '@dev/testing/render-app';
import { screen } from '@testing-library/react-native';

async function openDocumentStep(kind) {
  const document = {
    kind,
    title: 'Printed title',
    subtitle: 'Printed subtitle',
    fields: [{ label: 'Printed label', value: 'Printed value' }],
    sections: [{ heading: 'Printed heading', text: 'Printed text' }],
  };
  const catalogueItems = [createLessonItem([GAP_QUESTION], { document })];
  await renderApp({ url: '/lesson/hazards', catalogueItems });
  await pressGuardedButton('Read the document');
}

it.each(['tag', 'sign', 'permit', 'safety_data_sheet', 'shift_log', 'procedure', 'report'])(
  'opens the whole %s during an exercise',
  async (kind) => {
    await openDocumentStep(kind);
    await pressGuardedButton('Start the exercises');
    await pressGuardedButton('Document');
    expect(screen.getAllByText(/^Printed/)).toHaveLength(6);
  },
);
