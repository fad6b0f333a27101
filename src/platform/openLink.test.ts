import { Linking } from 'react-native';
import { openLink } from './openLink';

afterEach(() => jest.clearAllMocks());

test('opens an https URL', async () => {
  await openLink('https://example.org/grant');
  expect(Linking.openURL).toHaveBeenCalledWith('https://example.org/grant');
});

test.each(['tel:123', 'file:///notes.txt', 'app.binnacle://sign-in?code=c'])(
  'ignores %s',
  async url => {
    await openLink(url);
    expect(Linking.openURL).not.toHaveBeenCalled();
  },
);
