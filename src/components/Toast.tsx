import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { makeStyles } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const SHOWN_MS = { info: 2500, danger: 6000 };
type Tone = keyof typeof SHOWN_MS;

const useToast = create<{ toast?: { message: string; tone: Tone } }>(
  () => ({}),
);

/** Briefly confirms an action, or says that it failed. */
export function showToast(message: string, tone: Tone = 'info'): void {
  useToast.setState({ toast: { message, tone } });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Where toasts appear. The app has one; a full-screen modal covers it, and needs its own. */
export function ToastHost(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { toast } = useToast();

  useEffect(() => {
    if (toast) {
      const timer = setTimeout(
        () => useToast.setState({ toast: undefined }),
        SHOWN_MS[toast.tone],
      );
      return () => clearTimeout(timer);
    }
  }, [toast]);

  return (
    <View role="status" style={[styles.host, { marginBottom: insets.bottom }]}>
      {toast && (
        <View style={styles.toast}>
          <Icon
            name={toast.tone === 'danger' ? 'alert-circle' : 'checkmark-circle'}
            color="onAction"
          />
          <Text
            variant="label"
            weight="medium"
            color="onAction"
            style={styles.message}
          >
            {toast.message}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, size, space }) => ({
  // High enough to clear the tab bar and the composer.
  host: {
    position: 'absolute',
    right: space.screen,
    bottom: 96,
    left: space.screen,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexShrink: 1,
    maxWidth: size.dialog,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.dialog,
    backgroundColor: colors.action,
    boxShadow: shadow.overlay,
  },
  message: { flexShrink: 1 },
}));
