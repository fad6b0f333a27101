import { day, monthStart, year } from '../calendar';
import type { Topic } from '../page';

export const heatPumps: Topic = {
  name: 'heat pump grants',
  phrases: ['heat pump', 'heatpump', 'boiler', 'warm homes grant'],
  colour: '#b45309',
  pages: [
    {
      path: 'heat-pumps/grant-widened',
      publisher: 'Home Energy News',
      title: 'Heat pump grant widened to cover air-to-air systems',
      daysOld: 1,
      lead: `The heat pump grant will cover air-to-air systems from ${monthStart(3)}, in the biggest change to the scheme since it opened.`,
      body: [
        `The grant for an air-to-water heat pump rises from £7,000 to £8,200. Air-to-air heat pumps, which warm rooms directly and need no radiators, will qualify for a lower grant of £2,600. The new grant rules were published on ${day(-6)} after a three-month consultation.`,
        'The change is aimed at flats and small houses, where there is often no room for a hot water cylinder. Households will also no longer have to insulate their lofts before they apply.',
        { heading: 'More money, for longer' },
        `The yearly budget for heat pump grants grows to £410 million. The grant scheme will now close on ${monthStart(39)}, two years later than planned.`,
        'Installers welcomed the news, but warned that waiting lists are likely to lengthen. The typical wait for an installation is already 11 weeks.',
      ],
    },
    {
      path: 'heat-pumps/how-to-apply',
      publisher: 'Warm Homes Advice',
      title: 'How to apply for a heat pump grant',
      daysOld: 5,
      lead: 'Your installer applies for the heat pump grant on your behalf and takes it off the quote, so you never have to claim the money back.',
      body: [
        'You qualify for the grant if you own your home and are replacing a gas, oil or electric heating system. Landlords qualify too. Newly built homes and hybrid systems that keep a gas boiler do not.',
        { heading: 'Four steps' },
        {
          list: [
            'Ask at least three certified installers for a room-by-room heat loss survey.',
            'Choose a quote, and check that it shows the grant as a separate line.',
            'Confirm the application within 14 days when the grant office writes to you.',
            'Have the work finished within 120 days, or the voucher lapses.',
          ],
        },
        `Applications under the changed grant rules open on ${monthStart(2)}. A voucher issued before then keeps its old value, so it may pay to wait if your boiler is still working.`,
      ],
    },
    {
      path: 'heat-pumps/installations',
      publisher: 'The Figures Office',
      title: 'Heat pump installations, year by year',
      daysOld: 6,
      lead: `Households installed 118,000 heat pumps in ${year(-1)}. That is the highest total on record, and the seventh rise in a row.`,
      body: [
        `Households installed 31,000 heat pumps in ${year(-8)}. Heat pump installations rose to 38,000 in ${year(-7)}. There were 47,000 heat pump installations in ${year(-6)}. Heat pump installations reached 59,000 in ${year(-5)}.`,
        `Growth quickened once the grant began. Households installed 74,000 heat pumps in ${year(-4)}. Heat pump installations climbed to 86,000 in ${year(-3)}. There were 103,000 heat pump installations in ${year(-2)}.`,
        'The totals count certified work in existing homes, and are rounded to the nearest thousand. Rural districts without mains gas lead the table.',
      ],
    },
    {
      path: 'heat-pumps/running-costs.pdf',
      publisher: 'Warm Homes Advice',
      title: 'What a heat pump costs to run',
      daysOld: 48,
      lead: 'A well-installed heat pump costs £870 a year to run in a typical three-bedroom house, against £1,020 for a gas boiler. This report follows 640 homes through two winters to find out why some do much better than others.',
      body: [
        'Each home was fitted with a heat meter and a separate electricity meter. Readings were taken every half hour, and the owners kept a note of any changes that they made to the controls. Homes that stood empty for more than a month were left out.',
        { heading: 'What the meters showed' },
        'The average heat pump delivered 3.4 units of heat for each unit of electricity. The age of the house made little difference. What mattered most was the temperature of the water in the radiators: systems that ran at 40°C used 22% less electricity than those that ran at 55°C.',
        'The tariff came next. Homes that moved to an off-peak tariff saved a further £210 a year, mostly by heating their hot water at night.',
        { heading: 'What we recommend' },
        'Leave the heat pump running steadily instead of switching it on and off like a boiler. Ask the installer to turn on weather compensation, which lowers the water temperature on mild days. Replace the smallest radiators first, because one cold room forces the whole system to run hotter.',
        `The average installation cost £12,400 before the grant. A follow-up report on air-to-air systems is due on ${monthStart(9)}.`,
      ],
    },
  ],
};
