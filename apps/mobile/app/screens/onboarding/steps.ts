import type { PhotoKind, ProviderKind } from '@dlt/domain/contract/providers';
import { photosFor } from '@dlt/domain/verification';
import type { Path } from 'react-hook-form';
import type { TypedApplication } from './typedApplication';

/** Between the first and the last, each step is one photo and what is typed about it. */
export type Step = 'role' | PhotoKind | 'check';

export const FIELDS_BY_STEP: Record<Step, Path<TypedApplication>[]> = {
  role: ['kind'],
  portrait: ['photos.portrait'],
  licence: ['licenceNo', 'licenceExpires', 'photos.licence'],
  certificate: ['certificateNo', 'certificateExpires', 'photos.certificate', 'hourlyPrice'],
  insurance: ['insuranceExpires', 'photos.insurance'],
  vehicle: ['vehicle', 'transmission', 'photos.vehicle'],
  check: [],
};

export const stepsFor = (kind: ProviderKind): Step[] => ['role', ...photosFor(kind), 'check'];
