import { boards } from './en/boards';
import { common } from './en/common';
import { errors } from './en/errors';
import { journeys } from './en/journeys';
import { locations } from './en/locations';
import { nearby } from './en/nearby';
import { rename } from './en/rename';
import { savedStopsEditor } from './en/saved-stops-editor';
import { services } from './en/services';
import { settings } from './en/settings';

/** The English dictionary. An entry with parameters is a function. */
export const strings = {
  boards,
  common,
  errors,
  journeys,
  locations,
  nearby,
  rename,
  savedStopsEditor,
  services,
  settings,
} as const;
