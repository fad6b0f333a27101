import { toLocalTime } from '@binnacle/protocol';
import { countTotalRows } from '../agents/dataTable';
import type { Output, Task } from '../agents/tool';
import { describeAttachments } from '../attachments/describeAttachments';
import { describeMemories } from '../memory/recall';
import type { Model, ModelRequest } from '../model/model';
import { clipToTokens, countTokens } from '../model/tokens';
import { Problem } from '../problem';
import type { EarlierTurn } from './plan';

const EARLIER_TOKENS = 600;
const EARLIER_LINE_TOKENS = 160;
const FINDINGS_TOKENS = 3000;
/** For the headings and the blank lines between the parts. */
const LAYOUT_TOKENS = 30;
const WEEKDAY_FORMAT = new Intl.DateTimeFormat('en', {
  weekday: 'long',
  timeZone: 'UTC',
});

interface Circumstances {
  task: Task;
  model: Model;
  inputs?: Output[];
  /** One more line for the model. */
  note?: string;
}

function clip(text: string, limit: number): string {
  return countTokens(text) <= limit
    ? text
    : `${clipToTokens(text, limit - countTokens('…'))}…`;
}

function describeNow({ askedAt, timezone, locale }: Task): string {
  const localTime = new Date(toLocalTime(askedAt.getTime(), timezone));
  const weekday = WEEKDAY_FORMAT.format(localTime);
  const dateTime = localTime.toISOString().slice(0, 16).replace('T', ' ');
  return `Now: ${weekday} ${dateTime}, ${timezone}, locale ${locale}`;
}

function describeTurn({ question, steps, ask }: EarlierTurn): string {
  const calls = steps.map(({ tool, args }) => ({ tool, ...args }));
  return [
    `User: ${question}`,
    calls.length > 0 ? `Steps: ${JSON.stringify(calls)}` : '',
    ask ? `You asked: ${ask}` : '',
  ]
    .filter(Boolean)
    .map(line => clip(line.replace(/\s+/g, ' '), EARLIER_LINE_TOKENS))
    .join('\n');
}

function describeEarlier(turns: EarlierTurn[], limit: number): string {
  const described = turns.map(describeTurn);
  while (described.length > 0 && countTokens(described.join('\n')) > limit) {
    described.shift();
  }
  return described.join('\n');
}

function describeOutput(
  { findings, tables = [] }: Output,
  maxRows: number,
): string {
  return [
    ...findings.map(({ text }, index) => `(${index + 1}) ${text}`),
    ...tables.flatMap(table => [
      `${table.name} (${countTotalRows(table)} rows)`,
      ...[table.columns, ...table.rows.slice(0, maxRows)].map(row =>
        row.join(' | '),
      ),
    ]),
  ].join('\n');
}

/** Each input has an equal share, and what a short one leaves goes to those after it. */
function describeInputs(inputs: Output[], limit: number): string {
  let left = limit;
  return inputs
    .map((input, index) => {
      const share = Math.floor(left / (inputs.length - index)) - 1;
      const text =
        share > countTokens('…')
          ? clip(describeOutput(input, share), share)
          : '';
      left -= countTokens(text) + 1;
      return text;
    })
    .filter(Boolean)
    .join('\n');
}

/**
 * Completes a request with the task as its input, fitted to the window. The
 * user's message is never cut: findings give way, and earlier turns before them.
 */
export function withBriefing<Reply>(
  request: Omit<ModelRequest<Reply>, 'input'>,
  { task, model, inputs = [], note }: Circumstances,
): ModelRequest<Reply> {
  const now = [
    describeNow(task),
    ...describeAttachments(task.attachments),
    ...describeMemories(task.memories),
    note,
  ]
    .filter(Boolean)
    .join('\n');
  const message = `Message:\n${task.question}`;
  const room =
    model.room({ ...request, input: `${now}\n\n${message}` }) - LAYOUT_TOKENS;
  if (room < 0) {
    const fitting = clipToTokens(
      task.question,
      countTokens(task.question) + room,
    );
    throw new Problem(
      'message_too_long',
      `This message is too long for the model, which has room for about ${Math.floor(fitting.length / 50) * 50} characters of it. Shorten it, or raise the model's window and MODEL_CONTEXT.`,
    );
  }
  const findings = describeInputs(inputs, Math.min(room, FINDINGS_TOKENS));
  const earlier = describeEarlier(
    task.earlier,
    Math.min(room - countTokens(findings), EARLIER_TOKENS),
  );
  const parts = [
    now,
    earlier && `Earlier:\n${earlier}`,
    findings && `Findings:\n${findings}`,
    message,
  ];
  return { ...request, input: parts.filter(Boolean).join('\n\n') };
}
