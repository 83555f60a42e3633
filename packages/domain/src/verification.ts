import type { LocalDate } from './calendar';
import {
  credentialField,
  type Change,
  type CredentialField,
  type Decision,
} from './contract/operator';
import {
  PHOTOS,
  type Application,
  type ApplicationForm,
  type Credentials,
  type PhotoKind,
  type ProviderKind,
  type ProviderProfile,
  type Standing,
} from './contract/providers';
import { renewalHorizon } from './expiry';

interface Reviewed {
  status: ProviderProfile['status'];
  application?: Pick<Application, 'status'> | null;
}

/** Where a document, or a verification, stands that is good through a given day. */
export function validityOn(
  today: LocalDate,
  validThrough: LocalDate,
): 'verified' | 'expiring' | 'lapsed' {
  if (validThrough < today) return 'lapsed';
  return validThrough <= renewalHorizon(today) ? 'expiring' : 'verified';
}

export function standingOf(
  { status, validThrough, application }: Reviewed & Pick<ProviderProfile, 'validThrough'>,
  today: LocalDate,
): Standing {
  if (status === 'verified' && validThrough) return validityOn(today, validThrough);
  return application?.status ?? status;
}

export function openDecisions({ status, application }: Reviewed): Decision[] {
  const onApplication: Decision[] =
    application?.status === 'pending' ? ['verified', 'rejected'] : [];
  return status === 'verified' ? [...onApplication, 'withdrawn'] : onApplication;
}

export const needsReason = (decision: Decision): boolean => decision !== 'verified';

export const photosFor = (kind: ProviderKind): PhotoKind[] =>
  PHOTOS.filter((photo) => kind === 'instructor' || photo !== 'certificate');

/** The part of a form that needs a review. The price is not in it: that is the instructor's own. */
export function credentialsFrom(form: ApplicationForm, name: string): Credentials {
  const { licenceNo, licenceExpires, insuranceExpires, vehicle, photos } = form;
  const teaching = form.kind === 'instructor' ? form : undefined;
  return {
    name,
    licenceNo,
    licenceExpires,
    insuranceExpires,
    certificateNo: teaching?.certificateNo ?? null,
    certificateExpires: teaching?.certificateExpires ?? null,
    transmission: teaching?.transmission ?? null,
    vehicle: {
      ...vehicle,
      customType: (vehicle.carClass === 'custom' && vehicle.customType) || null,
    },
    photos: { certificate: null, ...photos },
  };
}

export function fieldsOf({
  vehicle,
  photos,
  ...typed
}: Credentials): Record<CredentialField, Change['before']> {
  return { ...typed, ...vehicle, ...photos };
}

/** Each field that differs from an earlier version, with its value in the first such version. */
export function changesSince(earlier: Credentials[], latest: Credentials): Change[] {
  const versions = earlier.map(fieldsOf);
  const now = fieldsOf(latest);
  return credentialField.options.flatMap((field) => {
    const differing = versions.find((version) => version[field] !== now[field]);
    return differing ? { field, before: differing[field] } : [];
  });
}

export const areSame = (a: Credentials, b: Credentials): boolean =>
  changesSince([a], b).length === 0;
