export const weatherQuestions = [
  'Will it rain in Oslo tomorrow?',
  'Is the weather better in Lisbon or Porto next weekend?',
];
