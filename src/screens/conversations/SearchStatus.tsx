import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Spinner, Text } from '../../components';
import { makeStyles } from '../../theme';
import type { ConversationSearch } from './useConversationSearch';

/** Closes a list of results with whatever is missing from it. */
export function SearchStatus({
  search,
}: {
  search: ConversationSearch;
}): ReactElement {
  const styles = useStyles();
  const { state, matches, loadMore, retry } = search;
  const none = matches.length === 0;
  const note = {
    searching: undefined,
    done: none ? 'Try fewer or different words.' : undefined,
    offline: 'Without a connection, only titles are searched.',
    failed: "Messages couldn't be searched, so matches may be missing.",
  }[state];
  return (
    <View role="status" style={styles.status}>
      {state === 'searching' ? (
        <Spinner label="Searching" />
      ) : (
        none && <Text weight="semibold">No matches</Text>
      )}
      {note && (
        <Text variant="small" color="quiet" align="center">
          {note}
        </Text>
      )}
      {loadMore && (
        <Button compact variant="link" label="Show more" onPress={loadMore} />
      )}
      {state === 'failed' && (
        <Button compact variant="link" label="Retry" onPress={retry} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  status: { alignItems: 'center', gap: space.xs, padding: space.xl },
}));
