import type { Notice } from '@binnacle/protocol';
import { useRoute } from '@react-navigation/native';
import { useContext, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { Banner, BrandMark, Icon, Text, Touchable } from '../../components';
import { TextButton } from '../../dashboard/tile/TextButton';
import type { ScreenProps } from '../../navigation/routes';
import { useColumnStyle } from '../../hooks/useColumnStyle';
import { useServices } from '../../services';
import { makeStyles } from '../../theme';
import { AskingContext } from './useAsking';

const USUAL_QUESTIONS = [
  'What is the latest news on heat pumps?',
  'Compare the weather in Lisbon and Porto this weekend',
  'Research night trains in Europe, and check the weather in Vienna',
  'Make a packing list for three days of hiking',
];

const JOURNAL_QUESTIONS = [
  'How has my mood been in the past 30 days?',
  'What did I write about this week?',
  'Show a timeline of my journal',
  'Chart my mood this year',
];

/** What an empty conversation shows: questions to tap, and the server's notice. */
export function Suggestions(): ReactElement {
  const styles = useStyles();
  const columnStyle = useColumnStyle('prose');
  const { canAsk, ask } = useContext(AskingContext);
  const notice = useStore(
    useServices().notice.store,
    ({ reply }) => reply?.notice,
  );
  const { params } = useRoute<ScreenProps<'Conversation'>['route']>();
  const isJournalScope = params?.scope === 'journal';
  const generalQuestions = notice?.questions.length
    ? notice.questions
    : USUAL_QUESTIONS;
  const questions = isJournalScope ? JOURNAL_QUESTIONS : generalQuestions;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[columnStyle, styles.content]}
    >
      <View style={styles.greeting}>
        <BrandMark size={44} />
        <Text heading={2} variant="display" align="center">
          {isJournalScope
            ? 'Ask about your journal'
            : 'What shall we find out?'}
        </Text>
        <Text variant="callout" color="quiet" align="center">
          Specialists use only the tools you allow.
        </Text>
      </View>
      {notice && <ServerNotice notice={notice} />}
      <View style={styles.questions}>
        {questions.map(question => (
          <Touchable
            key={question}
            disabled={!canAsk}
            onPress={() => ask(question)}
            style={styles.question}
          >
            <Text variant="label" color="secondary" style={styles.words}>
              {question}
            </Text>
            <Icon name="arrow-up" size={16} color="quiet" />
          </Touchable>
        ))}
      </View>
    </ScrollView>
  );
}

function ServerNotice({ notice }: { notice: Notice }): ReactElement {
  const styles = useStyles();
  const { platform } = useServices();
  return (
    <Banner title={notice.title} message={notice.text}>
      <View style={styles.links}>
        {notice.links.map(({ label, url }) => (
          <TextButton
            key={url}
            label={label}
            onPress={() => platform.openLink(url)}
          />
        ))}
      </View>
    </Banner>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.lg,
    paddingVertical: space.sm,
  },
  greeting: { alignItems: 'center', gap: space.sm, paddingBottom: space.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
  questions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  question: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 280,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.card,
    paddingVertical: space.md,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  words: { flex: 1 },
}));
