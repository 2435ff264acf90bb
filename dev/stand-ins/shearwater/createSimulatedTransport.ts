// A byte transport whose far end is simulated firmware, so that the real protocol code runs.
import { delay } from '@/src/async/delay';
import { DiveComputerError } from '@/src/shearwater/DiveComputerError';
import { encodePackets, extractPayload, removePacketPrefix } from '@/src/shearwater/framing';
import { SlipDecoder } from '@/src/shearwater/slip';
import type { ByteTransport, ProtocolVariant, TransportListener } from '@/src/shearwater/transport';

import type { Firmware } from './createSimulatedFirmware';

interface LinkOptions {
  variant?: ProtocolVariant;
  latencyMs?: number;
  /** Called before each notification, with its index in the connection. */
  selectFault?: (packetIndex: number) => 'drop-link' | 'lose-packet' | null;
}

export function createSimulatedTransport(
  firmware: Firmware,
  { variant = 1, latencyMs = 0, selectFault }: LinkOptions = {},
): ByteTransport {
  const decoder = new SlipDecoder();
  let listener: TransportListener | undefined;
  let isConnected = true;
  let packetIndex = 0;

  function dropLink(): void {
    isConnected = false;
    listener?.onDisconnect();
  }

  function sendResponse(payload: number[]): void {
    for (const packet of encodePackets(payload, 'response', variant)) {
      const fault = selectFault?.(packetIndex);
      packetIndex += 1;
      if (fault === 'drop-link') dropLink();
      if (isConnected && fault !== 'lose-packet') listener?.onPacket(packet);
    }
  }

  return {
    variant,
    setListener(newListener) {
      listener = newListener;
    },
    async write(packet) {
      if (!isConnected) throw new DiveComputerError('disconnected', 'The simulated link is down');
      for (const frame of decoder.decodeChunk(removePacketPrefix(packet, variant))) {
        const response = firmware(extractPayload(frame, 'request', variant));
        if (latencyMs > 0) await delay(latencyMs);
        if (response) sendResponse(response);
      }
    },
    disconnect: async () => dropLink(),
  };
}
