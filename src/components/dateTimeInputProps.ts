export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** YYYY-MM-DD or HH:mm. A browser reports an incomplete value as ''. */
  value: string;
  onChange: (value: string) => void;
}
