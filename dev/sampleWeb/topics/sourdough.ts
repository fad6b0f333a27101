import type { Topic } from '../page';

export const sourdough: Topic = {
  name: 'sourdough bread',
  phrases: ['sourdough', 'bread', 'loaf', 'Sauerteig'],
  colour: '#a16207',
  pages: [
    {
      path: 'sourdough/starter',
      publisher: 'The Kitchen Table',
      title: 'How to make a sourdough starter',
      daysOld: 9,
      lead: 'A sourdough starter takes about 7 days to make, and needs only flour, water and a warm corner of the kitchen.',
      body: [
        'To make the starter, stir 50 grams of wholemeal flour into the same weight of lukewarm water, and cover the jar loosely. Each day, throw away half of the starter and feed it the same amounts again.',
        'A starter grows best at 24°C. It often bubbles on the second day and then goes quiet, which is normal: the first bacteria are giving way to the yeasts that you want.',
        'The starter is ready when it doubles within 6 hours of a feed and smells like yoghurt. After that it can live in the fridge and be fed once a week. Grey liquid on top is harmless, but pink streaks or fur mean that you must begin again.',
      ],
    },
    {
      path: 'sourdough/first-loaf',
      publisher: 'The Kitchen Table',
      title: 'A first sourdough loaf',
      daysOld: 20,
      lead: 'A sourdough loaf takes 24 hours from mixing to slicing, of which only about half an hour is work.',
      body: [
        {
          table: [
            ['Ingredient', 'Weight'],
            ['Strong white flour', '500 g'],
            ['Water', '350 g'],
            ['Active starter', '100 g'],
            ['Salt', '10 g'],
          ],
        },
        'Mix everything and rest the dough for an hour. Fold it over itself four times at half-hour intervals, then leave it until it has grown by half. Shape it into a tight ball and put it in the fridge overnight in a floured basket.',
        'Bake the sourdough loaf at 230°C in a covered pot that has been heated with the oven. The loaf needs 45 minutes in all, with the lid off for the second half. Let the bread cool for an hour before you cut it.',
      ],
    },
    {
      path: 'sourdough/dense-loaf',
      publisher: 'Crumb Quarterly',
      title: 'Why your sourdough is dense',
      daysOld: 140,
      lead: 'Sourdough is usually dense because the dough did not ferment for long enough before it was shaped.',
      body: [
        'Recipes give times for a warm kitchen, and a cool one can double them. In our test the first rise took 4 hours in a warm room and 9 hours in a cool one. Judge by the dough, which should be domed, bubbly and wobbling.',
        'A few large tunnels in a tight, gummy crumb are the mark of too short a rise. A flat, pale and very sour loaf has had too long.',
        'Weak flour is the other common cause. Choose one with at least 12% protein, and add wholemeal or rye a little at a time as you gain confidence.',
      ],
    },
  ],
};
