import { GAP_QUESTION } from '@caplamp/domain/lesson/testing';
import { createLessonItem } from '@dev/testing/lesson-fixtures';
import { pressGuardedButton } from '@dev/testing/press-guarded-button';
import { renderApp } from '@dev/testing/render-app';
import { fireEvent, screen } from '@testing-library/react-native';

const VIEWPORT_HEIGHT = 500;

async function openDocumentStep(kind = 'tag') {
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

/** The event bubbles from the instruction to the scroll view. */
function fireScrollViewEvent(eventName, ...eventArguments) {
  fireEvent(screen.getByText(/open it again/), eventName, ...eventArguments);
}

function setContentHeight(height) {
  fireScrollViewEvent('layout', { nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
  fireScrollViewEvent('contentSizeChange', 360, height);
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

describe('the "Keep reading" button', () => {
  const queryButton = () => screen.queryByRole('button', { name: 'Keep reading' });

  it('is absent when the document fits the viewport', async () => {
    await openDocumentStep();
    setContentHeight(VIEWPORT_HEIGHT);
    expect(queryButton()).toBeNull();
  });

  it('appears when the document overflows the viewport', async () => {
    await openDocumentStep();
    setContentHeight(VIEWPORT_HEIGHT + 200);
    expect(queryButton()).toBeOnTheScreen();
  });

  it('disappears at the end of the document', async () => {
    await openDocumentStep();
    setContentHeight(VIEWPORT_HEIGHT + 200);
    fireScrollViewEvent('scroll', { nativeEvent: { contentOffset: { y: 200 } } });
    expect(queryButton()).toBeNull();
  });
});
