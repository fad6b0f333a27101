import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { makeStyles } from '../theme';
import { Title } from './Title';

interface HeaderProps {
  title: string;
  leading?: ReactNode;
  actions?: ReactNode;
}

export function Header({ title, leading, actions }: HeaderProps): ReactElement {
  const styles = useStyles();
  const { screenMargin } = useLayout();
  return (
    <View style={[styles.header, { paddingHorizontal: screenMargin }]}>
      {leading}
      <Title heading={1} numberOfLines={1} style={styles.title}>
        {title}
      </Title>
      {actions}
    </View>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  header: {
    minHeight: size.headerButton + 2 * space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
  },
  title: { flex: 1 },
}));
