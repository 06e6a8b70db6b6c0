import { getEffectiveTime } from '@rightaway/contract';

import type { BoardAdapter } from '../adapter.types';
import {
  BOARD_WINDOW_MINUTES,
  getTruncatedWindowMinutes,
} from '../board-window';
import { collectDepartures } from '../collect-departures';
import {
  buildStopMonitoringRequest,
  MAX_VISIT_COUNT,
  type SiriSettings,
} from './build-request';
import { mapJourneys } from './map-journeys';
import { parseDelivery } from './parse-delivery';

/** Buses in Great Britain, from a SIRI Stop Monitoring server. */
export function createSiriAdapter(settings: SiriSettings): BoardAdapter {
  return {
    async fetchBoard(query, sendRequest) {
      const response = await sendRequest(
        buildStopMonitoringRequest(settings, query)
      );
      return response.andThen(parseDelivery).andThen((journeys) =>
        collectDepartures(mapJourneys(journeys, query)).map((board) => ({
          ...board,
          messages: [],
          windowMinutes:
            journeys.length < MAX_VISIT_COUNT
              ? BOARD_WINDOW_MINUTES
              : getTruncatedWindowMinutes(
                  board.departures.map(getEffectiveTime),
                  query.now
                ),
        }))
      );
    },
  };
}
