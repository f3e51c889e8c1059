import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import type { ReactElement } from 'react';
import {
  getErrorMessage,
  hasErrorCode,
  useApproveDeviceAddressMutation,
} from '../../api';
import type { Device } from '../../api';
import {
  Button,
  Card,
  HeroCard,
  IconHalo,
  Row,
  Stack,
  Text,
  useToast,
} from '../../components';
import { SYNC_STATES } from './deviceLabels';

export function DeviceStatusCard({ device }: { device: Device }): ReactElement {
  const toast = useToast();
  const [approve, { isLoading }] = useApproveDeviceAddressMutation();
  const { title, advice, tone } = SYNC_STATES[device.syncState];
  const { pendingAddress } = device;
  const Container = device.syncState === 'synced' ? HeroCard : Card;

  async function approveAddress(address: string): Promise<void> {
    const { error } = await approve({
      id: device.id,
      approveAddressRequest: { address },
    });
    if (!error) {
      toast.showSuccess('Approved. Its punches arrive within a minute.');
    } else if (hasErrorCode(error, 'invalid_field')) {
      toast.showError('The address has changed again. Check the new one.');
    } else {
      toast.showError(getErrorMessage(error));
    }
  }

  return (
    <Container>
      <Stack gap="base">
        <Row gap="base">
          <IconHalo icon={FingerprintPattern} tone={tone} size={56} />
          <Stack fill gap="xxs" aria-live="polite">
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Text variant="caption" color="textSoft">
              {advice}
            </Text>
          </Stack>
        </Row>
        {pendingAddress && (
          <Button
            label={`Approve ${pendingAddress}`}
            isLoading={isLoading}
            onPress={() => approveAddress(pendingAddress)}
          />
        )}
      </Stack>
    </Container>
  );
}
