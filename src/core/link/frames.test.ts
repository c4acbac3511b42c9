import fc from 'fast-check';

import { createFrameAssembler, MAX_PARTIAL_MESSAGE_COUNT } from './frameAssembler';
import { encodePayloads, MAX_FRAME_COUNT, parsePayload, PROTOCOL_VERSION } from './frames';
import { MAX_PAYLOAD_BYTES } from './watchLink';

/** Up to several payloads of arbitrary Unicode, quotes and line breaks included. */
const longTextArbitrary = fc
  .tuple(fc.string({ unit: 'binary', minLength: 1, maxLength: 4 }), fc.nat(12_000))
  .map(([text, repeatCount]) => `${text}"\n`.repeat(repeatCount));

function decodePayloads(payloads: string[]): unknown[] {
  const assembler = createFrameAssembler();
  return payloads.map(parsePayload).flatMap((parsed) => {
    const text = parsed.kind === 'frame' ? assembler.addFrame(parsed.frame) : null;
    return text === null ? [] : [JSON.parse(text)];
  });
}

function createPayload(headerOverrides: object): string {
  const header = {
    protocolVersion: PROTOCOL_VERSION,
    messageId: 'id',
    frameIndex: 0,
    frameCount: 1,
  };
  return `${JSON.stringify({ ...header, ...headerOverrides })}\n{}`;
}

it('keeps every payload within the byte limit', () => {
  fc.assert(
    fc.property(longTextArbitrary, (text) =>
      encodePayloads('i'.repeat(100), { text }).every(
        (payload) => Buffer.byteLength(payload) <= MAX_PAYLOAD_BYTES,
      ),
    ),
    { numRuns: 25 },
  );
});

it('decodes a message once from its payloads, repeated and in any order', () => {
  const deliveryArbitrary = longTextArbitrary.chain((text) => {
    const payloads = encodePayloads('id', { text }).flatMap((payload) => [payload, payload]);
    return fc.tuple(
      fc.constant(text),
      fc.shuffledSubarray(payloads, { minLength: payloads.length }),
    );
  });

  fc.assert(
    fc.property(deliveryArbitrary, ([text, payloads]) => {
      expect(decodePayloads(payloads)).toEqual([{ text }]);
    }),
    { numRuns: 25 },
  );
});

it('classifies arbitrary text and JSON as malformed', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.json()), fc.string(), (header, body) => {
      expect(parsePayload(`${header}\n${body}`)).toEqual({ kind: 'malformed' });
    }),
  );
});

it.each([
  { frameIndex: 1 },
  { frameIndex: -1 },
  { frameCount: 0 },
  { frameCount: MAX_FRAME_COUNT + 1 },
  { messageId: 7 },
  { protocolVersion: '1' },
])('classifies a header with %j as malformed', (headerOverrides) => {
  expect(parsePayload(createPayload(headerOverrides))).toEqual({ kind: 'malformed' });
});

it('reads the version of a header whose other fields are unknown', () => {
  const parsed = parsePayload('{"protocolVersion":9,"chunk":[1,2]}\nbinary');

  expect(parsed).toMatchObject({ kind: 'other_version', protocolVersion: 9 });
});

it('evicts the oldest incomplete message', () => {
  const messages = Array.from({ length: MAX_PARTIAL_MESSAGE_COUNT + 1 }, (_, index) =>
    encodePayloads(`id-${index}`, { index, text: 'x'.repeat(MAX_PAYLOAD_BYTES) }),
  );
  const firstPayloads = messages.flatMap((payloads) => payloads.slice(0, 1));
  const lastPayloads = messages.flatMap((payloads) => payloads.slice(1)).reverse();

  const decoded = decodePayloads([...firstPayloads, ...lastPayloads]);

  expect(decoded).toHaveLength(MAX_PARTIAL_MESSAGE_COUNT);
});
