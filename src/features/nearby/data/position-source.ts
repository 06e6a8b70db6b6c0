import { SECOND_MS } from '@rightaway/contract';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { type Err, err, ok } from 'neverthrow';
import * as z from 'zod';

import type { PositionFailure, PositionSource } from '../domain/position';
import { waitWithTimeout } from '../domain/wait-with-timeout';

export const POSITION_TIMEOUT_MS = 15 * SECOND_MS;

const POSITION_OPTIONS = {
  accuracy: Accuracy.High,
  // Android would otherwise ask the user to enable Google's network location.
  mayShowUserSettingsDialog: false,
  // On web, expo-location otherwise accepts a cached position of any age.
  maximumAge: 0,
};

/** A browser's `GeolocationPositionError` with the code `PERMISSION_DENIED`. */
const permissionErrorSchema = z.object({ code: z.literal(1) });

function mapPositionError(error: unknown): Err<never, PositionFailure> {
  return err(
    permissionErrorSchema.safeParse(error).success
      ? 'permissionDenied'
      : 'positionUnavailable'
  );
}

export const positionSource: PositionSource = {
  async checkAccess({ shouldPrompt }) {
    try {
      // iOS reports a denied permission while location services are off.
      if (!(await hasServicesEnabledAsync())) return err('servicesDisabled');
      const { status } = await (shouldPrompt
        ? requestForegroundPermissionsAsync()
        : getForegroundPermissionsAsync());
      return status === PermissionStatus.GRANTED
        ? ok()
        : err('permissionDenied');
    } catch (error) {
      return mapPositionError(error);
    }
  },
  async readPosition() {
    try {
      const fix = await waitWithTimeout(
        getCurrentPositionAsync(POSITION_OPTIONS),
        POSITION_TIMEOUT_MS
      );
      if (fix === undefined) return err('positionUnavailable');
      const { latitude: lat, longitude: lon, accuracy } = fix.coords;
      return ok({ lat, lon, accuracyMetres: accuracy ?? 0 });
    } catch (error) {
      return mapPositionError(error);
    }
  },
};
