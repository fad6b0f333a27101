import type { ReactElement } from 'react';
import { Text, Touchable } from '../../components';
import { makeStyles } from '../../theme';

interface TextButtonProps {
  label: string;
  onPress?: () => void;
}

/** A small link at the foot of a tile, with a full-size touch target. */
export function TextButton({ label, onPress }: TextButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <Text variant="small" weight="medium" color="link">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ radius, size, space }) => ({
  button: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: size.touch,
    marginBottom: -space.sm,
    marginHorizontal: -space.sm,
    padding: space.sm,
    borderRadius: radius.small,
  },
}));
