import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import {
  applySaveError,
  omitPlaceholder,
  useCreateDeviceMutation,
  useRotateDeviceKeyMutation,
  useUpdateDeviceMutation,
} from '../../api';
import type { Device, DeviceDirection } from '../../api';
import {
  Button,
  ChoiceField,
  FormScreen,
  ScreenHeader,
  TextField,
  useDiscardGuard,
  useToast,
} from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import { useSelectedBranch } from '../../store';
import { createUuid, MAX_NAME_LENGTH } from '../../utils';
import { BranchField } from '../branches/BranchField';
import { deviceFormSchema, MAX_SERIAL_NUMBER_LENGTH } from './deviceFormSchema';
import type { DeviceFormOutput } from './deviceFormSchema';
import { DeviceKeySheet } from './DeviceKeySheet';
import { DIRECTIONS } from './deviceLabels';
import { DeviceQueryScreen } from './DeviceQueryScreen';
import { useDevice } from './useDevices';

const PROTOCOL_OPTIONS = [
  { value: 'adms', label: 'ZKTeco or eSSL' },
  { value: 'json', label: 'Other' },
];
const PROTOCOL_HINTS = {
  adms: 'Or any brand with an ADMS or Cloud Server menu.',
  json: 'For a terminal or turnstile that an installer connects with a key.',
};
const DIRECTION_OPTIONS = Object.entries(DIRECTIONS).map(
  ([value, { label }]) => ({ value: value as DeviceDirection, label }),
);
const FIELD_MESSAGES = {
  serialNumber: 'A terminal with this serial number is already registered.',
};

export function DeviceFormScreen({
  route,
}: RootScreenProps<'DeviceForm'>): ReactElement {
  const deviceId = route.params?.deviceId;
  return deviceId === undefined ? (
    <DeviceForm />
  ) : (
    <EditDeviceScreen deviceId={deviceId} />
  );
}

function EditDeviceScreen({ deviceId }: { deviceId: string }): ReactElement {
  return (
    <DeviceQueryScreen query={omitPlaceholder(useDevice(deviceId))}>
      {device => <DeviceForm device={device} />}
    </DeviceQueryScreen>
  );
}

function DeviceForm({ device }: { device?: Device }): ReactElement {
  const navigation = useNavigation();
  const toast = useToast();
  const selectedBranch = useSelectedBranch();
  const [id] = useState(() => device?.id ?? createUuid());
  const [deviceKey, setDeviceKey] = useState<string | null>(null);
  const [createDevice] = useCreateDeviceMutation();
  const [updateDevice] = useUpdateDeviceMutation();
  const [rotateKey] = useRotateDeviceKeyMutation();
  const form = useForm<DeviceFormOutput>({
    resolver: zodResolver(deviceFormSchema),
    defaultValues: {
      name: device?.name ?? '',
      protocol: device?.serialNumber === null ? 'json' : 'adms',
      serialNumber: device?.serialNumber ?? '',
      branchId: device?.branchId ?? selectedBranch.id,
      direction: device?.direction ?? 'both',
    },
  });
  const { control, formState } = form;
  const guard = useDiscardGuard(formState.isDirty);
  const [protocol, direction] = useWatch({
    control,
    name: ['protocol', 'direction'],
  });
  const hasSerialField = !device && protocol === 'adms';

  function openDevice(): void {
    guard.allowLeave();
    navigation.dispatch(StackActions.replace('Device', { deviceId: id }));
  }

  async function addDevice(values: DeviceFormOutput): Promise<void> {
    const hasKey = values.protocol === 'json';
    const created = await createDevice({
      createDeviceRequest: {
        id,
        name: values.name,
        branchId: values.branchId,
        direction: values.direction,
        serialNumber: hasKey ? null : values.serialNumber,
      },
    }).unwrap();
    if (!hasKey) {
      toast.showSuccess('Terminal added');
      openDevice();
      return;
    }
    // The reply to a retry has no key, because the key was in the reply that was lost.
    setDeviceKey(
      created.deviceKey ?? (await rotateKey({ id }).unwrap()).deviceKey,
    );
  }

  async function editDevice(values: DeviceFormOutput): Promise<void> {
    await updateDevice({
      id,
      updateDeviceRequest: { name: values.name, direction: values.direction },
    }).unwrap();
    toast.showSuccess('Terminal saved');
    guard.allowLeave();
    navigation.goBack();
  }

  const saveDevice = form.handleSubmit(values =>
    (device ? editDevice : addDevice)(values).catch(error =>
      applySaveError(error, form, FIELD_MESSAGES),
    ),
  );

  return (
    <FormScreen
      header={
        <ScreenHeader
          title={device ? 'Edit terminal' : 'New terminal'}
          leading="close"
        />
      }
      errorMessage={formState.errors.root?.message}
      footer={
        <Button
          label={device ? 'Save changes' : 'Save terminal'}
          isLoading={formState.isSubmitting}
          onPress={saveDevice}
        />
      }
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="Such as Front door"
        autoComplete="off"
        maxLength={MAX_NAME_LENGTH}
        onNext={
          hasSerialField ? () => form.setFocus('serialNumber') : undefined
        }
      />
      {!device && (
        <ChoiceField
          control={control}
          name="protocol"
          label="Brand"
          options={PROTOCOL_OPTIONS}
          hint={PROTOCOL_HINTS[protocol]}
        />
      )}
      {hasSerialField && (
        <TextField
          control={control}
          name="serialNumber"
          label="Serial number"
          hint="On the label on its back, or under Menu › System Info."
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          maxLength={MAX_SERIAL_NUMBER_LENGTH}
        />
      )}
      {!device && <BranchField control={control} name="branchId" />}
      <ChoiceField
        control={control}
        name="direction"
        label="Direction"
        options={DIRECTION_OPTIONS}
        hint={DIRECTIONS[direction].explanation}
      />
      {guard.sheet}
      {deviceKey && (
        <DeviceKeySheet deviceKey={deviceKey} onHidden={openDevice} />
      )}
    </FormScreen>
  );
}
