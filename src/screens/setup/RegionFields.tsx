import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { z } from 'zod/v3';
import { SelectField } from '../../components';
import {
  getRegionDefaults,
  inferRegion,
  listCountryOptions,
  listCurrencyOptions,
  listTimeZoneOptions,
} from './regions';
import type { Region } from './regions';

export const regionSchema = z.object({
  countryCode: z.string().min(1, 'Choose a country.'),
  currency: z.string().min(1, 'Choose a currency.'),
  timezone: z.string().min(1, 'Choose a time zone.'),
});

/** The country, currency and time zone of the enclosing `FormProvider`. */
export function RegionFields({
  isFixed = false,
}: {
  isFixed?: boolean;
}): ReactElement {
  const { control, formState, setValue } = useFormContext<Region>();
  const countryCode = useWatch({ control, name: 'countryCode' });
  const initialZone = formState.defaultValues?.timezone ?? '';
  const countryOptions = useMemo(listCountryOptions, []);
  const currencyOptions = useMemo(listCurrencyOptions, []);
  const timeZoneOptions = useMemo(
    () => listTimeZoneOptions(countryCode),
    [countryCode],
  );

  function setRegion(region: Region): void {
    for (const [name, value] of Object.entries(region)) {
      setValue(name as keyof Region, value, {
        shouldDirty: true,
        shouldValidate: formState.isSubmitted,
      });
    }
  }

  return (
    <>
      <SelectField
        control={control}
        name="countryCode"
        label="Country"
        placeholder="Choose"
        hint="Phone numbers without a + are read as this country’s."
        options={countryOptions}
        isDisabled={isFixed}
        onSelect={code =>
          code !== countryCode &&
          setRegion(getRegionDefaults(code, initialZone))
        }
      />
      <SelectField
        control={control}
        name="currency"
        label="Currency"
        placeholder="Choose"
        options={currencyOptions}
        isDisabled={isFixed}
      />
      <SelectField
        control={control}
        name="timezone"
        label="Time zone"
        placeholder="Choose"
        hint="Country, currency and time zone are fixed after the first payment or check-in."
        options={timeZoneOptions}
        isDisabled={isFixed}
        onSelect={zone => countryCode === '' && setRegion(inferRegion(zone))}
      />
    </>
  );
}
