import { answer } from './answer';
import { cards } from './cards';
import { charts } from './charts';
import { large } from './large';
import { metrics } from './metrics';
import { tables } from './tables';

/** Invented dashboards: an ordinary one, then each component with awkward data. */
export const samples = {
  Answer: answer,
  Charts: charts,
  Tables: tables,
  Metrics: metrics,
  Cards: cards,
  Large: large,
};
