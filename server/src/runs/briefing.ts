import type { Task } from '../agents/tool';
import { loadTaskAttachments } from '../attachments/taskAttachments';
import type { Database } from '../db/database';
import {
  redactTurns,
  traceProvenance,
  type MemoryProvenance,
} from '../memory/provenance';
import { loadReadableMemories, selectMemories } from '../memory/recall';
import { notFound } from '../problem';
import { loadWorkspace } from '../workspace/workspaces';
import { outputsOf } from './inputs';
import { getPlannedSteps, type TracedOutput } from './records';
import type { RunRecord } from './tables';
import { selectAnswer, selectEarlierTurns } from './turnQueries';

/** What a run knows of its conversation. */
export interface Briefing {
  task: Task;
  /** Steps take it by reference; the planner never sees it. */
  previousAnswer: TracedOutput[];
  memoryProvenance: MemoryProvenance;
}

type TaskRequest = Pick<
  RunRecord,
  | 'userId'
  | 'conversationId'
  | 'deviceId'
  | 'question'
  | 'timezone'
  | 'locale'
  | 'createdAt'
>;

/** Loads the planner's input, without earlier turns, for an answer at `answer.position`. */
export async function loadTask(
  db: Database,
  request: TaskRequest,
  answer: { position: number; scope: Task['scope'] },
): Promise<Task> {
  const { userId, conversationId, deviceId, question, timezone, locale } =
    request;
  const readableMemories = await loadReadableMemories(db, userId);
  return {
    userId,
    conversationId,
    scope: answer.scope,
    deviceId,
    workspace: deviceId ? await loadWorkspace(db, userId, deviceId) : undefined,
    question,
    earlier: [],
    memories: readableMemories && selectMemories(readableMemories, question),
    // The question immediately precedes the run's answer.
    attachments: await loadTaskAttachments(
      db,
      conversationId,
      answer.position - 1,
    ),
    askedAt: request.createdAt,
    timezone,
    locale,
  };
}

export async function loadBriefing(
  db: Database,
  run: RunRecord,
): Promise<Briefing> {
  const { conversationId, question } = run;
  const [answer] = await selectAnswer(db, { messageId: run.messageId });
  if (!answer) {
    throw notFound('conversation');
  }
  const task = await loadTask(db, run, answer);
  if (run.scheduledFor) {
    // Earlier turns would change the meaning of a task's prompt from run to run.
    return {
      task,
      previousAnswer: [],
      memoryProvenance: traceProvenance(task, []),
    };
  }

  const storedTurns = await selectEarlierTurns(db, {
    conversationId,
    position: answer.position,
  });
  const readableMemories =
    task.memories && (await loadReadableMemories(db, run.userId));
  const latestFirst = redactTurns(storedTurns, readableMemories ?? []);

  // A question that is run again follows what its first asking followed.
  while (latestFirst[0]?.question === question) {
    latestFirst.shift();
  }
  const answered = latestFirst.find(({ outline }) => !outline?.ask);
  const earlier = latestFirst.toReversed().map(turn => ({
    question: turn.question,
    steps: getPlannedSteps(turn).map(({ tool, args, uses }) => ({
      tool,
      args,
      uses,
    })),
    ask: turn.outline?.ask,
  }));
  return {
    task: { ...task, earlier },
    previousAnswer: answered ? outputsOf(answered) : [],
    memoryProvenance: traceProvenance(task, latestFirst),
  };
}
