import Cable from 'lucide-react-native/icons/cable';
import { useState } from 'react';
import type { ReactElement } from 'react';
import type { Device } from '../../api';
import { IconTile, ListRow, Sheet } from '../../components';
import { SETUP_TITLE, SetupSteps } from './SetupSteps';

/** Keeps the steps at hand once a device has connected. */
export function SetupStepsRow({ device }: { device: Device }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={SETUP_TITLE}
        subtitle="After a reset, or for a new installer"
        leading={<IconTile icon={Cable} tone="teal" />}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title={SETUP_TITLE}
        subtitle={device.name}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <SetupSteps device={device} />
      </Sheet>
    </>
  );
}
