export * from './account';
export * from './attachments';
export * from './audit';
export * from './auditChain';
export * from './auth';
export * from './citations';
export * from './common';
export * from './components';
export * from './conversations';
export * from './csv';
export * from './formatHandlers';
export * from './journal';
export * from './markdown';
export * from './memory';
export * from './messages';
export * from './nextRun';
export * from './notice';
export * from './permissions';
export * from './prompts';
export * from './runEvents';
export * from './runs';
export * from './runState';
export * from './schedules';
export * from './sections';
export * from './serviceStatus';
export * from './socket';
export * from './sync';
export * from './truncateText';
export * from './workspace';
export * from './workspacePath';
export {
  DAY_MS,
  getZonedDate,
  getZonedDateTime,
  toLocalTime,
} from './zonedTime';
