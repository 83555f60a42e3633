import { z } from 'zod';

// The page's security policy forbids compiling code. Schemas read this when they are made.
z.config({ jitless: true });
