import { act, render, screen } from '@testing-library/react-native';
import { modalPresentation } from '../../test/app/ModalMock';
import { Modal } from './Modal';
import { PRESENTATION_TIMEOUT_MS } from './modalTransitions';
import { Text } from './Text';

jest.useFakeTimers();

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

test('an ignored presentation is retried', () => {
  modalPresentation.isBlocked = true;
  render(<NamedModal name="Prompt" />);
  expect(screen.queryByText('Prompt')).toBeNull();
  modalPresentation.isBlocked = false;
  act(() => jest.advanceTimersByTime(PRESENTATION_TIMEOUT_MS));
  expect(screen.getByText('Prompt')).toBeOnTheScreen();
});

test('a presented modal is not remounted', () => {
  render(<NamedModal name="Prompt" />);
  const content = screen.getByText('Prompt');
  act(() => jest.advanceTimersByTime(PRESENTATION_TIMEOUT_MS));
  expect(content).toBeOnTheScreen();
});
