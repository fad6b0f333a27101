import { FORECAST_SERIES } from '@binnacle/protocol';
import { month, series, tile } from './tile';

const usage = [612, 548, 471, 362, 268, 214, 205, 221, 276, 388, 500, 596];
const forecast = [
  { x: '2027-01', y: 624, low: 582, high: 666 },
  { x: '2027-02', y: 561, low: 502, high: 620 },
  { x: '2027-03', y: 478, low: 405, high: 551 },
  { x: '2027-04', y: 366, low: 282, high: 450 },
  { x: '2027-05', y: 275, low: 181, high: 369 },
  { x: '2027-06', y: 219, low: 116, high: 322 },
];
const news = {
  title: 'Grant scheme widened from April',
  source: 'example.org',
  url: 'https://example.org/grant',
  publishedAt: '2027-01-04',
};

export const answer = [
  tile(
    'card',
    {
      title: 'In short',
      tone: 'lead',
      body: 'Expect about 624 kWh in January, and a cold, wet week in Leeds. From April the grant also covers air-to-air heat pumps.[^april]',
    },
    'answer',
  ),
  tile('metric', {
    label: 'Forecast for January',
    value: 624,
    unit: 'kWh',
    delta: 28,
    deltaLabel: 'since December',
  }),
  tile('metric', {
    label: 'Used in 2026',
    value: 4661,
    unit: 'kWh',
    caption: '12 of 36 rows in meter-readings.csv',
  }),
  tile('metric', {
    label: 'Leeds now',
    value: 4,
    unit: '°C',
    caption: 'Light rain, feels like 1 °C',
  }),
  tile('chart', {
    title: 'Electricity use',
    kind: 'line',
    unit: 'kWh',
    series: [
      series('Usage', month, usage),
      { name: FORECAST_SERIES, points: forecast },
    ],
    method: [
      { label: 'File', value: 'meter-readings.csv, 36 rows' },
      { label: 'Method', value: 'A yearly season with a gentle trend' },
    ],
  }),
  tile('table', {
    title: 'Next six months',
    columns: ['Month', 'kWh', 'Low', 'High'],
    rows: forecast.map(({ x, y, low, high }) => [x, y, low, high]),
  }),
  tile('card', {
    title: 'The grant now covers air-to-air systems',
    body: 'Air-to-air heat pumps qualify from April, at a lower rate than water-based ones.[^april] Installers apply for you and take it off the quote.[^apply]',
    citations: ['april', 'apply'],
  }),
  tile('timeline', {
    title: 'Key dates',
    items: [
      { at: '2030', label: 'Scheme closes', citations: ['closes'] },
      { at: '2026-12-18', label: 'New rules published', citations: ['apply'] },
      { at: '2027-04', label: 'Air-to-air is eligible', citations: ['april'] },
    ],
  }),
  tile('citations', [
    {
      ...news,
      id: 'april',
      quotes: [
        'From 1 April, air-to-air systems will be eligible at the lower rate.',
      ],
    },
    {
      id: 'apply',
      title: 'How to apply',
      source: 'example.com',
      url: 'https://example.com/apply',
      publishedAt: '2026-12-18',
      quotes: ['Your installer applies on your behalf.'],
    },
    { ...news, id: 'closes', quotes: ['The scheme runs until 2030.'] },
  ]),
];
