// How a Shearwater appears over Bluetooth LE: its advertised names and its GATT services.
import type { ProtocolVariant } from './transport';

export const SCAN_DURATION_MS = 20_000;

export interface GattProfile {
  variant: ProtocolVariant;
  serviceUuid: string;
  writeUuid: string;
  notifyUuid: string;
}

const GATT_PROFILES: GattProfile[] = [
  {
    variant: 1,
    serviceUuid: 'fe25c237-0ece-443c-b0aa-e02033e7029d',
    writeUuid: '27b7570b-359e-45a3-91bb-cf7e70049bd2',
    notifyUuid: '27b7570b-359e-45a3-91bb-cf7e70049bd2',
  },
  {
    variant: 2,
    serviceUuid: '1aa44039-1667-4b29-87cc-dfecaaf31d97',
    writeUuid: 'e8460acd-e525-477d-bc50-c743e08d23f4',
    notifyUuid: 'cd5683d6-eb69-4012-9e5b-9083e419cef2',
  },
];
const MODEL_NAME_PATTERN = /^(petrel|perdix|nerd|teric|peregrine|tern)( |$)/i;

/** The variant follows from the service and not the name: "Perdix" is a prefix of "Perdix 3". */
export function findGattProfile(serviceUuids: string[]): GattProfile | undefined {
  return GATT_PROFILES.find(({ serviceUuid }) =>
    serviceUuids.some((uuid) => uuid.toLowerCase() === serviceUuid),
  );
}

/** The name to show for an advertisement, or null if it is not from a Shearwater. */
export function identifyShearwater(advertisedName: string, serviceUuids: string[]): string | null {
  // A Perdix 3 appends NUL to its name.
  const name = advertisedName.replaceAll('\0', '').trim();
  if (!MODEL_NAME_PATTERN.test(name) && !findGattProfile(serviceUuids)) return null;
  return name || 'Shearwater';
}
