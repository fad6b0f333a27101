export const analysisTasks = {
  convertTable: async () => (await import('./convertTable')).convertTable,
  profileTables: async () => (await import('./profileTables')).profileTables,
  runQueries: async () => (await import('./runQueries')).runQueries,
  runSeriesQuery: async () => (await import('./runSeriesQuery')).runSeriesQuery,
};
