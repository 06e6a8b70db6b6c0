import type { Request } from '@playwright/test';

const PARAMETERS_BY_PATH: Record<string, string[]> = {
  '/board': ['locationId', 'mode', 'callingPointCode'],
  '/service': ['serviceId', 'mode'],
  '/nearby': ['lat', 'lon', 'radius'],
  '/journeys': ['from', 'to', 'time', 'timeType'],
  '/locations/index': ['since'],
};

/** Chromium's own headers, and the two that the app sets. */
const ALLOWED_HEADER =
  /^(accept(-\w+)?|origin|referer|sec-.+|upgrade-insecure-requests|user-agent|cache-control|content-type)$/;

/** Lists whatever `request` carries beyond the documented headers and parameters. */
export function listPrivacyFaults(
  request: Request,
  ownOrigin: string
): string[] {
  const { origin, pathname, searchParams } = new URL(request.url());
  if (origin !== ownOrigin) return [`Request to ${origin}`];
  if (request.isNavigationRequest()) return [];
  const parameterNames = [
    ...searchParams.keys(),
    ...Object.keys(request.postDataJSON() ?? {}),
  ];
  return [
    ...parameterNames.filter(
      (name) => !PARAMETERS_BY_PATH[pathname]?.includes(name)
    ),
    ...Object.keys(request.headers()).filter(
      (name) => !ALLOWED_HEADER.test(name)
    ),
  ].map((name) => `${pathname} carries ${name}`);
}
