import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  trailing?: ReactNode;
  /** Shows that the row leads to another screen. */
  chevron?: boolean;
  danger?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

/** A line of a settings group or of a menu. */
export function Row({
  title,
  subtitle,
  icon,
  trailing,
  chevron,
  danger,
  disabled,
  onPress,
}: RowProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {icon && (
        <Icon name={icon} size={22} color={danger ? 'danger' : 'secondary'} />
      )}
      <View style={styles.words}>
        <Text weight="medium" color={danger ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="small" color="quiet">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
      {chevron && <Icon name="chevron-forward" size={18} color="quiet" />}
    </>
  );
  return onPress ? (
    <Touchable disabled={disabled} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.card,
    paddingVertical: space.md,
    borderRadius: radius.button,
  },
  words: { flex: 1 },
}));
