import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { getErrorMessage, useDeletePasskeyMutation } from '../../api';
import type { Passkey } from '../../api';
import {
  ConfirmSheet,
  IconButton,
  IconHalo,
  IconTile,
  ListGroup,
  ListRow,
  useToast,
} from '../../components';
import { joinDetails, useFormatters } from '../../utils';

export function PasskeyList({
  passkeys,
}: {
  passkeys: Passkey[];
}): ReactElement {
  const toast = useToast();
  const { formatShortDate, getLocalDate } = useFormatters();
  const [deletePasskey, deletion] = useDeletePasskeyMutation();
  const [selected, setSelected] = useState<Passkey | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function describePasskey({ createdAt, lastUsedAt }: Passkey): string {
    return joinDetails(
      `Added ${formatShortDate(getLocalDate(createdAt))}`,
      lastUsedAt
        ? `used ${formatShortDate(getLocalDate(lastUsedAt))}`
        : 'not used yet',
    );
  }

  function openSheet(passkey: Passkey): void {
    deletion.reset();
    setSelected(passkey);
    setIsSheetVisible(true);
  }

  async function removePasskey({ id }: Passkey): Promise<void> {
    const { error } = await deletePasskey({ id });
    if (!error) {
      setIsSheetVisible(false);
      toast.showSuccess('Passkey removed');
    }
  }

  return (
    <>
      {passkeys.length > 0 && (
        <ListGroup>
          {passkeys.map(passkey => (
            <ListRow
              key={passkey.id}
              title={passkey.name}
              subtitle={describePasskey(passkey)}
              leading={<IconTile icon={KeyRound} tone="accent" />}
              action={
                <IconButton
                  icon={Trash}
                  label={`Remove the passkey of ${passkey.name}`}
                  onPress={() => openSheet(passkey)}
                />
              }
            />
          ))}
        </ListGroup>
      )}
      <ConfirmSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        illustration={<IconHalo icon={KeyRound} tone="danger" size={56} />}
        title="Remove this passkey?"
        message={`The passkey of ${selected?.name} will stop working. You can still sign in with a code.`}
        confirmLabel="Remove passkey"
        isDestructive
        isLoading={deletion.isLoading}
        errorMessage={deletion.error && getErrorMessage(deletion.error)}
        onConfirm={() => selected && removePasskey(selected)}
      />
    </>
  );
}
