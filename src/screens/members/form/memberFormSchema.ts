import { z } from 'zod/v3';
import type { Member } from '../../../api';
import {
  allowBlankInput,
  createPhoneInputSchema,
  createTextInputSchema,
  emailInputSchema,
  formatPhone,
  MAX_NAME_LENGTH,
} from '../../../utils';
import type { InputSchema } from '../../../utils';
import type { MemberPrefill } from './memberPrefill';

const photoSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('none') }),
  z.object({ kind: z.literal('saved'), photoId: z.string() }),
  z.object({ kind: z.literal('new'), base64: z.string() }),
]);

const baseSchema = z.object({
  name: createTextInputSchema(MAX_NAME_LENGTH, 'Enter the member’s name.'),
  phone: z.string() as InputSchema<string>,
  email: allowBlankInput(emailInputSchema),
  gender: z.enum(['female', 'male', 'other']).nullable(),
  birthDate: allowBlankInput(z.string()),
  emergencyContact: allowBlankInput(createTextInputSchema(MAX_NAME_LENGTH)),
  biometricId: allowBlankInput(createTextInputSchema(32)),
  branchId: z.string(),
  photo: photoSchema,
});

export type PhotoValue = z.output<typeof photoSchema>;
export type MemberFormInput = z.input<typeof baseSchema>;
export type MemberFormOutput = z.output<typeof baseSchema>;

export function createMemberFormSchema(countryCode: string): typeof baseSchema {
  return baseSchema.extend({ phone: createPhoneInputSchema(countryCode) });
}

export function buildMemberFormInput(
  member: Member | undefined,
  defaults: MemberPrefill & { branchId: string },
): MemberFormInput {
  return {
    name: member?.name ?? defaults.name ?? '',
    phone: member ? formatPhone(member.phone) : (defaults.phone ?? ''),
    email: member?.email ?? '',
    gender: member?.gender ?? null,
    birthDate: member?.birthDate ?? '',
    emergencyContact: member?.emergencyContact ?? '',
    biometricId: member?.biometricId ?? defaults.biometricId ?? '',
    branchId: member?.branchId ?? defaults.branchId,
    photo: member?.photoId
      ? { kind: 'saved', photoId: member.photoId }
      : { kind: 'none' },
  };
}
