import * as z from 'zod';

// Runs before any schema exists: zod otherwise compiles parsers with
// `new Function`, which the content security policy forbids.
z.config({ jitless: true });
