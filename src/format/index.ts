export * from './instants';
export * from './numbers';
export * from './wallDates';
