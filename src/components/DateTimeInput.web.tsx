import type { ReactElement } from 'react';
import { useTheme } from '../theme';
import type { DateTimeInputProps } from './dateTimeInputProps';

export function DateTimeInput({
  mode,
  label,
  value,
  onChange,
}: DateTimeInputProps): ReactElement {
  const { colors, radius, space, type } = useTheme();
  const style = {
    boxSizing: 'border-box',
    width: '100%',
    minHeight: 48,
    padding: `0 ${space.card}px`,
    border: `1px solid ${colors.line}`,
    borderRadius: radius.button,
    backgroundColor: colors.inset,
    color: colors.text,
    fontFamily: type.body.fontFamily,
    fontSize: type.body.fontSize,
  } as const;
  return (
    <input
      type={mode}
      aria-label={label}
      required
      value={value}
      onChange={event => onChange(event.target.value)}
      style={style}
    />
  );
}
