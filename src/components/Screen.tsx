import {
  startTransition,
  useContext,
  useEffect,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColumnStyle } from '../hooks/useColumnStyle';
import { makeStyles } from '../theme';
import { Header } from './Header';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from './keyboard';
import { ScreenPlaceContext } from './screenPlace';

/** The gap, in dp, between the keyboard and the caret. It fits a field's error line. */
const KEYBOARD_OFFSET = 56;

interface ScreenProps {
  /** Heads the screen and names the window. */
  title: string;
  /** Floating icon buttons at the header's end. */
  actions?: ReactNode;
  /** Puts the children in a scrolling column of prose width, with margins and gaps. */
  scroll?: boolean;
  children: ReactNode;
}

/** A header and a body that keep clear of the system's bars and the keyboard. */
export function Screen({
  title,
  actions,
  scroll,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const columnStyle = useColumnStyle('prose');
  const insets = useSafeAreaInsets();
  const { leading, aboveTabBar, setTitle } = useContext(ScreenPlaceContext);
  // `setTitle` re-renders the navigator, which must not delay the screen's first paint.
  useEffect(() => startTransition(() => setTitle?.(title)), [setTitle, title]);

  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: aboveTabBar ? 0 : insets.bottom,
  };
  return (
    <View role="main" style={[styles.screen, safeAreaPadding]}>
      <Header title={title} leading={leading} actions={actions} />
      {scroll ? (
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_OFFSET}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[columnStyle, styles.content]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <KeyboardAvoidingView behavior="padding" style={styles.body}>
          {children}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.xl,
  },
}));
