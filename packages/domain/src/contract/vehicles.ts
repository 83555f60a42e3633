import { z } from 'zod';

export const CAR_CLASSES = ['economy', 'comfort', 'van', 'custom'] as const;
export type CarClass = (typeof CAR_CLASSES)[number];

export const CUSTOM_TYPES = [
  'wheelchair_accessible',
  'estate',
  'pet_friendly',
  'executive',
] as const;
export type CustomType = (typeof CUSTOM_TYPES)[number];

export const TRANSMISSIONS = ['manual', 'automatic'] as const;
export type Transmission = (typeof TRANSMISSIONS)[number];

export const vehicle = z.object({
  make: z.string(),
  model: z.string(),
  colour: z.string(),
  plate: z.string(),
  carClass: z.enum(CAR_CLASSES),
  customType: z.enum(CUSTOM_TYPES).nullable(),
  seats: z.int(),
});
export type Vehicle = z.output<typeof vehicle>;
