import { z } from 'zod/v3';

import { actionCommandSchema } from '../actions/actionCommand';
import { actionLogEntrySchema } from '../model/actionLog';
import { actionOutcomeSchema } from '../model/actionOutcome';
import { entityIdSchema, idSchema } from '../model/fields';
import { homeSchema } from '../model/home';
import { MAX_LOG_ENTRY_COUNT } from '../model/limits';
import { captureMessageSchemas } from './captureMessages';
import { snapshotVersionSchema, versionedSnapshotSchema } from './snapshot';
import { watchReportSchema } from './watchReport';

export const demoEntitySchema = z.object({
  entityId: entityIdSchema,
  name: z.string(),
  state: z.string(),
  attributes: z.record(z.string(), z.unknown()),
});

/** A token together with the only connection and origin that it may be used for. */
export const hubTokenSchema = z.object({
  connectionId: idSchema,
  baseUrl: z.string().min(1),
  token: z.string().min(1),
});

export type HubToken = z.infer<typeof hubTokenSchema>;

const watchStateSchema = z.object({
  version: snapshotVersionSchema,
  /** The connection of the token that the watch holds, if it holds one. */
  tokenConnectionId: idSchema.nullable(),
  /** The connection on which the watch last received a 401. */
  rejectedConnectionId: idSchema.nullable(),
  report: watchReportSchema,
});

export type WatchState = z.infer<typeof watchStateSchema>;

const routeExecutionSchema = z.object({
  outcome: actionOutcomeSchema,
  /** False only when it is certain that the route sent no POST and never will. */
  isPostSent: z.boolean(),
});

export type RouteExecution = z.infer<typeof routeExecutionSchema>;

const phoneMessageSchemas = [
  versionedSnapshotSchema.extend({
    type: z.literal('snapshot'),
    /** False while snapshot.home is the empty default, as after a reinstallation. */
    isHomeSaved: z.boolean(),
  }),
  hubTokenSchema.extend({ type: z.literal('hub_token') }),
  z.object({ type: z.literal('demo_entities'), entities: z.array(demoEntitySchema) }),
  z.object({
    type: z.literal('clock_reply'),
    requestId: idSchema,
    phoneTimeMs: z.number().finite(),
  }),
  z.object({
    type: z.literal('relay_reply'),
    requestId: idSchema,
    phoneTimeMs: z.number().finite(),
    /** Null when the phone refused deadlineMs, in which case it made no request. */
    execution: routeExecutionSchema.nullable(),
  }),
  z.object({ type: z.literal('log_ack'), entryIds: z.array(idSchema) }),
] as const;

const watchMessageSchemas = [
  watchStateSchema.extend({ type: z.literal('sync_request') }),
  watchStateSchema.extend({ type: z.literal('sync_ack') }),
  watchStateSchema.extend({
    type: z.literal('home_recovery'),
    home: homeSchema,
    resetId: idSchema.nullable(),
  }),
  z.object({ type: z.literal('clock_request'), requestId: idSchema }),
  z.object({
    type: z.literal('relay_request'),
    requestId: idSchema,
    /** On the phone's clock. */
    deadlineMs: z.number().finite(),
    /** The hub that the watch means; null is the demo hub. */
    baseUrl: z.string().nullable(),
    command: actionCommandSchema,
  }),
  z.object({
    type: z.literal('log_entries'),
    resetId: idSchema.nullable(),
    watchTimeMs: z.number().finite(),
    entries: z.array(actionLogEntrySchema).max(MAX_LOG_ENTRY_COUNT),
  }),
] as const;

export const linkMessageSchema = z.discriminatedUnion('type', [
  ...phoneMessageSchemas,
  ...watchMessageSchemas,
  ...captureMessageSchemas,
]);

export type LinkMessage = z.infer<typeof linkMessageSchema>;
export type LinkMessageType = LinkMessage['type'];
export type LinkMessageOf<Type extends LinkMessageType> = Extract<LinkMessage, { type: Type }>;
