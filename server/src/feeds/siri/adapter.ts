import { getEffectiveTime } from '@rightaway/contract';

import type { BoardAdapter } from '../adapter.types';
import {
  BOARD_WINDOW_MINUTES,
  getTruncatedWindowMinutes,
} from '../board-window';
import { collectDepartures, type MappedRow } from '../collect-departures';
import {
  buildStopMonitoringRequest,
  MAX_VISIT_COUNT,
  type SiriSettings,
} from './build-request';
import { mapJourney } from './map-journey';
import { parseDelivery } from './parse-delivery';

function hasLiveData(row: MappedRow): boolean {
  return typeof row === 'object' && row.expected !== undefined;
}

/** Buses in Great Britain, from a SIRI Stop Monitoring server. */
export function createSiriAdapter(settings: SiriSettings): BoardAdapter {
  return {
    async fetchBoard(query, sendRequest) {
      const response = await sendRequest(
        buildStopMonitoringRequest(settings, query)
      );
      return response.andThen(parseDelivery).andThen((journeys) => {
        const rows = journeys
          .map((journey) =>
            journey === 'malformed' ? journey : mapJourney(journey, query)
          )
          // Of two visits of one journey, the first in this order is kept.
          .sort((first, second) => +hasLiveData(second) - +hasLiveData(first));
        return collectDepartures(rows).map((board) => ({
          ...board,
          messages: [],
          windowMinutes:
            rows.length < MAX_VISIT_COUNT
              ? BOARD_WINDOW_MINUTES
              : getTruncatedWindowMinutes(
                  board.departures.map(getEffectiveTime),
                  query.now
                ),
        }));
      });
    },
  };
}
