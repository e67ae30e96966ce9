import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, ScrollView, TextInput, View } from 'react-native';

import { renderWithProviders } from '@dev/testing/render-with-providers';

import { Screen } from './Screen';

const INPUT_HEIGHT = 54;
const { scrollTo, getNativeScrollRef } = ScrollView.prototype;

beforeEach(() => {
  scrollTo.mockClear();
  getNativeScrollRef.mockReturnValue({});
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(false);
});

function renderWithFocusedInput(inputTop) {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, inputTop, 300, INPUT_HEIGHT),
  });
  renderWithProviders(<Screen scrollViewProps={{ testID: 'scroll-view' }} />);
}

function resizeViewport(height) {
  const event = { nativeEvent: { layout: { height } } };
  fireEvent(screen.getByTestId('scroll-view'), 'layout', event);
}

async function showKeyboard() {
  Keyboard.isVisible.mockReturnValue(true);
  await act(async () => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: {} }));
}

it('reveals the focused input when the resize precedes the keyboard event', async () => {
  renderWithFocusedInput(400);

  resizeViewport(200);
  await showKeyboard();

  expect(scrollTo).toHaveBeenLastCalledWith({ y: 310 });
});

it('reveals the focused input when the resize follows the keyboard event', async () => {
  renderWithFocusedInput(400);

  await showKeyboard();
  resizeViewport(200);

  expect(scrollTo).toHaveBeenLastCalledWith({ y: 310 });
});

it('does not scroll when the focused input is above the keyboard', async () => {
  renderWithFocusedInput(40);

  resizeViewport(200);
  await showKeyboard();

  expect(scrollTo).not.toHaveBeenCalled();
});

describe('above a footer', () => {
  function renderWithContentHeight(contentHeight) {
    renderWithProviders(<Screen footer={<View />} scrollViewProps={{ testID: 'scroll-view' }} />);
    resizeViewport(400);
    fireEvent(screen.getByTestId('scroll-view'), 'contentSizeChange', 360, contentHeight);
  }

  it('indicates content below the viewport', () => {
    renderWithContentHeight(600);
    expect(screen.getByTestId('overflow-indicator')).toBeOnTheScreen();
  });

  it('shows no indicator when the content fits', () => {
    renderWithContentHeight(400);
    expect(screen.queryByTestId('overflow-indicator')).not.toBeOnTheScreen();
  });

  it('removes the indicator at the end of the content', () => {
    renderWithContentHeight(600);
    fireEvent.scroll(screen.getByTestId('scroll-view'), {
      nativeEvent: { contentOffset: { y: 200 } },
    });
    expect(screen.queryByTestId('overflow-indicator')).not.toBeOnTheScreen();
  });
});
