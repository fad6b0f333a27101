import { monthStart, year } from '../calendar';
import type { Topic } from '../page';

export const coffee: Topic = {
  name: 'coffee prices',
  phrases: ['coffee', 'arabica', 'espresso', 'flat white', 'Kaffee'],
  colour: '#7c2d12',
  pages: [
    {
      path: 'coffee/prices-rise',
      publisher: 'The Ledger Review',
      title: 'Coffee prices climb after a second dry harvest',
      daysOld: 1,
      lead: 'Wholesale coffee prices have risen by 27% in twelve months, because drought has cut the harvest for a second year.',
      body: [
        'Arabica beans now trade at $8.40 a kilogram. Growers expect a harvest of 158 million sacks, which is less than the world drinks in a year, so roasters are drawing on their stores.',
        'Supermarket coffee prices usually follow the wholesale market about six months later. Some brands have already made their bags smaller, or blended in more of the cheaper robusta bean.',
        `Rain has since returned to the main growing regions, but a coffee bush takes two seasons to recover. The next harvest estimate is due on ${monthStart(2)}.`,
      ],
    },
    {
      path: 'coffee/price-of-a-cup',
      publisher: 'The Figures Office',
      title: 'The price of a cup of coffee over six years',
      daysOld: 5,
      lead: `The average price of a cup of coffee was £3.90 in ${year(-1)}. Our survey prices a medium flat white in the same 400 cafés every autumn.`,
      body: [
        `The average price of a cup of coffee was £2.75 in ${year(-6)}. The price of a cup rose to £2.90 in ${year(-5)}. The price of a cup jumped to £3.20 in ${year(-4)}. The price of a cup reached £3.45 in ${year(-3)}. The price of a cup was £3.65 in ${year(-2)}.`,
        { heading: 'Where the money goes' },
        'Beans are a small part of the bill. Wages and rent explain most of the rise.',
        {
          table: [
            ['Cost', 'Share of a cup'],
            ['Wages', '34%'],
            ['Rent and energy', '23%'],
            ['Tax', '17%'],
            ['Beans and milk', '16%'],
            ['Profit', '10%'],
          ],
        },
      ],
    },
    {
      path: 'coffee/brewing-at-home',
      publisher: 'The Kitchen Table',
      title: 'Good coffee at home for 35p a cup',
      daysOld: 58,
      lead: 'Coffee brewed at home from freshly roasted beans costs about 35p a cup, and needs nothing dearer than a grinder and a filter cone.',
      body: [
        'Use 15 grams of coffee for every 250 ml of water. Grind it just before brewing, about as fine as coarse sand, and let the kettle stand for half a minute after it boils.',
        'Wet the grounds and wait 30 seconds, then pour the rest slowly. The whole brew should take about 3 minutes. If it tastes sour, grind finer, and if it tastes bitter, grind coarser.',
        'Keep beans in a closed tin in a cupboard, not in the fridge, and buy no more than you will drink in a month.',
      ],
    },
  ],
};
