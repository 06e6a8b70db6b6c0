/** National Rail's Live Departure Board Web Service (LDBWS), as JSON. */
export { createLdbwsBoardAdapter } from './board-adapter';
export { createLdbwsServiceAdapter } from './service-adapter';
