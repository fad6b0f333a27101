import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '../components';
import { useLayout } from '../hooks/useLayout';
import { makeStyles, useTheme } from '../theme';
import { tabs } from './routes';

/** The width, in dp, that the labels need at a `fontScale` of 1. */
const MIN_BAR_WIDTH = 320;

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement | null {
  const styles = useStyles();
  const { fontScale, type } = useTheme();
  const { wide, width } = useLayout();
  if (wide) {
    return null;
  }
  const labelScale = Math.min(1, width / (MIN_BAR_WIDTH * fontScale));
  const labelStyle = {
    fontSize: type.tab.fontSize * labelScale,
    lineHeight: type.tab.lineHeight * labelScale,
  };
  const safeAreaPadding = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View
      role="navigation"
      aria-label="Sections"
      style={[styles.bar, safeAreaPadding]}
    >
      {tabs.map(({ name, icon, activeIcon }, index) => {
        const current = index === state.index;
        const color = current ? 'text' : 'quiet';
        return (
          <Touchable
            key={name}
            current={current}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={name}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={current ? activeIcon : icon} size={24} color={color} />
            <Text
              variant="tab"
              color={color}
              weight={current ? 'semibold' : 'medium'}
              numberOfLines={1}
              style={labelStyle}
            >
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.card,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: 6,
    borderRadius: radius.button,
  },
}));
