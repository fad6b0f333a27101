import { monthStart } from '../calendar';
import type { Topic } from '../page';
import { lighthouseRescue } from './lighthouseRescue';

export const lighthouse: Topic = {
  name: 'Skerry Point lighthouse',
  phrases: ['lighthouse', 'Skerry', 'Leuchtturm'],
  colour: '#0369a1',
  pages: [
    {
      path: 'lighthouse/reopening',
      publisher: 'Aldermouth Courier',
      title: 'Skerry Point lighthouse to reopen to visitors',
      daysOld: 4,
      lead: `Skerry Point lighthouse will reopen to visitors on ${monthStart(3)}, after a restoration that cost £3.5 million.`,
      body: [
        'The tower is 41 metres tall, and visitors will climb 187 steps to the lantern. On a clear day the view takes in the whole estuary and the seal colony on the outer rocks.',
        'A ticket costs £9 for an adult, and children go free. Tours will run from Wednesday to Sunday, at times that depend on the tide, because the causeway floods twice a day.',
        'The keepers’ cottages have become a café and a small museum, both without steps. The trust that owns the site expects 45,000 visitors in the first year.',
      ],
    },
    lighthouseRescue,
    {
      path: 'lighthouse/history',
      publisher: 'Coast and Harbour',
      title: 'The history of Skerry Point lighthouse',
      daysOld: 210,
      lead: 'Skerry Point lighthouse has guarded the approach to Aldermouth for most of the port’s history, and has burned oil, paraffin and electricity in turn.',
      body: [
        'In 1838, a storm wrecked eleven ships on the reef at Skerry Point in a single night. Work on the lighthouse began in 1843, paid for by a levy on every cargo landed in the port. The lighthouse was first lit on 12 October 1847.',
        'In 1891, the lighthouse received the revolving glass lens that it still uses. A fog signal was added to the lighthouse in 1908. The lighthouse was converted to electricity in 1956.',
        'The last keepers left the lighthouse on 31 March 1989, when the light became automatic. In 2016, a local trust bought the lighthouse for one pound, and began raising money to repair it.',
      ],
    },
  ],
};
