import * as z from 'zod';
import { signOutReasonSchema } from './auth';
import { errorReplySchema, idSchema } from './common';
import { permissionAnswerSchema } from './permissions';
import { runEventSchema } from './runEvents';
import { deviceResultSchema } from './workspace';

export const appFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('hello'), token: z.string().max(4096) }),
  z.object({ type: z.literal('ping') }),
  z.object({
    type: z.literal('answer_permission'),
    runId: idSchema,
    promptId: idSchema,
    answer: permissionAnswerSchema,
  }),
  z.object({
    type: z.literal('answer_confirmation'),
    runId: idSchema,
    promptId: idSchema,
    confirmed: z.boolean(),
  }),
  deviceResultSchema.extend({
    type: z.literal('device_result'),
    runId: idSchema,
    promptId: idSchema,
  }),
  z.object({ type: z.literal('stop'), runId: idSchema }),
]);
export type AppFrame = z.infer<typeof appFrameSchema>;

export const serverFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('pong') }),
  /** Something that `GET /sync` carries has changed. */
  z.object({ type: z.literal('changed') }),
  /** This device, or without `deviceId` every device, was signed out. */
  z.object({
    type: z.literal('signed_out'),
    reason: signOutReasonSchema,
    deviceId: idSchema.optional(),
  }),
  /** Asks for the confirmed action of `promptId`. It is resent until a `device_result` arrives. */
  z.object({ type: z.literal('device_request'), promptId: idSchema }),
  errorReplySchema.extend({ type: z.literal('error') }),
  runEventSchema,
]);
export type ServerFrame = z.infer<typeof serverFrameSchema>;

/** The close code for a refused token or an ended session. */
export const SOCKET_UNAUTHORISED = 4401;
