import type { LinkingOptions } from '@react-navigation/native';
import { pages, tabs, type StackParams } from './routes';

function pathsOf(
  screens: { name: string; path: string }[],
): Record<string, string> {
  return Object.fromEntries(screens.map(({ name, path }) => [name, path]));
}

/** Gives each screen an address in the browser. With no prefixes, phones follow no links. */
export const linking: LinkingOptions<StackParams> = {
  prefixes: [],
  config: {
    path: 'app',
    screens: { Tabs: { screens: pathsOf(tabs) }, ...pathsOf(pages) },
  },
};
