// The byte transport over which the Shearwater protocol runs.

/** Variant 2 is the Perdix 3; variant 1 is every other model with Bluetooth LE. */
export type ProtocolVariant = 1 | 2;

export interface TransportListener {
  onPacket(packet: Uint8Array): void;
  onDisconnect(): void;
}

/** A connected link that carries one packet per write or notification. */
export interface ByteTransport {
  readonly variant: ProtocolVariant;
  /** Packets that arrive before a listener is set are discarded. */
  setListener(listener: TransportListener): void;
  /** Rejects with DiveComputerError if the link is down. */
  write(packet: Uint8Array): Promise<void>;
  /** Never rejects, even if the link is already down. */
  disconnect(): Promise<void>;
}
