import {
  pageSchema,
  scheduledTaskSchema,
  taskPlanSchema,
  type NewTask,
  type ScheduledTask,
  type TaskChange,
  type TaskPlan,
} from '@binnacle/protocol';
import type { HttpClient } from '../api/http';
import type { Collection } from './collection';
import type { Sync } from './sync';

// Planning waits for the model, which may first have to load.
const PLAN_TIMEOUT_MS = 120_000;

export interface Tasks {
  /** Newest first. Only sync writes it. */
  store: Collection<ScheduledTask>['store'];
  createTask(task: NewTask): Promise<void>;
  updateTask(id: string, change: TaskChange): Promise<void>;
  deleteTask(id: string): Promise<void>;
  /** Bypasses `store`, which may be stale. Undefined if the task was deleted. */
  fetchTask(id: string): Promise<ScheduledTask | undefined>;
  fetchPlan(id: string): Promise<TaskPlan>;
}

export function createTasks(
  http: HttpClient,
  sync: Sync,
  { store }: Collection<ScheduledTask>,
): Tasks {
  return {
    store,
    async createTask(task) {
      await http.post('/tasks', task, scheduledTaskSchema);
      await sync.pull();
    },
    async updateTask(id, change) {
      await http.patch(`/tasks/${id}`, change, scheduledTaskSchema);
      await sync.pull();
    },
    async deleteTask(id) {
      await http.delete(`/tasks/${id}`);
      await sync.pull();
    },
    async fetchTask(id) {
      const page = await http.get('/tasks', pageSchema(scheduledTaskSchema));
      return page.items.find(task => task.id === id);
    },
    fetchPlan: id =>
      http.get(`/tasks/${id}/plan`, taskPlanSchema, {
        timeoutMs: PLAN_TIMEOUT_MS,
      }),
  };
}
