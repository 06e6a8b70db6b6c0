import XMLBuilder from 'fast-xml-builder';

import {
  createAdapterHarness,
  createTestLocation,
} from '../../testing/adapter-harness';
import { createSiriAdapter } from '../adapter';

export const STOP = createTestLocation('bus', '0100BRP90310', 'Quay Street');
export const SETTINGS = {
  url: 'https://siri.test/sm',
  username: 'app-id',
  password: 'secret-key',
};

export function createSiriHarness(now = '2027-01-07T15:20:00Z', settings = {}) {
  return createAdapterHarness(
    createSiriAdapter({ ...SETTINGS, ...settings }),
    STOP,
    now
  );
}

/** A value of `call` such as `15:30:00` is a UTC time on 7 January 2027. */
export function createVisit(call: Record<string, string>, journey = {}) {
  const entries = Object.entries(call).map(([name, value]) => [
    name,
    value.replace(/^[\d:]{8}$/, '2027-01-07T$&Z'),
  ]);
  return {
    MonitoredVehicleJourney: {
      PublishedLineName: '8',
      DirectionName: 'Harbourside',
      ...journey,
      MonitoredCall: Object.fromEntries(entries),
    },
  };
}

export function createSiriResponse(ServiceDelivery: object, status = 200) {
  return {
    status,
    body: new XMLBuilder().build({ Siri: { ServiceDelivery } }),
  };
}

export function createDelivery(...visits: object[]) {
  return createSiriResponse({
    StopMonitoringDelivery: { MonitoredStopVisit: visits },
  });
}
