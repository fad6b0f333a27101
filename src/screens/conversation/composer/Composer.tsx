import { MAX_MESSAGE_LENGTH } from '@binnacle/protocol';
import {
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { Keyboard, Platform, TextInput, View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '../../../components';
import { useLayout } from '../../../hooks/useLayout';
import { useServices } from '../../../services';
import { useOffline } from '../../../stores/hooks';
import { makeStyles, useTheme } from '../../../theme';
import { AskingContext } from '../useAsking';
import { LengthCounter } from './LengthCounter';
import { onEnter } from './onEnter';

const IN_BROWSER = Platform.OS === 'web';

interface ComposerProps {
  draftKey: string;
  placeholder: string;
}

export function Composer({
  draftKey,
  placeholder,
}: ComposerProps): ReactElement {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const { drafts } = useServices();
  const offline = useOffline();
  const { canAsk, ask, stop, sending } = useContext(AskingContext);
  const input = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  const text = useStore(drafts.store, all => all[draftKey]?.text ?? '');
  const question = text.trim();
  const canSend =
    canAsk && question !== '' && question.length <= MAX_MESSAGE_LENGTH;

  // On a phone the keyboard would cover the answer that the user came to read.
  const [focusesOnOpen] = useState(useLayout().wide && IN_BROWSER);
  useEffect(() => {
    if (focusesOnOpen) {
      input.current?.focus();
    }
  }, [focusesOnOpen, draftKey]);

  async function send(): Promise<void> {
    const conversationId = canSend && (await ask(question));
    if (conversationId) {
      drafts.removeSent(draftKey, text, conversationId);
      if (!IN_BROWSER) {
        Keyboard.dismiss();
      }
    }
  }

  return (
    <>
      <LengthCounter length={question.length} />
      <View style={[styles.pill, focused && styles.focused]}>
        <TextInput
          ref={input}
          multiline
          aria-label="Message"
          placeholder={placeholder}
          placeholderTextColor={colors.quiet}
          keyboardAppearance={scheme}
          value={text}
          onChangeText={typed => drafts.change(draftKey, { text: typed })}
          onKeyPress={IN_BROWSER ? onEnter(send) : undefined}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={styles.input}
        />
        {stop ? (
          <IconButton
            variant="danger"
            icon="stop"
            iconSize={18}
            label="Stop"
            disabled={offline}
            onPress={stop}
          />
        ) : (
          <IconButton
            variant="primary"
            icon={sending ? 'ellipsis-horizontal' : 'arrow-up'}
            label="Send"
            disabled={!canSend}
            onPress={send}
          />
        )}
      </View>
    </>
  );
}

const TALLEST_INPUT = 188;
const PILL_PADDING = 5;

const useStyles = makeStyles(({ colors, shadow, size, space, type }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    padding: PILL_PADDING,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: size.touch / 2 + PILL_PADDING + 1,
    backgroundColor: colors.card,
    boxShadow: shadow.floating,
  },
  focused: { borderColor: colors.quiet },
  input: {
    ...type.body,
    flex: 1,
    minHeight: size.touch,
    maxHeight: TALLEST_INPUT,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingTop: 10,
    paddingBottom: 10,
    color: colors.text,
    // A phone's field grows by itself. The pill shows the focus.
    ...(IN_BROWSER && { fieldSizing: 'content', outlineWidth: 0 }),
  },
}));
