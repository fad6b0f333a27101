import {
  journalContentSchema,
  MAX_ENTRY_BODY_LENGTH,
  MAX_TAG_COUNT,
  normalizeTags,
  type JournalContent,
} from '@binnacle/protocol';
import { useCallback, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { TextField } from '../../components';
import { makeStyles } from '../../theme';
import { getFieldErrors } from '../fieldErrors';
import { EntryDateField } from './EntryDateField';
import { MoodPicker } from './MoodPicker';

/** Well above the valid length, so an oversized paste shows an error instead of being cut. */
const MAX_INPUT_LENGTH = 10 * MAX_ENTRY_BODY_LENGTH;
const MIN_BODY_HEIGHT = 160;
const BODY_HEIGHT_RATIO = 0.36;

interface EntryFieldsProps {
  content: JournalContent;
  autoFocus: boolean;
  onChange: (fields: Partial<JournalContent>) => void;
}

function parseTags(text: string): string[] {
  return normalizeTags(text.split(/[,，、]|\s(?=#)/));
}

export function EntryFields({
  content,
  autoFocus,
  onChange,
}: EntryFieldsProps): ReactElement {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  // A fixed height makes the input scroll itself, which keeps the caret above the keyboard.
  const bodyHeight = Math.max(MIN_BODY_HEIGHT, height * BODY_HEIGHT_RATIO);
  const [typedTags, setTypedTags] = useState('');
  const savedTags = content.tags.join(', ');
  const isTypedTagsCurrent = parseTags(typedTags).join(', ') === savedTags;
  const errors = getFieldErrors(journalContentSchema.safeParse(content).error);

  const changeMood = useCallback(
    (mood: number | null) => onChange({ mood }),
    [onChange],
  );
  const changeDate = useCallback(
    (date: string) => onChange({ date }),
    [onChange],
  );

  function changeTags(text: string): void {
    setTypedTags(text);
    onChange({ tags: parseTags(text) });
  }

  return (
    <>
      <TextField
        label="Title"
        placeholder="Optional"
        maxLength={MAX_INPUT_LENGTH}
        value={content.title}
        error={errors.title}
        onChangeText={title => onChange({ title })}
      />
      <TextField
        multiline
        autoFocus={autoFocus}
        label="Entry"
        placeholder="What happened today?"
        textAlignVertical="top"
        maxLength={MAX_INPUT_LENGTH}
        value={content.body}
        error={errors.body}
        onChangeText={body => onChange({ body })}
        style={[styles.body, { height: bodyHeight }]}
      />
      <MoodPicker value={content.mood} onChange={changeMood} />
      <EntryDateField value={content.date} onChange={changeDate} />
      <TextField
        label="Tags"
        hint={`Up to ${MAX_TAG_COUNT}, separated by commas.`}
        autoCapitalize="none"
        maxLength={MAX_ENTRY_BODY_LENGTH}
        value={isTypedTagsCurrent ? typedTags : savedTags}
        error={errors.tags}
        onChangeText={changeTags}
      />
    </>
  );
}

const useStyles = makeStyles(({ type }) => ({
  body: { lineHeight: type.body.lineHeight },
}));
