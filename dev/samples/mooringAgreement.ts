import type { SamplePage } from '../sampleWeb/page';

export const MOORING_AGREEMENT: SamplePage = {
  path: 'mooring-agreement.pdf',
  title: 'Mooring agreement',
  publisher: 'Gullwick Harbour Trust',
  daysOld: 30,
  lead: 'This agreement lets the owner keep one boat of up to 9 metres at berth C14 for twelve months.',
  body: [
    { heading: 'Fees' },
    'The mooring fee is £1,860 a year, paid in four equal instalments. The deposit is £400, and is returned within 21 days of the boat leaving.',
    'Electricity is metered at 31 pence a unit. Fresh water is included in the fee.',
    { heading: 'Rules of the harbour' },
    'The speed limit inside the breakwater is 4 knots. The owner must hold third-party insurance of at least £3 million.',
    'Guests may stay aboard for up to 14 nights a year. Dogs must be kept on a lead on the pontoons.',
    { heading: 'Ending the agreement' },
    'Either side may end the agreement with 60 days of written notice. A boat left after that date is charged £25 a night.',
  ],
};
