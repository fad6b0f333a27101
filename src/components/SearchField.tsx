import { useRef, type ReactElement } from 'react';
import { TextInput, View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, useTheme } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  /** The accessible name. */
  label: string;
  value: string;
  onChange: (value: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  label,
  value,
  onChange,
  style,
}: SearchFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const input = useRef<TextInput>(null);
  return (
    <View style={[styles.field, style]}>
      <TextInput
        ref={input}
        role="searchbox"
        aria-label={label}
        placeholder="Search"
        placeholderTextColor={colors.quiet}
        keyboardAppearance={scheme}
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        maxLength={MAX_QUERY_LENGTH}
        value={value}
        onChangeText={onChange}
        onKeyPress={({ nativeEvent }) =>
          nativeEvent.key === 'Escape' && onChange('')
        }
        style={styles.input}
      />
      <Icon name="search" size={18} color="quiet" style={styles.glass} />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          onPress={() => {
            onChange('');
            input.current?.focus();
          }}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space, type }) => ({
  field: { justifyContent: 'center' },
  input: {
    minHeight: size.touch,
    paddingHorizontal: size.touch - 2,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.round,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: type.body.fontFamily,
    fontSize: type.body.fontSize,
  },
  glass: { position: 'absolute', left: space.lg, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
}));
