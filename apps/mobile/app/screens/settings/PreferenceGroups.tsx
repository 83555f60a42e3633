import { NOTIFICATION_TOPICS, type Preferences } from '@dlt/domain/contract/accounts';
import { PICKUP_CODE_DIGITS } from '@dlt/domain/contract/trips';
import { LANGUAGES, type Localized } from '@dlt/domain/language';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { announceFailure } from '@/components/Banner';
import { ChoiceSheet } from '@/components/ChoiceSheet';
import { ListRow } from '@/components/ListRow';
import { SwitchRow } from '@/components/SwitchRow';
import { useChangePreferencesMutation } from '@/store/account';
import { Group } from './Group';

const LANGUAGE_NAMES: Localized = { en: 'English', es: 'Español' };
const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function PreferenceGroups({
  saved,
  refreshing,
}: {
  saved: Preferences;
  refreshing: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const [save, { isLoading, isSuccess, originalArgs }] = useChangePreferencesMutation();
  // A change shows while it is on its way, so that a quick second tap builds on the first.
  const pending = isLoading || (isSuccess && refreshing) ? originalArgs?.body : undefined;
  const { language, mutedTopics, pickupCode } = { ...saved, ...pending };
  const change = (changes: Partial<Preferences>): unknown =>
    save({ body: { ...pending, ...changes } })
      .unwrap()
      .catch(announceFailure);

  return (
    <>
      <Group title={t('settings.notifications.title')} note={t('settings.notifications.note')}>
        {NOTIFICATION_TOPICS.map((topic) => (
          <SwitchRow
            key={topic}
            title={t(`settings.notifications.${topic}.title`)}
            detail={t(`settings.notifications.${topic}.detail`)}
            value={!mutedTopics.includes(topic)}
            onChange={(on) =>
              change({
                mutedTopics: on
                  ? mutedTopics.filter((muted) => muted !== topic)
                  : [...mutedTopics, topic],
              })
            }
          />
        ))}
      </Group>
      <Group title={t('settings.preferences')}>
        <SwitchRow
          title={t('settings.pickupCode.title')}
          detail={t('settings.pickupCode.detail', { digits: PICKUP_CODE_DIGITS })}
          value={pickupCode}
          onChange={(on) => change({ pickupCode: on })}
        />
        <ListRow
          title={t('settings.language')}
          detail={LANGUAGE_NAMES[language]}
          onPress={() => setChoosing(true)}
        />
      </Group>
      <ChoiceSheet
        open={choosing}
        onClose={() => setChoosing(false)}
        label={t('settings.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={(chosen) => change({ language: chosen })}
      />
    </>
  );
}
