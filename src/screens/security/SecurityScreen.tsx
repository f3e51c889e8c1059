import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useListPasskeysQuery } from '../../api';
import {
  Card,
  CardsSkeleton,
  EmptyState,
  IconTile,
  ListGroup,
  ListRow,
  QueryView,
  ScreenHeader,
  ScrollScreen,
  SectionLabel,
  Text,
} from '../../components';
import { useCurrentUser } from '../../store';
import { AddPasskeyButton } from './AddPasskeyButton';
import { PasskeyList } from './PasskeyList';
import { SignOutEverywhereSection } from './SignOutEverywhereSection';
import { usePasskeySupport } from './usePasskeySupport';

export function SecurityScreen(): ReactElement {
  const { email } = useCurrentUser();
  const isSupported = usePasskeySupport();
  const query = useListPasskeysQuery();
  // A phone that cannot add passkeys can still remove those of other phones.
  const hasPasskeySection = isSupported || !!query.data?.items.length;

  return (
    <ScrollScreen
      header={<ScreenHeader title="Sign-in and security" />}
      footer={isSupported && <AddPasskeyButton />}
    >
      <ListGroup>
        <ListRow
          title="Code by e-mail"
          subtitle={email}
          leading={<IconTile icon={Mail} tone="info" />}
        />
      </ListGroup>
      {hasPasskeySection && (
        <>
          <SectionLabel title="Passkeys" />
          <QueryView
            query={query}
            skeleton={<CardsSkeleton heights={[68]} />}
            isCompact
          >
            {({ items }) => (
              <>
                {items.length === 0 && <PasskeysEmptyState />}
                <PasskeyList passkeys={items} />
              </>
            )}
          </QueryView>
          <Text variant="caption" color="textMuted">
            Anyone who can unlock a phone can use its passkey, so don’t add one
            on a shared phone.
          </Text>
        </>
      )}
      <SignOutEverywhereSection />
    </ScrollScreen>
  );
}

function PasskeysEmptyState(): ReactElement {
  return (
    <Card>
      <EmptyState
        isCompact
        icon={KeyRound}
        title="Sign in without a code"
        message="A passkey signs you in with your face, fingerprint or screen lock."
      />
    </Card>
  );
}
