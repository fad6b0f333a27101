import { day, monthStart } from '../calendar';
import type { Topic } from '../page';

export const nightTrains: Topic = {
  name: 'night trains',
  phrases: ['night train', 'overnight train', 'sleeper', 'rail', 'couchette'],
  colour: '#4338ca',
  pages: [
    {
      path: 'night-trains/new-route',
      publisher: 'The Slow Traveller',
      title: 'A new night train will link Amsterdam and Barcelona',
      daysOld: 0,
      lead: `A new night train between Amsterdam and Barcelona will start running on ${monthStart(5)}, its operator has announced.`,
      body: [
        `The route was approved on ${day(-9)}, after two years of talks about track access. Tickets for the night train go on sale on ${monthStart(2)}. The night train will run three times a week at first. It will become a daily service on ${monthStart(11)}.`,
        'The journey takes 16 hours, with stops in Brussels, Lille and Montpellier. Each night train carries 520 passengers. Fares start at €49 for a seat.',
        'The carriages are refurbished rather than new, because factories have no free slots for several years. Each has been given air conditioning, sockets and locks that work with a key card, and one carriage has room for bicycles.',
      ],
    },
    {
      path: 'night-trains/train-or-plane',
      publisher: 'Fair Fares',
      title: 'Night train, plane or coach: the same trip compared',
      daysOld: 4,
      lead: 'The night train is dearer than flying from Amsterdam to Barcelona, until you count the hotel night that it saves.',
      body: [
        'The night train costs €119 with a couchette. The plane costs €94 with a suitcase. The coach costs €62.',
        'The night train takes 16 hours from centre to centre. The plane takes 6 hours once the airports are counted. The coach takes 23 hours.',
        'The night train emits 24 kg of carbon dioxide for each passenger. The plane emits 210 kg. The coach emits 46 kg.',
        'For a weekend, flying still wins. For a longer stay we would take the train out, and arrive in time for lunch with a night of sleep behind us.',
      ],
    },
    {
      path: 'night-trains/first-trip',
      publisher: 'The Slow Traveller',
      title: 'How to sleep well on a night train',
      daysOld: 71,
      lead: 'Book a berth in the middle of the carriage, away from the wheels and the doors, and a night train can be as restful as a modest hotel.',
      body: [
        'A couchette is a padded bunk in a compartment shared by four or six people. A sleeper has proper beds, a basin and breakfast. A seat is best left to the very young.',
        {
          list: [
            'Book about 90 days ahead, when the cheapest berths are released.',
            'Choose the top bunk for quiet, and the bottom one for a cooler night.',
            'Bring earplugs, water and supper, because many trains have no dining car.',
            'Allow two hours for any onward connection in the morning.',
          ],
        },
        'Most operators offer compartments for women only, and will sell a whole compartment to a family for less than the price of its separate berths.',
      ],
    },
  ],
};
