import type { FamilyLink } from '@dlt/domain/contract/family';
import { SECOND } from '@dlt/domain/time';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Empty } from '@/components/Empty';
import { Column } from '@/components/Layout';
import { Loaded } from '@/components/Loaded';
import { LocationHelp } from '@/components/LocationHelp';
import { Screen } from '@/components/Screen';
import { Sheet } from '@/components/Sheet';
import { Heading } from '@/components/Text';
import { useListFamilyLinksQuery } from '@/store/family';
import { ReceivedInvitation, SentInvitation } from './InvitationCards';
import { InviteForm } from './InviteForm';
import { OwnerCard, ViewerCard } from './PersonCards';

// An invitation or a pause sends no notification, so the list asks while it is in view.
const REFRESH_INTERVAL = 5 * SECOND;

/** By my side of the link, and then its status. */
const CARDS = {
  viewer: { invited: ReceivedInvitation, accepted: OwnerCard },
  owner: { invited: SentInvitation, accepted: ViewerCard },
};

export function FamilyScreen(): ReactNode {
  const { t } = useTranslation();
  const [inviting, setInviting] = useState(false);
  const links = useListFamilyLinksQuery(undefined, {
    pollingInterval: useIsFocused() ? REFRESH_INTERVAL : 0,
    skipPollingIfUnfocused: true,
  });

  return (
    <Screen
      title={t('shell.tabs.Family')}
      footer={
        <Button
          online
          icon="person-add-outline"
          label={t('family.invite.action')}
          onPress={() => setInviting(true)}
        />
      }
    >
      <Loaded query={links}>
        {({ items }) =>
          items.length === 0 ? (
            <Empty icon="people-outline" message={t('family.empty')} />
          ) : (
            <Column gap={24}>
              <Section side="owner" links={items} />
              <Section side="viewer" links={items} />
            </Column>
          )
        }
      </Loaded>
      <Sheet
        firm
        open={inviting}
        onClose={() => setInviting(false)}
        title={t('family.invite.action')}
      >
        <InviteForm onInvited={() => setInviting(false)} />
      </Sheet>
    </Screen>
  );
}

function Section({ side, links }: { side: FamilyLink['side']; links: FamilyLink[] }): ReactNode {
  const { t } = useTranslation();
  const cards = Object.entries(CARDS[side]).flatMap(([status, LinkCard]) =>
    links
      .filter((link) => link.side === side && link.status === status)
      .map((link) => <LinkCard key={link.id} link={link} />),
  );
  if (cards.length === 0) return null;

  return (
    <Column>
      <Heading>{t(`family.sections.${side}`)}</Heading>
      {side === 'owner' && <LocationHelp purpose="sharing" />}
      {cards}
    </Column>
  );
}
