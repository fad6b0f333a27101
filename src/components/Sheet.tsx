import { useContext, type ReactElement, type ReactNode } from 'react';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../hooks/useLayout';
import { makeStyles } from '../theme';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { IconButton } from './IconButton';
import { KeyboardAvoidingView } from './keyboard';
import { Modal } from './Modal';
import { ScreenPlaceContext } from './screenPlace';
import { Text } from './Text';
import { Title } from './Title';
import { useSheetMotion } from './useSheetMotion';

interface SheetProps {
  visible?: boolean;
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Called for Close, Escape, Android's Back, a drag down and a press outside. */
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet, or a centred dialog in a wide window. Its children scroll, 10 apart. */
export function Sheet({
  visible = true,
  ...rest
}: SheetProps): ReactElement | null {
  const { covered } = useContext(ScreenPlaceContext);
  return visible && !covered ? <OpenSheet {...rest} /> : null;
}

function OpenSheet({
  title,
  subtitle,
  icon,
  onClose,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { wide } = useLayout();
  const { translateY, dragHandlers } = useSheetMotion(wide ? 16 : 240, onClose);
  return (
    <Modal label={title} onRequestClose={onClose}>
      <View
        style={[StyleSheet.absoluteFill, styles.scrim]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={event => {
          // Or a touch would go on to click whatever the sheet covered.
          event.preventDefault();
          onClose();
        }}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.stage,
          wide && styles.centred,
          { paddingTop: insets.top },
        ]}
      >
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            wide
              ? styles.dialog
              : [styles.sheet, { paddingBottom: insets.bottom }],
            { transform: [{ translateY }] },
          ]}
        >
          <View {...(!wide && dragHandlers)}>
            {!wide && <View style={styles.grip} />}
            <View style={styles.header}>
              {icon && <IconBadge name={icon} />}
              <View style={styles.titles}>
                <Title heading={2} numberOfLines={3} selectable={false}>
                  {title}
                </Title>
                {subtitle !== undefined && (
                  <Text variant="small" color="quiet">
                    {subtitle}
                  </Text>
                )}
              </View>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </View>
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const MARGIN = 22;

const useStyles = makeStyles(({ colors, radius, shadow, size, space }) => ({
  scrim: { backgroundColor: colors.scrim },
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  centred: { justifyContent: 'center' },
  panel: {
    flexShrink: 1,
    width: '100%',
    marginTop: space.xl,
    backgroundColor: colors.card,
    boxShadow: shadow.overlay,
  },
  sheet: {
    maxWidth: size.prose,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  dialog: {
    maxWidth: size.dialog,
    marginBottom: space.xl,
    borderRadius: radius.dialog,
  },
  grip: {
    position: 'absolute',
    top: 10,
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radius.round,
    backgroundColor: colors.skeleton,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingTop: MARGIN,
    paddingBottom: space.sm,
    paddingLeft: MARGIN,
    paddingRight: space.md,
  },
  titles: { flex: 1, gap: 2 },
  content: { gap: 10, padding: MARGIN, paddingTop: space.xs },
}));
