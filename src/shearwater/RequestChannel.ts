// Sends one request at a time over a transport and waits for its response.
import { DiveComputerError } from './DiveComputerError';
import { encodePackets, extractPayload, removePacketPrefix } from './framing';
import { SlipDecoder } from './slip';
import type { ByteTransport } from './transport';

const NOTIFICATION_TIMEOUT_MS = 12_000;

interface PendingRequest {
  resolve(frame: Uint8Array): void;
  reject(error: DiveComputerError): void;
  /** Each request has its own, so the remains of a broken frame cannot reach the next. */
  decoder: SlipDecoder;
}

export class RequestChannel {
  private readonly transport: ByteTransport;
  private pendingRequest: PendingRequest | null = null;
  private timeoutId: ReturnType<typeof setTimeout> | undefined;
  private isLinkUp = true;

  constructor(transport: ByteTransport) {
    this.transport = transport;
    transport.setListener({
      onPacket: (packet) => this.handlePacket(packet),
      onDisconnect: () => this.handleDisconnect(),
    });
  }

  get variant(): ByteTransport['variant'] {
    return this.transport.variant;
  }

  /** Sends `payload` and waits for no response. */
  async send(payload: number[]): Promise<void> {
    if (!this.isLinkUp) throw new DiveComputerError('disconnected', 'The link is down');
    for (const packet of encodePackets(payload, 'request', this.variant)) {
      await this.transport.write(packet);
    }
  }

  /** Sends `payload` and returns the payload of the response. */
  async request(payload: number[]): Promise<Uint8Array> {
    try {
      const frame = await new Promise<Uint8Array>((resolve, reject) => {
        this.pendingRequest = { resolve, reject, decoder: new SlipDecoder() };
        this.restartTimeout();
        this.send(payload).catch(reject);
      });
      return extractPayload(frame, 'response', this.variant);
    } finally {
      clearTimeout(this.timeoutId);
      this.pendingRequest = null;
    }
  }

  private handlePacket(packet: Uint8Array): void {
    if (!this.pendingRequest) return;
    const chunk = removePacketPrefix(packet, this.variant);
    const [frame] = this.pendingRequest.decoder.decodeChunk(chunk);
    if (frame) this.pendingRequest.resolve(frame);
    else this.restartTimeout();
  }

  private handleDisconnect(): void {
    this.isLinkUp = false;
    this.pendingRequest?.reject(
      new DiveComputerError('disconnected', 'The link dropped during a request'),
    );
  }

  private restartTimeout(): void {
    clearTimeout(this.timeoutId);
    this.timeoutId = setTimeout(() => {
      const message = `No notification within timeoutMs=${NOTIFICATION_TIMEOUT_MS}`;
      this.pendingRequest?.reject(new DiveComputerError('timeout', message));
    }, NOTIFICATION_TIMEOUT_MS);
  }
}
