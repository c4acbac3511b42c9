import { z } from 'zod/v3';

import { parseJson } from '../text/parseJson';
import { MAX_PAYLOAD_BYTES } from './watchLink';

/** Increment this when a message changes in a way that the previous release cannot read. */
export const PROTOCOL_VERSION = 1;

const MAX_HEADER_LENGTH = 200;
const MAX_BODY_LENGTH = MAX_PAYLOAD_BYTES - MAX_HEADER_LENGTH;
export const MAX_FRAME_COUNT = 1_000;

/** The only header field that every protocol version shares. */
const versionHeaderSchema = z.object({ protocolVersion: z.number().int() });

const frameHeaderSchema = z
  .object({
    messageId: z.string(),
    frameIndex: z.number().int().nonnegative(),
    frameCount: z.number().int().max(MAX_FRAME_COUNT),
  })
  .refine(({ frameIndex, frameCount }) => frameIndex < frameCount);

export type Frame = z.infer<typeof frameHeaderSchema> & { body: string };

type ParsedPayload =
  | { kind: 'frame'; frame: Frame }
  | { kind: 'other_version'; protocolVersion: number; isVersionNotice: boolean }
  | { kind: 'malformed' };

/** The reply to a payload of another version. It has no body, and it is never answered. */
export const VERSION_NOTICE_PAYLOAD = JSON.stringify({ protocolVersion: PROTOCOL_VERSION });

/** In ASCII one character is one byte, so the text can be split at any index. */
function formatAsciiJson(value: unknown): string {
  return JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** Returns message as payloads of at most MAX_PAYLOAD_BYTES: a header line, then a body slice. */
export function encodePayloads(messageId: string, message: unknown): string[] {
  const text = formatAsciiJson(message);
  const frameCount = Math.ceil(text.length / MAX_BODY_LENGTH);
  return Array.from({ length: frameCount }, (_, frameIndex) => {
    const header = { protocolVersion: PROTOCOL_VERSION, messageId, frameIndex, frameCount };
    const body = text.slice(frameIndex * MAX_BODY_LENGTH, (frameIndex + 1) * MAX_BODY_LENGTH);
    return `${JSON.stringify(header)}\n${body}`;
  });
}

export function parsePayload(payload: string): ParsedPayload {
  const separatorIndex = payload.indexOf('\n');
  const hasBody = separatorIndex !== -1;
  const header = parseJson(hasBody ? payload.slice(0, separatorIndex) : payload);

  const protocolVersion = versionHeaderSchema.safeParse(header).data?.protocolVersion;
  if (protocolVersion === undefined) return { kind: 'malformed' };
  if (protocolVersion !== PROTOCOL_VERSION) {
    return { kind: 'other_version', protocolVersion, isVersionNotice: !hasBody };
  }

  const frameHeader = frameHeaderSchema.safeParse(header).data;
  if (!frameHeader || !hasBody) return { kind: 'malformed' };
  return { kind: 'frame', frame: { ...frameHeader, body: payload.slice(separatorIndex + 1) } };
}
