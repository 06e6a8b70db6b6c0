import type { Location } from '@rightaway/contract';

import type { LocationSource } from '../../location-source';
import type { TableFormat } from '../csv/read-table';
import { airportsFormat } from './airports';
import { naptanFormat } from './naptan';
import { stationsFormat } from './stations';
import { translinkStationsFormat, translinkStopsFormat } from './translink';

export const SOURCE_FORMATS: Record<LocationSource, TableFormat<Location>> = {
  stations: stationsFormat,
  airports: airportsFormat,
  'translink-stations': translinkStationsFormat,
  'translink-stops': translinkStopsFormat,
  naptan: naptanFormat,
};
