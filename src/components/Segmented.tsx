import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, type ColorName } from '../theme';
import { onKeys } from './onKeys';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
  /** The label's colour while it is chosen. */
  color?: ColorName;
}

interface SegmentedProps<Value> {
  /** The accessible name of the whole control. */
  label: string;
  options: readonly Segment<Value>[];
  value: Value;
  disabled?: boolean;
  onChange: (value: Value) => void;
}

export function Segmented<Value extends string | number>({
  label,
  options,
  value,
  disabled,
  onChange,
}: SegmentedProps<Value>): ReactElement {
  const styles = useStyles();
  const segments = useRef<(View | null)[]>([]);
  // Arrows only move the focus: passing over "Allowed" must not allow anything.
  const focus = (index: number): void =>
    segments.current.at(index % options.length)?.focus();

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option, index) => {
        const chosen = option.value === value;
        const choose = (): void => {
          if (!chosen) {
            onChange(option.value);
          }
        };
        return (
          <Touchable
            key={option.value}
            ref={segment => {
              segments.current[index] = segment;
            }}
            role="radio"
            aria-checked={chosen}
            disabled={disabled}
            onPress={choose}
            {...(!disabled &&
              onKeys({
                ' ': choose,
                ArrowLeft: () => focus(index - 1),
                ArrowRight: () => focus(index + 1),
              }))}
            style={styles.segment}
          >
            <View style={[styles.face, chosen && styles.chosen]}>
              <Text
                variant="small"
                align="center"
                weight={chosen ? 'semibold' : 'medium'}
                color={chosen ? (option.color ?? 'text') : 'quiet'}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(
  ({ colors, fontScale, radius, shadow, size, space }) => ({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      borderRadius: radius.button,
      backgroundColor: colors.inset,
    },
    segment: {
      flexGrow: 1,
      flexBasis: 68 * fontScale,
      minHeight: size.touch,
      padding: 3,
      borderRadius: radius.button,
    },
    face: {
      flexGrow: 1,
      justifyContent: 'center',
      padding: space.xs,
      borderRadius: radius.button - 3,
    },
    chosen: { backgroundColor: colors.card, boxShadow: shadow.raised },
  }),
);
