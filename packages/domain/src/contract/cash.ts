import { z } from 'zod';
import type { Endpoints } from './endpoint';
import { trip } from './trips';
import { amount, byId } from './values';

export const cashEndpoints = {
  recordCash: {
    method: 'PUT',
    path: '/trips/:id/cash',
    access: 'provider',
    summary: 'Record all the cash received so far for a completed trip',
    params: byId,
    body: z.object({ cashReceived: amount, fareCash: amount.optional() }),
    reply: trip,
  },
} as const satisfies Endpoints;
