import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Banner, Button, DataCard, Sheet, Text } from '../../components';
import { useServices } from '../../services';
import { formatKeyFile } from './setupInstructions';

interface DeviceKeySheetProps {
  deviceKey: string;
  onHidden: () => void;
}

/** Opens when mounted. */
export function DeviceKeySheet({
  deviceKey,
  onHidden,
}: DeviceKeySheetProps): ReactElement {
  const { fileSharing, serverUrl } = useServices();
  const [isVisible, setIsVisible] = useState(true);
  const [errorMessage, setErrorMessage] = useState<string>();
  const closeSheet = (): void => setIsVisible(false);

  function shareKey(): void {
    setErrorMessage(undefined);
    fileSharing
      .shareTextFile({
        content: formatKeyFile(serverUrl, deviceKey),
        fileName: 'terminal-key.txt',
        mimeType: 'text/plain',
      })
      .catch(() =>
        setErrorMessage(
          'Couldn’t share it. Press and hold the key to copy it.',
        ),
      );
  }

  return (
    <Sheet
      isVisible={isVisible}
      title="Terminal key"
      errorMessage={errorMessage}
      onClose={closeSheet}
      onHidden={onHidden}
      footer={
        <>
          <Button
            label="Share with the installer"
            icon={Share}
            onPress={shareKey}
          />
          <Button
            label="I’ve saved it"
            variant="secondary"
            onPress={closeSheet}
          />
        </>
      }
    >
      <DataCard>
        <Text selectable variant="heading" align="center" testID="device-key">
          {deviceKey}
        </Text>
      </DataCard>
      <Banner
        message="It is shown only once"
        detail="Anyone with this key can record visits. If it is lost or leaked, replace it."
      />
    </Sheet>
  );
}
