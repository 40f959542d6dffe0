import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import '../i18n/i18n';
import { Dialog } from './dialog';
import { Overlay } from './overlay';

test("on iOS a question shares its editor's modal, since two cannot close together", () => {
  const discard = jest.fn();
  render(
    <Overlay label="editor" onClose={jest.fn()}>
      <Dialog title="Discard?" confirmLabel="Discard" onConfirm={discard} onClose={jest.fn()} />
    </Overlay>,
  );
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  fireEvent.press(screen.getByText('Discard'));
  expect(discard).toHaveBeenCalled();
});
