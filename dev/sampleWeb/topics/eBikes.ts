import { monthStart } from '../calendar';
import type { Topic } from '../page';

export const eBikes: Topic = {
  name: 'e-bikes',
  phrases: ['bike', 'e-bike', 'ebike', 'bicycle', 'Wren', 'Heron', 'Pelican'],
  colour: '#15803d',
  pages: [
    {
      path: 'e-bikes/hire-scheme',
      publisher: 'Aldermouth Courier',
      title: 'Aldermouth doubles its fleet of hire e-bikes',
      daysOld: 2,
      lead: `Aldermouth will double its fleet of hire e-bikes to 1,200 on ${monthStart(2)}, after a first year that beat every forecast.`,
      body: [
        'Riders made 740,000 trips on the hire e-bikes in the first year. The average trip was 2.8 miles long, and a council survey found that 34% of trips replaced a car journey.',
        'A ride costs £1.50 for each half hour. The new bikes will go to the hillside estates and the hospital, which have had no docking stations until now.',
        'Complaints about bikes left on pavements fell sharply once marked bays were painted. The council says that the scheme now covers its running costs.',
      ],
    },
    {
      path: 'e-bikes/three-compared',
      publisher: 'Spoke and Saddle',
      title: 'Wren, Heron and Pelican: three e-bikes compared',
      daysOld: 12,
      lead: 'The Heron is the best e-bike for most commuters, while the Wren suits train journeys and the Pelican can replace a second car.',
      body: [
        'We rode each e-bike on the same hilly commute for a month, and ran each battery flat three times.',
        { heading: 'The folding one' },
        'The Wren costs £1,350. The Wren has a range of 45 km. The Wren weighs 16 kg. It folds small enough for a luggage rack, though its little wheels find every pothole.',
        { heading: 'The all-rounder' },
        'The Heron costs £1,900. The Heron has a range of 95 km. The Heron weighs 22 kg. Mudguards, lights and a rack are included, and its belt drive needs no oil.',
        { heading: 'The load carrier' },
        'The Pelican costs £3,400. The Pelican has a range of 70 km. The Pelican weighs 36 kg. It takes two children and the shopping, but it needs a garage or a very wide hall.',
      ],
    },
    {
      path: 'e-bikes/battery-care',
      publisher: 'Spoke and Saddle',
      title: 'How to make an e-bike battery last',
      daysOld: 95,
      lead: 'An e-bike battery lasts about 800 full charges before its range drops noticeably, which is five years or more for most riders.',
      body: [
        'Heat ages a battery faster than use does. Keep it out of sunny windows and parked cars, and let it reach room temperature before charging it after a cold ride.',
        'If the bike will stand unused for a month or more, leave the battery about half full. A battery that is stored empty may never wake again.',
        'A replacement battery costs about £450. Use only the maker’s charger, charge where a fire would not block your way out, and stop using any battery that has swollen or been dropped.',
      ],
    },
  ],
};
