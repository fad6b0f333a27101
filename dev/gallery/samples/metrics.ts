import type { MetricPayload } from '@binnacle/protocol';
import { tile } from './tile';

const payloads: MetricPayload[] = [
  { label: 'Monthly rent', value: 1250, unit: '£', delta: -75 },
  { label: 'Inflation', value: 3.4, unit: '%', delta: 0.2 },
  { label: 'Lease ends', value: 2027, unit: '', isYear: true },
  { label: 'Output', value: 1_234_567_890_123, unit: 'USD' },
  { label: 'Drift', value: 1e-6, unit: 'seconds a day', delta: 0 },
  { label: 'Overnight low', value: -12.5, unit: '°C' },
  {
    label:
      'Average time from the first enquiry to a signed contract, all regions',
    value: 41.333333,
    unit: 'working days for each signed contract',
    delta: -3.25,
    deltaLabel: 'against the same quarter of the year before',
    method: [{ label: 'Query', value: 'SELECT avg(days) FROM contracts' }],
  },
];

export const metrics = payloads.map(payload => tile('metric', payload));
