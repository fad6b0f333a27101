import { day, tile } from './tile';

const markdown = `## A heading
Some **bold**, *slanted* and \`fixed\` words, and [a link](https://example.org/link).

1. The deposit is five weeks’ rent.[^deposit]
2. Two citations of one file make one mark.[^deposit][^notice]
   - You slept well that week.[^diary][^snippet]

> A quotation.

| Room | Size |
|---|---|
| Kitchen | 12 m² |

\`\`\`
SELECT sum(amount) FROM payments
\`\`\``;

const hostile = `![A remote picture](https://example.org/pixel.png)
<img src="https://example.org/tag.png"> <script>document.title = 'ran'</script>
[A script link](javascript:alert(1)) and [a phone link](tel:123).
An unknown mark[^nowhere] and an escaped one \\[^deposit\\].
${'Unbroken'.repeat(12)}`;

const lease = {
  title: 'Tenancy agreement',
  source: 'lease.pdf',
  attachmentId: 'lease',
  publishedAt: null,
};

export const cards = [
  tile(
    'card',
    {
      title: 'Web research is denied',
      tone: 'notice',
      body: 'This answer was made without it.',
      action: { kind: 'open_permissions', label: 'Open Permissions' },
    },
    'notices',
  ),
  tile('card', { title: 'Markdown', body: markdown }),
  tile('card', { title: 'Unsafe content', body: hostile }),
  tile('timeline', {
    title: 'A long timeline',
    items: [
      { at: '2027-01-06T14:30', label: 'Known to the minute' },
      {
        at: '1999',
        label:
          'Known only to the year, and described at such length that it wraps',
      },
      ...Array.from({ length: 10 }, (_, index) => ({
        at: day(index),
        label: `Inspection ${index + 1}`,
      })),
    ],
  }),
  tile('card', {
    title: 'A limerick',
    tone: 'unchecked',
    body: 'A compass that lived in a case\nWas sure of its bearing and place.',
  }),
  { ...tile('card', { title: '', body: '' }), payload: { title: 7 } },
  { ...tile('card', { title: '', body: '' }), type: 'hologram' },
  tile('citations', [
    ...Array.from({ length: 9 }, (_, index) => ({
      id: `uncited-${index}`,
      title: `Background reading, part ${index + 1}`,
      source: 'example.com',
      url: `https://example.com/${index}`,
      publishedAt: '2026-11',
      quotes: [],
    })),
    {
      ...lease,
      id: 'deposit',
      page: 2,
      quotes: ['The deposit is five weeks’ rent.'],
    },
    {
      ...lease,
      id: 'notice',
      page: 7,
      quotes: ['Either side may give notice.'],
    },
    {
      id: 'diary',
      title: 'A calm week',
      source: 'Journal',
      journalEntryId: 'entry',
      publishedAt: '2026-12-12',
      quotes: ['Slept well every night.'],
    },
    {
      id: 'snippet',
      title: 'A page behind a paywall',
      source: 'example.net',
      url: 'https://example.net/paywall',
      publishedAt: '2027-01-05T09:30:00Z',
      quotes: ['Sleep improves in quiet streets.'],
      snippetOnly: true,
    },
  ]),
];
