import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '../theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BannerProps {
  message: string;
  title?: string;
  tone?: 'info' | 'danger';
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Banner({
  message,
  title,
  tone = 'info',
  icon,
  action,
  style,
  children,
}: BannerProps): ReactElement {
  const styles = useStyles();
  const danger = tone === 'danger';
  const textColor = danger ? 'danger' : 'secondary';
  const defaultIcon = danger
    ? 'alert-circle-outline'
    : 'information-circle-outline';
  return (
    <View
      role={danger ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, danger && styles.danger, style]}
    >
      <Icon
        name={icon ?? defaultIcon}
        color={textColor}
        style={title !== undefined && styles.iconBesideTitle}
      />
      <View style={styles.content}>
        {title !== undefined && (
          <Text variant="cardTitle" color={danger ? 'danger' : 'text'}>
            {title}
          </Text>
        )}
        <Text variant="small" color={textColor}>
          {message}
        </Text>
        {children}
      </View>
      {action && <Button compact variant="link" {...action} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.button,
    backgroundColor: colors.inset,
  },
  danger: {
    borderColor: colors.dangerGround,
    backgroundColor: colors.dangerGround,
  },
  iconBesideTitle: { alignSelf: 'flex-start', marginTop: 10 },
  content: { flex: 1, paddingVertical: 10 },
}));
