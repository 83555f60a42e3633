import type * as en from '../en';

export const onboarding: typeof en.onboarding = {};
