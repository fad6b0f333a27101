import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components';
import { FormField } from '../../components/FormField';
import { Radio } from '../../components/Radio';
import { makeStyles } from '../../theme';
import { MOOD_LABELS, MoodFace } from './MoodFace';

interface MoodPickerProps {
  value: number | null;
  onChange: (mood: number | null) => void;
}

/** Pressing the selected mood clears it. */
export const MoodPicker = memo(function MoodPickerView({
  value,
  onChange,
}: MoodPickerProps): ReactElement {
  const styles = useStyles();
  return (
    <FormField label="Mood">
      <View role="radiogroup" aria-label="Mood" style={styles.options}>
        {MOOD_LABELS.map((label, index) => {
          const mood = index + 1;
          const isSelected = mood === value;
          const color = isSelected ? 'onAction' : 'quiet';
          const toggleMood = (): void => onChange(isSelected ? null : mood);
          return (
            <Radio
              key={label}
              aria-label={`${label}, ${mood} of 5`}
              checked={isSelected}
              onPress={toggleMood}
              style={[styles.option, isSelected && styles.selected]}
            >
              <MoodFace mood={mood} size={26} color={color} />
              <Text variant="caption" weight="medium" color={color}>
                {label}
              </Text>
            </Radio>
          );
        })}
      </View>
    </FormField>
  );
});

const useStyles = makeStyles(({ colors, fontScale, radius, size, space }) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  option: {
    flexGrow: 1,
    flexBasis: size.touch * fontScale,
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.button,
    backgroundColor: colors.inset,
  },
  selected: { borderColor: colors.action, backgroundColor: colors.action },
}));
