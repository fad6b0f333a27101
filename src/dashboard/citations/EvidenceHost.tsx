import {
  createContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Button, Sheet, Text } from '../../components';
import { Note } from '../tile/Note';
import { Quote } from './Quote';
import { quotesOf, formatSourceLine, type Source } from './sources';
import { useSourceOpener } from './useSourceOpener';

export const ShowEvidence = createContext<
  ((source: Source) => void) | undefined
>(undefined);

interface EvidenceSheetProps {
  source: Source;
  onClose: () => void;
}

function EvidenceSheet({ source, onClose }: EvidenceSheetProps): ReactElement {
  const opener = useSourceOpener(source);
  const quotes = quotesOf(source);
  return (
    <Sheet
      title={source.citations[0].title}
      subtitle={formatSourceLine(source)}
      onClose={onClose}
    >
      {quotes.map(quote => (
        <Quote key={quote}>
          <Text selectable color="secondary">
            “{quote}”
          </Text>
        </Quote>
      ))}
      {quotes.length === 0 && <Note>No sentence is quoted from it.</Note>}
      {opener && (
        <Button
          label={opener.label}
          icon="open-outline"
          onPress={() => {
            onClose();
            opener.open();
          }}
        />
      )}
    </Sheet>
  );
}

/**
 * Shows the sentences behind a pressed mark. The full view has a host of its
 * own, since iOS presents a sheet only from the topmost modal.
 */
export function EvidenceHost({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [source, setSource] = useState<Source>();
  return (
    <ShowEvidence value={setSource}>
      {children}
      {source && (
        <EvidenceSheet source={source} onClose={() => setSource(undefined)} />
      )}
    </ShowEvidence>
  );
}
