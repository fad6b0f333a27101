import { monthStart, year } from '../calendar';
import type { Topic } from '../page';

export const electricCars: Topic = {
  name: 'electric cars',
  phrases: ['electric car', 'electric vehicle', 'EV', 'car charging'],
  colour: '#0f766e',
  pages: [
    {
      path: 'electric-cars/sales',
      publisher: 'The Figures Office',
      title: 'Electric car sales set another record',
      daysOld: 2,
      lead: `Electric car sales reached 468,000 in ${year(-1)}, a new record. Electric cars now make up 24% of all new cars sold.`,
      body: [
        `Electric car sales stood at 41,000 in ${year(-8)}. Electric car sales more than doubled to 102,000 in ${year(-7)}. Dealers sold 176,000 electric cars in ${year(-6)}. Electric car sales rose to 249,000 in ${year(-5)}.`,
        `Growth then slowed as parts ran short. Electric car sales were 298,000 in ${year(-4)}. Dealers sold 352,000 electric cars in ${year(-3)}. Electric car sales climbed to 415,000 in ${year(-2)}.`,
        'Company fleets still account for most purchases. Private buyers are turning to the used market instead, where prices have fallen as the first leases come to an end.',
      ],
    },
    {
      path: 'electric-cars/charging-costs',
      publisher: 'Plain Motoring',
      title: 'What it costs to charge an electric car',
      daysOld: 6,
      lead: 'Where you charge an electric car matters more than which one you buy. We priced a full charge of the same family hatchback in four places.',
      body: [
        'Charging at home overnight costs £5.10. Charging at home by day costs £15.60. Charging at a street lamp post costs £31.20. Charging at a motorway rapid charger costs £47.40.',
        {
          table: [
            ['Where', 'Full charge', 'Time'],
            ['Home, overnight', '£5.10', '8 hours'],
            ['Home, daytime', '£15.60', '8 hours'],
            ['Lamp post', '£31.20', '12 hours'],
            ['Motorway rapid', '£47.40', '50 minutes'],
          ],
        },
        `Petrol for the same distance would cost about £36, so drivers who rely on rapid chargers save nothing. From ${monthStart(5)}, every public charger must show its price and accept a bank card.`,
      ],
    },
    {
      path: 'electric-cars/winter-range',
      publisher: 'Plain Motoring',
      title: 'How far electric cars go in the cold',
      daysOld: 33,
      lead: 'Electric cars lost an average of 21% of their range in our winter test, in which twelve models were driven at freezing point until they stopped.',
      body: [
        'Most of the missing energy goes into warming the cabin, and the rest into warming the battery. Short trips suffer most, because the car has to be heated from cold each time.',
        'The best car in the test covered 289 miles on one charge. The worst managed 142 miles. Every car gave at least 8 miles of warning after its gauge showed empty.',
        'Warming the car while it is still plugged in wins back about a third of the loss. Heated seats use far less power than the cabin heater, and tyres at the right pressure help in any season.',
      ],
    },
  ],
};
