import XMLBuilder from 'fast-xml-builder';

import type { FeedBoardQuery, FeedRequest } from '../adapter.types';
import { BOARD_WINDOW_MINUTES } from '../board-window';

export const MAX_VISIT_COUNT = 150;

export interface SiriSettings {
  readonly url: string;
  readonly username: string;
  /** Absent for a server that identifies clients by `RequestorRef` alone. */
  readonly password?: string;
}

const xmlBuilder = new XMLBuilder({ ignoreAttributes: false });

/** The element order is the SIRI schema's. The builder escapes all text. */
export function buildStopMonitoringRequest(
  { url, username, password }: SiriSettings,
  { location, now }: FeedBoardQuery
): FeedRequest {
  const headers: Record<string, string> = {
    Accept: 'application/xml, text/xml',
    'Content-Type': 'application/xml',
  };
  if (password !== undefined) {
    const credentials = Buffer.from(`${username}:${password}`);
    headers.Authorization = `Basic ${credentials.toString('base64')}`;
  }
  const body = xmlBuilder.build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    Siri: {
      '@_version': '1.0',
      '@_xmlns': 'http://www.siri.org.uk/',
      ServiceRequest: {
        RequestTimestamp: now.toISOString(),
        RequestorRef: username,
        StopMonitoringRequest: {
          '@_version': '1.0',
          RequestTimestamp: now.toISOString(),
          MessageIdentifier: now.getTime(),
          PreviewInterval: `PT${BOARD_WINDOW_MINUTES}M`,
          MonitoringRef: location.code,
          MaximumStopVisits: MAX_VISIT_COUNT,
        },
      },
    },
  });
  return { method: 'POST', url, headers, body };
}
