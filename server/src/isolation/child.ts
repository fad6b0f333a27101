import { serveTasks } from './serveTasks';
import { isolatedTasks } from './tasks';

serveTasks(isolatedTasks);
