import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { makeStyles } from '../theme';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface FloatingBannerProps {
  icon: IconName;
  title: string;
  message: string;
  action: { label: string; onPress: () => void };
  onDismiss: () => void;
}

/** A dismissible, non-modal notification displayed above the current screen. */
export function FloatingBanner({
  icon,
  title,
  message,
  action,
  onDismiss,
}: FloatingBannerProps): ReactElement {
  const styles = useStyles();
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <View role="alert" aria-label={title} style={styles.banner}>
      <IconBadge name={icon} size={40} />
      <View style={styles.content}>
        <Text variant="cardTitle">{title}</Text>
        <Text variant="small" color="secondary" numberOfLines={2}>
          {message}
        </Text>
      </View>
      <Button compact variant="link" {...action} />
      <IconButton icon="close" label="Dismiss" onPress={onDismiss} />
    </View>
  );
}

const useStyles = makeStyles(
  ({ colors, radius, scheme, shadow, size, space }) => ({
    banner: {
      width: '100%',
      maxWidth: size.dialog,
      flexDirection: 'row',
      alignItems: 'center',
      padding: space.md,
      paddingRight: space.xs,
      borderWidth: 1,
      borderColor: colors.line,
      borderRadius: radius.dialog,
      // The shadow is invisible in the dark scheme, so a lighter fill marks the elevation.
      backgroundColor: scheme === 'dark' ? colors.inset : colors.card,
      boxShadow: shadow.overlay,
    },
    content: { flex: 1, marginLeft: space.md },
  }),
);
