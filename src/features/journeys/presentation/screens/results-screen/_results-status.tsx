import { router } from 'expo-router';
import RouteOff from 'lucide-react-native/icons/route-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ButtonProps } from '@/core/components/button';
import { LoadingRows } from '@/core/components/loading-rows';
import { Message } from '@/core/components/message-view';
import { type ErrorMessageKey, getErrorText } from '@/core/errors/app-error';
import { strings } from '@/core/i18n/strings';
import { useAnnouncement } from '@/core/use-announcement';

import type { JourneySearchState } from '../../stores/journey-search-store';

/** Refusals that a retry would only repeat. */
const PERMANENT_ERROR_TEXTS: Partial<Record<ErrorMessageKey, string>> = {
  unknownLocation: strings.journeys.unknownStation,
  unsupportedRequest: strings.journeys.problems.northern_ireland,
};

const CHANGE_JOURNEY_BUTTON: ButtonProps = {
  label: strings.journeys.changeJourney,
  onPress: () => router.dismissTo('/planner'),
};

const PLAN_FOR_NOW_BUTTON: ButtonProps = {
  label: strings.journeys.planForNow,
  onPress: () => router.setParams({ time: undefined, timeType: 'depart' }),
};

function ResultsFailure({
  message,
  action,
}: {
  readonly message: string;
  readonly action: ButtonProps;
}): ReactNode {
  useAnnouncement(message);
  return (
    <View role="alert" aria-live="polite">
      <Message
        icon={TriangleAlert}
        title={strings.journeys.searchFailed}
        message={message}
        actions={[action]}
      />
    </View>
  );
}

interface ResultsStatusProps {
  readonly state: JourneySearchState;
  readonly onRetry: () => void;
}

/** What the list shows while it has no options. */
export function ResultsStatus({
  state,
  onRetry,
}: ResultsStatusProps): ReactNode {
  switch (state.status) {
    case 'loading':
      return <LoadingRows />;
    case 'ready':
      return (
        <Message
          icon={RouteOff}
          title={strings.journeys.noJourneys}
          message={strings.journeys.noJourneysHint}
          actions={[CHANGE_JOURNEY_BUTTON]}
        />
      );
    case 'invalid':
      return (
        <ResultsFailure
          message={strings.journeys.problems[state.problem]}
          action={
            state.problem === 'earlier_day'
              ? PLAN_FOR_NOW_BUTTON
              : CHANGE_JOURNEY_BUTTON
          }
        />
      );
    case 'failed': {
      const permanentText = PERMANENT_ERROR_TEXTS[state.error.messageKey];
      return permanentText === undefined ? (
        <ResultsFailure
          message={getErrorText(state.error)}
          action={{ label: strings.common.retry, onPress: onRetry }}
        />
      ) : (
        <ResultsFailure
          message={permanentText}
          action={CHANGE_JOURNEY_BUTTON}
        />
      );
    }
  }
}
