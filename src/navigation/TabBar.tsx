import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '../components';
import { useLayout } from '../hooks/useLayout';
import { makeStyles } from '../theme';
import { tabs } from './routes';

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement | null {
  const styles = useStyles();
  if (useLayout().wide) {
    return null;
  }
  const clearance = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View
      role="navigation"
      aria-label="Sections"
      style={[styles.bar, clearance]}
    >
      {tabs.map(({ name, icon, activeIcon }, index) => {
        const current = index === state.index;
        const ink = current ? 'text' : 'quiet';
        return (
          <Touchable
            key={name}
            current={current}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={current ? activeIcon : icon} size={24} color={ink} />
            <Text
              variant="tab"
              color={ink}
              weight={current ? 'semibold' : 'medium'}
              numberOfLines={1}
              adjustsFontSizeToFit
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
