import type { ComponentProps, ReactElement } from 'react';
import { useLayout } from '../hooks/useLayout';
import { useTheme } from '../theme';
import { Text } from './Text';

const NARROWEST_FOR_FULL_SIZE = 200;

/** A title between buttons. Large text on a small phone takes a step down, so that words stay whole. */
export function Title(props: ComponentProps<typeof Text>): ReactElement {
  const cramped =
    useLayout().width / useTheme().fontScale < NARROWEST_FOR_FULL_SIZE;
  return (
    <Text variant={cramped ? 'cardTitle' : 'title'} weight="bold" {...props} />
  );
}
