import { z } from 'zod/v3';
import { zDeviceDirection } from '../../api/generated/zod.gen';
import { createTextInputSchema, MAX_NAME_LENGTH } from '../../utils';

export const MAX_SERIAL_NUMBER_LENGTH = 64;
const SERIAL_NUMBER_PATTERN = /^[!-~]+$/;

export const deviceFormSchema = z
  .object({
    name: createTextInputSchema(MAX_NAME_LENGTH, 'Name it after where it is.'),
    protocol: z.enum(['adms', 'json']),
    serialNumber: z.string().trim(),
    branchId: z.string(),
    direction: zDeviceDirection,
  })
  .refine(
    ({ protocol, serialNumber }) =>
      protocol === 'json' || SERIAL_NUMBER_PATTERN.test(serialNumber),
    {
      path: ['serialNumber'],
      message: 'Enter the serial number, without spaces.',
    },
  );

export type DeviceFormOutput = z.output<typeof deviceFormSchema>;
