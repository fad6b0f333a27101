import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { IconButton, Modal, Text, ToastHost } from '../../components';
import { KeyboardAvoidingView } from '../../components/keyboard';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { makeStyles } from '../../theme';

const OPEN_MS = 240;
const CLOSE_MS = 140;

interface FullScreenProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Covers the window, growing into place and shrinking away. */
export function FullScreen({
  title,
  onClose,
  children,
}: FullScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const reducedMotion = useReducedMotion();
  const progress = useSharedValue(reducedMotion ? 1 : 0);
  useEffect(() => {
    const easing = Easing.out(Easing.cubic);
    progress.set(withTiming(1, { duration: OPEN_MS, easing }));
  }, [progress]);
  const motion = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.94 + 0.06 * progress.get() }],
  }));

  function close(): void {
    const duration = reducedMotion ? 0 : CLOSE_MS;
    progress.set(withTiming(0, { duration }, () => scheduleOnRN(onClose)));
  }

  const safeArea = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };
  return (
    <Modal label={title} onRequestClose={close}>
      <Animated.View
        testID="full-view"
        onAccessibilityEscape={close}
        style={[styles.screen, safeArea, motion]}
      >
        <View style={styles.header}>
          <Text
            heading={1}
            variant="title"
            numberOfLines={2}
            style={styles.fill}
          >
            {title}
          </Text>
          <IconButton
            icon="close"
            label="Close"
            variant="floating"
            onPress={close}
            style={styles.close}
          />
        </View>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          {children}
        </KeyboardAvoidingView>
        <ToastHost />
      </Animated.View>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  screen: { flex: 1, backgroundColor: colors.card },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.screen,
    paddingVertical: space.md,
  },
  close: { backgroundColor: colors.inset },
  fill: { flex: 1 },
}));
