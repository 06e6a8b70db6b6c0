export const errors = {
  offline: 'Can’t reach Rightaway. Check your connection.',
  timeout: 'Rightaway took too long to answer. Check your signal.',
  unexpectedResponse:
    'The network sent an unexpected reply. You may need to sign in to Wi-Fi.',
  serverFailure: 'Rightaway is having trouble. Try again shortly.',
  invalidRequest: 'Rightaway couldn’t understand that request.',
  unsupportedRequest: 'That isn’t available for this stop.',
  unknownLocation: 'This stop is no longer served.',
  serviceExpired: 'Live updates have ended',
  rateLimited: 'Too many requests from your network. Try again in a minute.',
  feedFailure: 'The live data provider isn’t answering.',
  feedNotConfigured: 'Live data isn’t connected for this yet.',
  feedQuotaExceeded: 'The live data provider’s limit has been reached.',
  storageReadFailed: 'Couldn’t read what’s saved on this device.',
  storageWriteFailed:
    'Couldn’t save that. Check that your device has free space.',
  cacheWriteFailed:
    'Couldn’t keep this board for offline use. Check that your device has free space.',
  storageUnreadable: 'Some saved data was damaged. A copy of it has been kept.',
  alreadySaved: 'Already saved',
  savedStopLimit: 'You can save up to 20 stops. Delete one in Edit first.',
  savedRouteLimit: 'You can save up to 20 routes. Delete one first.',
  indexUnavailable: 'Couldn’t load the list of stations, stops and airports.',
} as const;
