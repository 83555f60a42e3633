import { accountEndpoints as endpoints } from '@dlt/domain/contract/accounts';
import { languageOf } from '../../http/language';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { deleteAccount } from './deletion';
import { exportData } from './export';
import { changePreferences, preferencesOf, profileOf, saveProfile } from './profile';

export const accountsFeature: Feature = {
  routes: [
    route(endpoints.getMe, ({ ctx, actor }) => profileOf(ctx, actor)),
    route(endpoints.putMe, ({ ctx, actor, body, request }) =>
      saveProfile(ctx, actor, body, languageOf(request)),
    ),
    route(endpoints.deleteMe, ({ ctx, actor }) => deleteAccount(ctx, actor)),
    route(endpoints.exportMyData, ({ ctx, actor }) => exportData(ctx, actor)),
    route(endpoints.getPreferences, ({ ctx, actor }) => preferencesOf(ctx, actor)),
    route(endpoints.changePreferences, ({ ctx, actor, body }) =>
      changePreferences(ctx, actor, body),
    ),
  ],
};
