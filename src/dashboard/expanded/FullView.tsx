import type { CardAction, ComponentContent } from '@binnacle/protocol';
import type { ReactElement } from 'react';
import { waitForModalDismissal } from '../../components';
import { EvidenceHost } from '../citations/EvidenceHost';
import { contentTitle } from '../contentTitle';
import { DashboardContext, useDashboard } from '../dashboardContext';
import { Annotations } from '../tile/Annotations';
import { Body } from '../tile/Body';
import { FullChart } from './FullChart';
import { FullScreen } from './FullScreen';
import { FullTable } from './FullTable';
import { Page } from './Page';

interface FullBodyProps {
  id: string;
  content: ComponentContent;
}

function FullBody({ id, content }: FullBodyProps): ReactElement {
  const foot = <Annotations content={content} />;
  switch (content.type) {
    case 'chart':
      return <FullChart id={id} chart={content.payload} foot={foot} />;
    case 'table':
      return <FullTable id={id} table={content.payload} foot={foot} />;
    default:
      return (
        <Page prose>
          <Body id={id} content={content} />
          {foot}
        </Page>
      );
  }
}

/** What Expand opens. */
export function FullView({
  id,
  content,
  onClose,
}: FullBodyProps & { onClose: () => void }): ReactElement {
  const dashboard = useDashboard();
  // An action navigates to another screen, which this modal would cover.
  async function handleAction(action: CardAction): Promise<void> {
    // The action can come from a nested sheet that is still closing.
    await waitForModalDismissal();
    onClose();
    dashboard.onAction(action);
  }
  return (
    <FullScreen title={contentTitle(content) || 'Answer'} onClose={onClose}>
      <DashboardContext value={{ ...dashboard, onAction: handleAction }}>
        <EvidenceHost>
          <FullBody id={id} content={content} />
        </EvidenceHost>
      </DashboardContext>
    </FullScreen>
  );
}
