import type { ComponentContent, Detail } from '@binnacle/protocol';
import { useState, type ReactElement } from 'react';
import { Sheet } from '../../components';
import { DetailList } from '../../components/DetailList';
import { CitationMarks } from '../citations/CitationMarks';
import { unmarkedCitations } from '../citations/marks';
import { useDashboard } from '../dashboardContext';
import { Note } from './Note';
import { TextButton } from './TextButton';

const METHOD = 'How this was computed';

function Method({ details }: { details: Detail[] }): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <TextButton label={METHOD} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={METHOD} onClose={() => setOpen(false)}>
        <DetailList details={details} />
      </Sheet>
    </>
  );
}

/** What any component may carry at its foot: a caption, sources and a method. */
export function Annotations({
  content,
}: {
  content: ComponentContent;
}): ReactElement | null {
  const { cited } = useDashboard();
  if (content.type === 'citations') {
    return null;
  }
  const { caption, method = [] } = content.payload;
  const ids = unmarkedCitations(content);
  const unchecked =
    content.type === 'card' && content.payload.tone === 'unchecked';
  const note =
    caption ||
    (unchecked && 'Written by the model, and not checked against a source.') ||
    (cited(ids).length > 0 && 'From');
  return (
    <>
      {note && (
        <Note>
          {note}
          <CitationMarks ids={ids} />
        </Note>
      )}
      {method.length > 0 && <Method details={method} />}
    </>
  );
}
