import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { Sheet, Text } from '.';

test("closes by its button and by Android's Back", () => {
  const onClose = jest.fn();
  render(
    <Sheet title="Rename" onClose={onClose}>
      <Text>Inside</Text>
    </Sheet>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(onClose).toHaveBeenCalledTimes(2);
});

test('renders nothing while hidden', () => {
  render(
    <Sheet visible={false} title="Rename" onClose={jest.fn()}>
      <Text>Inside</Text>
    </Sheet>,
  );
  expect(screen.queryByText('Inside')).toBeNull();
});
