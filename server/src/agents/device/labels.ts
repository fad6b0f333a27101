import { definePhrases } from '../../model/phrases';

export const loadDeviceLabels = definePhrases({
  workspace: 'Workspace',
  write: 'Saved {path} in your workspace.',
  move: 'Moved {path} to {destination}.',
  delete: 'Deleted {path} from your workspace.',
  listed: '{path}. Files and folders: {count}.',
  emptyFolder: 'This folder is empty.',
  name: 'Name',
  type: 'Type',
  size: 'Size in bytes',
  file: 'File',
  directory: 'Folder',
  partial: 'The first {shownCount} of {totalCount}.',
});
