import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '@dev/testing/render-with-providers';

import { ConfirmDialog } from './ConfirmDialog';

function renderDialog(props) {
  renderWithProviders(
    <ConfirmDialog
      visible
      title="Sign out?"
      message="Results will be lost."
      confirmLabel="Sign out"
      onConfirm={jest.fn()}
      {...props}
    />,
  );
}

function pressSystemBackButton() {
  fireEvent(screen.getByText('Sign out?'), 'requestClose');
}

it('is dismissed by the system back button', () => {
  const onDismiss = jest.fn();
  renderDialog({ onDismiss });

  pressSystemBackButton();

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

it('stays open while the confirmed action runs', () => {
  const onDismiss = jest.fn();
  renderDialog({ onDismiss, loading: true });

  pressSystemBackButton();

  expect(onDismiss).not.toHaveBeenCalled();
});
