import fc from 'fast-check';

import { createFakeWatchLink, type LinkSide } from '../../../test/fakes/fakeWatchLink';
import { createId } from '../../../test/fixtures/factories';
import { encodePayloads, PROTOCOL_VERSION, VERSION_NOTICE_PAYLOAD } from './frames';
import { linkMessageSchema } from './linkMessages';
import { createMessenger } from './messenger';

const MESSAGE = { type: 'clock_request', requestId: 'request' } as const;
const MESSAGE_TYPES = linkMessageSchema.options.map((option) => option.shape.type.value);

const encodePayload = (message: unknown) => encodePayloads(createId(), message).join('');
const createVersionPayload = (protocolVersion: number) =>
  `${JSON.stringify({ protocolVersion })}\n{}`;

function createFixture(side: LinkSide = 'phone') {
  const link = createFakeWatchLink();
  const sendPayload = jest.spyOn(link.phoneEnd, 'sendMessage');
  const addListener = jest.spyOn(link.phoneEnd, 'onMessage');
  const messenger = createMessenger(side, link.phoneEnd, createId);
  const handleMessage = jest.fn();
  const handleAppToUpdate = jest.fn();
  messenger.onMessage(MESSAGE.type, handleMessage);
  messenger.onAppToUpdateChange(handleAppToUpdate);
  const receivePayload = async (payload: string) => addListener.mock.lastCall?.[0](payload);
  return { link, messenger, sendPayload, receivePayload, handleMessage, handleAppToUpdate };
}

it('passes a message only to the handlers of its type', async () => {
  const { receivePayload, handleMessage } = createFixture();

  await receivePayload(encodePayload(MESSAGE));
  await receivePayload(encodePayload({ type: 'log_ack', entryIds: [] }));

  expect(handleMessage.mock.calls).toEqual([[MESSAGE]]);
});

it('drops a repeated payload', async () => {
  const { receivePayload, handleMessage } = createFixture();
  const payload = encodePayload(MESSAGE);

  await receivePayload(payload);
  await receivePayload(payload);

  expect(handleMessage).toHaveBeenCalledTimes(1);
});

it('settles the promise of the link listener only after the handler has finished', async () => {
  const { receivePayload, handleMessage } = createFixture();
  const finishHandler = jest.fn();
  handleMessage.mockImplementation(() => new Promise(setImmediate).then(finishHandler));

  await receivePayload(encodePayload(MESSAGE));

  expect(finishHandler).toHaveBeenCalled();
});

it('reports a send to an unreachable peer', async () => {
  const { link, messenger } = createFixture();
  link.setPeerState('out_of_reach');

  expect(await messenger.sendMessage(MESSAGE)).toEqual({ ok: false, errorCode: 'unreachable' });
});

it('drops every truncation of a valid payload', async () => {
  const { receivePayload, handleMessage } = createFixture();

  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: 120 }), (removedLength) =>
      receivePayload(encodePayload(MESSAGE).slice(0, -removedLength)),
    ),
  );

  expect(handleMessage).not.toHaveBeenCalled();
});

it('drops a message of any type with arbitrary fields', async () => {
  const { messenger, receivePayload, handleMessage } = createFixture();
  MESSAGE_TYPES.forEach((type) => messenger.onMessage(type, handleMessage));

  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...MESSAGE_TYPES), fc.object(), (type, fields) =>
      receivePayload(encodePayload({ ...fields, type })),
    ),
  );

  expect(handleMessage).not.toHaveBeenCalled();
});

describe('a payload of another protocol version', () => {
  it.each([
    ['phone', PROTOCOL_VERSION + 1, 'phone'],
    ['phone', PROTOCOL_VERSION - 1, 'watch'],
    ['watch', PROTOCOL_VERSION + 1, 'watch'],
    ['watch', PROTOCOL_VERSION - 1, 'phone'],
  ] as const)(
    'tells the %s, for version %i, to update the %s',
    async (side, version, expectedApp) => {
      const { receivePayload, handleAppToUpdate } = createFixture(side);

      await receivePayload(createVersionPayload(version));

      expect(handleAppToUpdate).toHaveBeenLastCalledWith(expectedApp);
    },
  );

  it('is answered with a version notice, so the sender learns of the mismatch', async () => {
    const { receivePayload, sendPayload } = createFixture();

    await receivePayload(createVersionPayload(PROTOCOL_VERSION + 1));

    expect(sendPayload.mock.calls).toEqual([[VERSION_NOTICE_PAYLOAD]]);
  });

  it('is not answered when it is a version notice itself', async () => {
    const { receivePayload, sendPayload } = createFixture();

    await receivePayload(JSON.stringify({ protocolVersion: PROTOCOL_VERSION + 1 }));

    expect(sendPayload).not.toHaveBeenCalled();
  });

  it('stops being reported once the peer has been updated', async () => {
    const { receivePayload, handleAppToUpdate } = createFixture();
    await receivePayload(createVersionPayload(PROTOCOL_VERSION - 1));

    await receivePayload(encodePayload(MESSAGE));

    expect(handleAppToUpdate).toHaveBeenLastCalledWith(null);
  });
});
