// Connects to a Shearwater and runs the protocol over its GATT characteristics. It never bonds,
// because a bond can lock out Shearwater's own app.
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import type { Characteristic, Device } from 'react-native-ble-plx';

import { delay } from '@/src/async/delay';
import { findGattProfile } from '@/src/shearwater/discovery';
import { assertNotCancelled, DiveComputerError } from '@/src/shearwater/DiveComputerError';
import { openSession, type ShearwaterSession } from '@/src/shearwater/session';
import type { ByteTransport, ProtocolVariant, TransportListener } from '@/src/shearwater/transport';

import { convertBleError } from './convertBleError';
import { getReadyManager } from './getReadyManager';

const CONNECTION_TIMEOUT_MS = 15_000;
const PREFERRED_MTU = 247;
// Anything that arrives this soon after subscribing is left over from an earlier connection.
const SUBSCRIPTION_DELAY_MS = 300;

interface SerialService {
  variant: ProtocolVariant;
  writer: Characteristic;
  notifier: Characteristic;
}

export async function connectToDevice(
  deviceId: string,
  signal: AbortSignal,
): Promise<ShearwaterSession> {
  const manager = await getReadyManager();
  assertNotCancelled(signal);
  const cancelConnection = (): Promise<unknown> =>
    manager.cancelDeviceConnection(deviceId).catch(() => undefined);
  signal.addEventListener('abort', cancelConnection);

  let transport: ByteTransport;
  try {
    const device = await manager.connectToDevice(deviceId, { timeout: CONNECTION_TIMEOUT_MS });
    // As a connection option, a refused MTU would fail the connection. iOS ignores the request.
    await device.requestMTU(PREFERRED_MTU).catch(() => undefined);
    transport = createTransport(device, await discoverSerialService(device), cancelConnection);
  } catch (error) {
    if (!signal.aborted) await cancelConnection();
    // Android reports a connection timeout as OperationCancelled, hence the default.
    throw convertBleError(error, 'timeout');
  } finally {
    signal.removeEventListener('abort', cancelConnection);
  }
  await delay(SUBSCRIPTION_DELAY_MS);
  return openSession(transport, signal);
}

async function discoverSerialService(device: Device): Promise<SerialService> {
  await device.discoverAllServicesAndCharacteristics();
  const serviceUuids = (await device.services()).map(({ uuid }) => uuid);
  const profile = findGattProfile(serviceUuids);
  const characteristics = profile
    ? await device.characteristicsForService(profile.serviceUuid)
    : [];
  const writer = characteristics.find(({ uuid }) => uuid === profile?.writeUuid);
  const notifier = characteristics.find(({ uuid }) => uuid === profile?.notifyUuid);
  if (!profile || !writer || !notifier) {
    throw new DiveComputerError(
      'unsupported_device',
      `No usable service in serviceUuids=[${serviceUuids.join(', ')}]`,
    );
  }
  return { variant: profile.variant, writer, notifier };
}

function createTransport(
  device: Device,
  { variant, writer, notifier }: SerialService,
  cancelConnection: () => Promise<unknown>,
): ByteTransport {
  let listener: TransportListener | undefined;
  const subscriptions = [
    device.onDisconnected(() => listener?.onDisconnect()),
    notifier.monitor((error, characteristic) => {
      // An error ends the subscription, so no later response could arrive.
      if (error) listener?.onDisconnect();
      else if (characteristic?.value) listener?.onPacket(fromBase64(characteristic.value));
    }),
  ];
  return {
    variant,
    setListener(newListener) {
      listener = newListener;
    },
    async write(packet) {
      try {
        if (writer.isWritableWithoutResponse) await writer.writeWithoutResponse(toBase64(packet));
        else await writer.writeWithResponse(toBase64(packet));
      } catch (error) {
        throw convertBleError(error, 'disconnected');
      }
    },
    async disconnect() {
      subscriptions.forEach((subscription) => subscription.remove());
      listener?.onDisconnect();
      await cancelConnection();
    },
  };
}
