export const forecastTasks = {
  forecastValues: async () => (await import('./forecastValues')).forecastValues,
};
