/** The second question of each pair uses what the first one stored. */
export const journalAndMemoryQuestions = [
  'Remember that I live in Bergen',
  'What’s the weather?',
  'Add to my journal: I walked to the lighthouse with Ingrid. Mood 4',
  'What did I write about the lighthouse?',
];
