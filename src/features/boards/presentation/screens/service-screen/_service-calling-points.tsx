import type { CallingPoint, TrainService } from '@rightaway/contract';
import Info from 'lucide-react-native/icons/info';
import Split from 'lucide-react-native/icons/split';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { Notice } from '@/core/components/notice';
import { SectionHeading } from '@/core/components/section-heading';
import { strings } from '@/core/i18n/strings';

import {
  formatCallStatus,
  formatTrainPosition,
} from '../../../domain/describe-calling-points';
import type { RowStatus } from '../../../domain/describe-departure';
import { useIsStale } from '../../stores/use-freshness';
import {
  ServiceTimelinePosition,
  ServiceTimelineRow,
} from './_service-timeline-row';

const text = strings.services;

interface CallingPointListProps {
  readonly label: string;
  readonly points: readonly CallingPoint[];
  readonly isStale: boolean;
  readonly boardingIndex?: number;
  readonly positionIndex?: number;
  readonly positionText?: string;
}

function getCallStatus(
  { isCancelled, passed, isDelayed }: CallingPoint,
  isStale: boolean
): RowStatus {
  if (isCancelled) return 'cancelled';
  if (passed || isStale) return 'past';
  return isDelayed ? 'delayed' : 'normal';
}

function CallingPointList({
  label,
  points,
  isStale,
  boardingIndex = -1,
  positionIndex,
  positionText,
}: CallingPointListProps): ReactNode {
  return (
    <View role="list" aria-label={label}>
      {points.map((point, index) => (
        <Fragment key={index}>
          <ServiceTimelineRow
            time={point.scheduled}
            title={point.name}
            detail={formatCallStatus(point, {
              isArrival: index > boardingIndex,
            })}
            spokenSuffix={
              index === boardingIndex ? text.boardingStation : undefined
            }
            status={getCallStatus(point, isStale)}
            isHighlighted={index === boardingIndex}
            isFirst={index === 0}
            isLast={index === points.length - 1}
          />
          {index === positionIndex &&
            index < points.length - 1 &&
            positionText !== undefined && (
              <ServiceTimelinePosition text={positionText} />
            )}
        </Fragment>
      ))}
    </View>
  );
}

interface ServiceCallingPointsProps {
  readonly service: TrainService;
  readonly isUpdating: boolean;
}

export function ServiceCallingPoints({
  service,
  isUpdating,
}: ServiceCallingPointsProps): ReactNode {
  const isStale = useIsStale(service.fetchedAt);
  const isPositionCurrent = !isStale && isUpdating;
  if (service.callingPoints.length === 0)
    return <Notice icon={Info} title={text.noCallingPoints} />;
  const dividingStation = service.portions[0]?.callingPoints[0];
  return (
    <>
      {dividingStation && (
        <Notice
          icon={Split}
          title={text.divides(dividingStation.name)}
          message={text.dividesMessage}
        />
      )}
      <CallingPointList
        label={text.callingPoints}
        points={service.callingPoints}
        isStale={isStale}
        boardingIndex={service.boardingIndex}
        positionIndex={service.trainPosition?.callingPointIndex}
        positionText={
          isPositionCurrent ? formatTrainPosition(service) : undefined
        }
      />
      {service.portions.map(({ callingPoints }, index) => {
        const title = text.portionTo(callingPoints.at(-1)?.name ?? '');
        return (
          <Fragment key={index}>
            <SectionHeading title={title} />
            <CallingPointList
              label={title}
              points={callingPoints}
              isStale={isStale}
            />
          </Fragment>
        );
      })}
    </>
  );
}
