import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useState } from 'react';

import { AppText } from '@/core/components/app-text';
import type { ButtonProps } from '@/core/components/button';
import { MessageView } from '@/core/components/message-view';
import { ModalDialog } from '@/core/components/modal-dialog';
import { strings } from '@/core/i18n/strings';
import { useDependencies } from '@/dependencies';

import type { NearbyFailure } from '../../stores/nearby-store';

const FAILURE_ICONS: Readonly<Record<NearbyFailure, LucideIcon>> = {
  permissionDenied: MapPinOff,
  servicesDisabled: MapPinOff,
  positionUnavailable: LocateOff,
  stopsUnavailable: WifiOff,
};

export const SEARCH_ACTION: ButtonProps = {
  label: strings.nearby.searchInstead,
  icon: Search,
  onPress: () => router.replace('/search'),
};

interface NearbyFailureViewProps {
  readonly failure: NearbyFailure;
  readonly onRetry: () => void;
}

export function NearbyFailureView({
  failure,
  onRetry,
}: NearbyFailureViewProps): ReactNode {
  const { openSettings } = useDependencies().locationSettings;
  const [areInstructionsOpen, setAreInstructionsOpen] = useState(false);

  const primaryAction: ButtonProps =
    failure === 'permissionDenied' || failure === 'servicesDisabled'
      ? {
          label: strings.nearby.openSettings,
          icon: Settings,
          onPress: () =>
            openSettings
              ? void openSettings(failure)
              : setAreInstructionsOpen(true),
        }
      : { label: strings.common.retry, icon: RotateCw, onPress: onRetry };

  function closeInstructions(): void {
    setAreInstructionsOpen(false);
    onRetry();
  }

  return (
    <>
      <MessageView
        icon={FAILURE_ICONS[failure]}
        {...strings.nearby.failures[failure]}
        actions={[primaryAction, SEARCH_ACTION]}
      />
      {areInstructionsOpen && (
        <ModalDialog
          title={strings.nearby.instructionsTitle}
          actions={[{ label: strings.common.done, onPress: closeInstructions }]}
          onClose={closeInstructions}
        >
          {strings.nearby.instructions.map((step, index) => (
            <AppText key={step}>{`${index + 1}. ${step}`}</AppText>
          ))}
        </ModalDialog>
      )}
    </>
  );
}
