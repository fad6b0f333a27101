import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  icon?: IconName;
  message?: string;
  action?: { label: string; icon?: IconName; onPress: () => void };
  children?: ReactNode;
}

/** Fills the place of content that is absent or failed to load, and says what to do next. */
export function EmptyState({
  title,
  icon,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      {icon && <IconBadge name={icon} size={56} />}
      <View style={styles.words}>
        <Text heading={2} weight="semibold" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="label" color="quiet" align="center">
            {message}
          </Text>
        )}
      </View>
      {action && <Button {...action} />}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.xl,
  },
  words: { width: '100%', maxWidth: 340, gap: space.xs },
}));
