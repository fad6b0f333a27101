import { useEffect, useId, useRef, type ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { makeStyles, useTheme } from '../theme';
import { Text } from './Text';

interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
}

export function TextField({
  label,
  hint,
  error,
  autoFocus,
  style,
  ...rest
}: TextFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const noteId = useId();
  const input = useRef<TextInput>(null);
  useEffect(() => {
    if (autoFocus) {
      // Waits for a sheet to note where the focus must go back to.
      const frame = requestAnimationFrame(() => input.current?.focus());
      return () => cancelAnimationFrame(frame);
    }
  }, [autoFocus]);

  const invalid = error !== undefined;
  const note = error ?? hint;
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="small" weight="semibold" color="secondary">
        {label}
      </Text>
      <TextInput
        ref={input}
        aria-label={label}
        aria-invalid={invalid}
        aria-describedby={note && noteId}
        placeholderTextColor={colors.quiet}
        keyboardAppearance={scheme}
        {...rest}
        style={[styles.input, invalid && styles.invalid, style]}
      />
      {note !== undefined && (
        <Text
          id={noteId}
          role={invalid ? 'alert' : undefined}
          variant="small"
          color={invalid ? 'danger' : 'quiet'}
        >
          {note}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space, type }) => ({
  field: { gap: 6 },
  input: {
    minHeight: 48,
    paddingHorizontal: space.card,
    paddingVertical: space.md,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.button,
    backgroundColor: colors.inset,
    color: colors.text,
    fontFamily: type.body.fontFamily,
    fontSize: type.body.fontSize,
  },
  invalid: { borderColor: colors.danger },
}));
