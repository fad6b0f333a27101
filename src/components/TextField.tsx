import { useEffect, useId, useRef, type ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { makeStyles, useTheme } from '../theme';
import { FormField } from './FormField';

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
  const descriptionId = useId();
  const input = useRef<TextInput>(null);
  useEffect(() => {
    if (autoFocus) {
      // Deferred, so that a modal first records the element to refocus when it closes.
      const frame = requestAnimationFrame(() => input.current?.focus());
      return () => cancelAnimationFrame(frame);
    }
  }, [autoFocus]);

  const invalid = error !== undefined;
  return (
    <FormField
      label={label}
      hint={hint}
      error={error}
      descriptionId={descriptionId}
    >
      <TextInput
        ref={input}
        aria-label={label}
        aria-invalid={invalid}
        aria-describedby={(error ?? hint) && descriptionId}
        placeholderTextColor={colors.quiet}
        keyboardAppearance={scheme}
        {...rest}
        style={[styles.input, invalid && styles.invalid, style]}
      />
    </FormField>
  );
}

const useStyles = makeStyles(({ colors, radius, space, type }) => ({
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
