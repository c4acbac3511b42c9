import type { Unsubscribe } from '../subscription';
import { parseJson } from '../text/parseJson';
import { createFrameAssembler } from './frameAssembler';
import {
  encodePayloads,
  parsePayload,
  PROTOCOL_VERSION,
  VERSION_NOTICE_PAYLOAD,
  type Frame,
} from './frames';
import {
  linkMessageSchema,
  type LinkMessage,
  type LinkMessageOf,
  type LinkMessageType,
} from './linkMessages';
import type { SendResult, WatchLink } from './watchLink';

/** The app with the older protocol version; null while the versions are not known to differ. */
export type AppToUpdate = 'phone' | 'watch' | null;

/** Typed messages of any size over a WatchLink. A message can be lost, late or out of order. */
export interface Messenger {
  sendMessage(message: LinkMessage): Promise<SendResult>;
  /** A closed app is kept running until the promise that handler returns has settled. */
  onMessage<Type extends LinkMessageType>(
    type: Type,
    handler: (message: LinkMessageOf<Type>) => unknown,
  ): Unsubscribe;
  onAppToUpdateChange(listener: (appToUpdate: AppToUpdate) => void): Unsubscribe;
  dispose(): void;
}

function isMessageOf<Type extends LinkMessageType>(
  message: LinkMessage,
  type: Type,
): message is LinkMessageOf<Type> {
  return message.type === type;
}

export function createMessenger(
  localApp: 'phone' | 'watch',
  link: WatchLink,
  createId: () => string,
): Messenger {
  const peerApp = localApp === 'phone' ? 'watch' : 'phone';
  const assembler = createFrameAssembler();
  const handlers = new Set<(message: LinkMessage) => unknown>();
  const versionListeners = new Set<(appToUpdate: AppToUpdate) => void>();
  let appToUpdate: AppToUpdate = null;

  function setAppToUpdate(nextAppToUpdate: AppToUpdate): void {
    if (nextAppToUpdate === appToUpdate) return;
    appToUpdate = nextAppToUpdate;
    versionListeners.forEach((listener) => listener(appToUpdate));
  }

  async function handleFrame(frame: Frame): Promise<void> {
    setAppToUpdate(null);
    const text = assembler.addFrame(frame);
    if (text === null) return;
    // An invalid message is dropped without an error, whose text could quote the token.
    const message = linkMessageSchema.safeParse(parseJson(text)).data;
    if (message) await Promise.all([...handlers].map((handler) => handler(message)));
  }

  const dispose = link.onMessage(async (payload) => {
    const parsed = parsePayload(payload);
    if (parsed.kind === 'frame') await handleFrame(parsed.frame);
    if (parsed.kind === 'other_version') {
      const isPeerOlder = parsed.protocolVersion < PROTOCOL_VERSION;
      setAppToUpdate(isPeerOlder ? peerApp : localApp);
      if (!parsed.isVersionNotice) await link.sendMessage(VERSION_NOTICE_PAYLOAD);
    }
  });

  return {
    dispose,
    async sendMessage(message) {
      for (const payload of encodePayloads(createId(), message)) {
        const result = await link.sendMessage(payload);
        if (!result.ok) return result;
      }
      return { ok: true };
    },
    onMessage(type, handler) {
      const handleMessage = (message: LinkMessage): unknown =>
        isMessageOf(message, type) ? handler(message) : undefined;
      handlers.add(handleMessage);
      return () => void handlers.delete(handleMessage);
    },
    onAppToUpdateChange(listener) {
      versionListeners.add(listener);
      return () => void versionListeners.delete(listener);
    },
  };
}
