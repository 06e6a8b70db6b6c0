import {
  type CallingPoint,
  formatUkTime,
  type TrainService,
} from '@rightaway/contract';

import { strings } from '@/core/i18n/strings';

import { formatEstimate } from './describe-departure';

/** Returns the actual time of a passed call, else the estimate, if any. */
export function formatCallStatus(
  point: CallingPoint,
  { isArrival }: { readonly isArrival: boolean }
): string | undefined {
  if (!point.passed || point.isCancelled) return formatEstimate(point);
  const formatActualTime = isArrival
    ? strings.services.arrived
    : strings.services.left;
  return point.expectedAt && formatActualTime(formatUkTime(point.expectedAt));
}

export function formatTrainPosition({
  callingPoints,
  trainPosition,
}: TrainService): string | undefined {
  if (!trainPosition) return undefined;
  const { callingPointIndex, hasDeparted } = trainPosition;
  const point = callingPoints
    .slice(callingPointIndex + (hasDeparted ? 1 : 0))
    .find(({ isCancelled }) => !isCancelled);
  const formatPosition = hasDeparted
    ? strings.services.headingTo
    : strings.services.standingAt;
  return point && formatPosition(point.name);
}
