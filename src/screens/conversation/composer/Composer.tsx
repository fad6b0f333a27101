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
import { Banner, IconButton } from '../../../components';
import { useLayout } from '../../../hooks/useLayout';
import { useServices } from '../../../services';
import { useOffline } from '../../../stores/hooks';
import { makeStyles, useTheme } from '../../../theme';
import { AttachButton } from '../../attachments/AttachButton';
import { DraftAttachments } from '../../attachments/DraftAttachments';
import { useFileInput } from '../../attachments/useFileInput';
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
  const canAttach = !offline && !sending;
  const fileInput = useFileInput(draftKey, canAttach);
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

  async function sendMessage(messageText: string): Promise<void> {
    const conversationId = await ask(messageText);
    if (conversationId) {
      fileInput.clearError();
      drafts.removeSent(draftKey, text, conversationId);
      if (!IN_BROWSER) {
        Keyboard.dismiss();
      }
    }
  }

  function sendDraft(): void {
    if (canSend) {
      void sendMessage(question);
    }
  }

  return (
    <>
      {fileInput.isDragging && (
        <Banner icon="attach" message="Drop files to attach them." />
      )}
      {fileInput.error !== undefined && (
        <Banner
          tone="danger"
          title="Not attached"
          message={fileInput.error}
          action={{ label: 'Dismiss', onPress: fileInput.clearError }}
        />
      )}
      <DraftAttachments
        draftKey={draftKey}
        // Any run that carries an unsupported file starts by building its handler.
        onBuildHandler={fileName =>
          sendMessage(question || `Summarise ${fileName}`)
        }
      />
      <LengthCounter length={question.length} />
      <View style={[styles.pill, focused && styles.focused]}>
        <AttachButton
          disabled={!canAttach}
          onOpenPicker={fileInput.openPicker}
        />
        <TextInput
          ref={input}
          multiline
          aria-label="Message"
          placeholder={placeholder}
          placeholderTextColor={colors.quiet}
          keyboardAppearance={scheme}
          value={text}
          onChangeText={typed => drafts.change(draftKey, { text: typed })}
          onKeyPress={IN_BROWSER ? onEnter(sendDraft) : undefined}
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
            onPress={sendDraft}
          />
        )}
      </View>
    </>
  );
}

const MAX_INPUT_HEIGHT = 188;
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
    maxHeight: MAX_INPUT_HEIGHT,
    paddingLeft: space.xs,
    paddingRight: space.sm,
    paddingTop: 10,
    paddingBottom: 10,
    color: colors.text,
    // A phone's field grows by itself. The pill shows the focus.
    ...(IN_BROWSER && { fieldSizing: 'content', outlineWidth: 0 }),
  },
}));
