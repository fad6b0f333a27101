import type { ComponentContent } from '@binnacle/protocol';
import { lazy, Suspense, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  ErrorBoundary,
  Icon,
  IconButton,
  showToast,
  Text,
} from '../../components';
import { makeStyles } from '../../theme';
import { contentTitle } from '../contentTitle';
import { Annotations } from './Annotations';
import { Body } from './Body';

const FullView = lazy(async () => ({
  default: (await import('../expanded/FullView')).FullView,
}));

interface TileContentProps {
  id: string;
  content: ComponentContent;
}

export function TileContent({ id, content }: TileContentProps): ReactElement {
  const styles = useStyles();
  const [expanded, setExpanded] = useState(false);
  const title = contentTitle(content);
  const expand = (): void => setExpanded(true);
  const close = (): void => setExpanded(false);
  const handleError = (): void => {
    close();
    showToast('The full view couldn’t be opened. Reopen the app.', 'danger');
  };
  return (
    <>
      <View style={styles.header}>
        {content.type === 'card' && content.payload.tone === 'notice' && (
          <Icon name="information-circle-outline" size={18} />
        )}
        <Text
          heading={title ? 2 : undefined}
          variant="cardTitle"
          numberOfLines={4}
          style={styles.title}
        >
          {title}
        </Text>
        <IconButton
          icon="expand-outline"
          iconSize={16}
          label={`Expand ${title}`}
          onPress={expand}
          style={styles.expand}
        />
      </View>
      <Body id={id} content={content} onExpand={expand} />
      <Annotations content={content} />
      {expanded && (
        <ErrorBoundary onError={handleError}>
          <Suspense>
            <FullView id={id} content={content} onClose={close} />
          </Suspense>
        </ErrorBoundary>
      )}
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  header: { flexDirection: 'row', gap: 6, marginBottom: space.sm, zIndex: 1 },
  title: { flex: 1 },
  expand: { margin: -space.md, marginLeft: -space.xs },
}));
