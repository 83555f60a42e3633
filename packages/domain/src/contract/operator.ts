import { z } from 'zod';
import type { Endpoints } from './endpoint';
import { providerProfile } from './providers';
import { id, note } from './values';

export const DECISIONS = ['verified', 'rejected', 'withdrawn'] as const;

export const operatorEndpoints = {
  reviewProvider: {
    method: 'POST',
    path: '/operator/providers/:userId/review',
    access: 'operator',
    summary: 'Verify, reject or withdraw; 409 if the application is no longer that version',
    params: z.object({ userId: id }),
    body: z.object({
      decision: z.enum(DECISIONS),
      reason: note.optional(),
      version: z.int32().optional(),
    }),
    reply: providerProfile,
  },
} as const satisfies Endpoints;
