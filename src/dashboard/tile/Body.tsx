import type { ComponentContent } from '@binnacle/protocol';
import type { ReactElement } from 'react';
import { CardBody } from '../card/CardBody';
import { Chart } from '../chart/Chart';
import { SourceList } from '../citations/SourceList';
import { Metric } from '../metric/Metric';
import { TablePreview } from '../table/TablePreview';
import { Timeline } from '../timeline/Timeline';

interface BodyProps {
  id: string;
  content: ComponentContent;
  /** Given in a tile, where a long list is cut short and offers the full view. */
  onExpand?: () => void;
}

export function Body({ id, content, onExpand }: BodyProps): ReactElement {
  const { type, payload } = content;
  switch (type) {
    case 'card':
      return <CardBody card={payload} />;
    case 'metric':
      return <Metric metric={payload} large={!onExpand} />;
    case 'chart':
      return <Chart id={id} chart={payload} kind={payload.kind} />;
    case 'table':
      return <TablePreview id={id} table={payload} onExpand={onExpand} />;
    case 'timeline':
      return <Timeline items={payload.items} onExpand={onExpand} />;
    case 'citations':
      return <SourceList citations={payload} onExpand={onExpand} />;
  }
}
