import * as z from 'zod';

/** An ISO 8601 instant with `Z` or a UTC offset. */
export const instantSchema = z.iso.datetime({ offset: true });

/** `HH:mm` in Europe/London. For display only; compute with instants. */
export const clockTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
