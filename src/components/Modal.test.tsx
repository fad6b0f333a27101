import { render, screen } from '@testing-library/react-native';
import { Modal } from './Modal';
import { Text } from './Text';

function NamedModal({ name, children }) {
  return (
    <Modal label={name} onRequestClose={jest.fn()}>
      <Text>{name}</Text>
      {children}
    </Modal>
  );
}

function SiblingModals({ names }) {
  return names.map(name => <NamedModal key={name} name={name} />);
}

test('a sibling modal opens only after the open one closes', () => {
  render(<SiblingModals names={['Chart']} />);
  screen.rerender(<SiblingModals names={['Prompt', 'Chart']} />);
  expect(screen.queryByText('Prompt')).toBeNull();
  screen.rerender(<SiblingModals names={['Prompt']} />);
  expect(screen.getByText('Prompt')).toBeOnTheScreen();
});

test('a nested modal opens above its parent', () => {
  render(
    <NamedModal name="Chart">
      <NamedModal name="Source" />
    </NamedModal>,
  );
  expect(screen.getByText('Source')).toBeOnTheScreen();
});
