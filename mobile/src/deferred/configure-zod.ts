import * as z from 'zod';

// By default zod compiles object schemas with `new Function`, which the web app's content security
// policy forbids. This must run before the first schema is created.
z.config({ jitless: true });
