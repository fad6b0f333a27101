import { fireEvent, render, screen } from '@testing-library/react-native';
import { RadioSheet } from './RadioSheet';

const OPTIONS = [
  { value: 'allowed', label: 'Allowed' },
  { value: 'denied', label: 'Denied' },
];

test('Space selects the focused option', () => {
  const onChange = jest.fn();
  render(
    <RadioSheet
      title="Outcome"
      options={OPTIONS}
      value="allowed"
      onChange={onChange}
      onClose={jest.fn()}
    />,
  );
  fireEvent(screen.getByRole('radio', { name: 'Denied' }), 'keyDown', {
    key: ' ',
    preventDefault: jest.fn(),
  });
  expect(onChange).toHaveBeenCalledWith('denied');
});
