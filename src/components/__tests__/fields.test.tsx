import { zodResolver } from '@hookform/resolvers/zod';
import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';
import { renderWithProviders } from '../../test-utils';
import { moneyInputSchema } from '../../utils';
import { Button, ChoiceField, DateField, MoneyField, SelectField } from '..';

const schema = z.object({
  price: moneyInputSchema,
  date: z.string(),
  city: z.string(),
  weekdays: z.array(z.number()),
});
const CITIES = [
  'Austin',
  'Berlin',
  'Cairo',
  'Delhi',
  'Lagos',
  'Lima',
  'Oslo',
  'Rome',
  'São Paulo',
].map(city => ({ value: city, label: city }));
const WEEKDAYS = [
  { value: 1, label: 'Mon' },
  { value: 2, label: 'Tue' },
];

function Form({ onSubmit }: { onSubmit: (values: unknown) => void }) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { price: '1', date: '', city: '', weekdays: [1] },
  });
  return (
    <>
      <MoneyField control={control} name="price" label="Price" />
      <DateField control={control} name="date" label="Starts" />
      <SelectField
        control={control}
        name="city"
        label="City"
        options={CITIES}
      />
      <ChoiceField
        control={control}
        name="weekdays"
        label="Weekdays"
        options={WEEKDAYS}
        mode="multiple"
      />
      <Button label="Save" onPress={handleSubmit(values => onSubmit(values))} />
    </>
  );
}

async function renderForm() {
  const onSubmit = jest.fn();
  const { services } = await renderWithProviders(<Form onSubmit={onSubmit} />);
  return { onSubmit, services };
}

function submitForm() {
  return userEvent.press(screen.getByRole('button', { name: 'Save' }));
}

it('submits an amount typed with a decimal comma', async () => {
  const { onSubmit } = await renderForm();

  fireEvent.changeText(screen.getByLabelText('Price'), '12,5');
  await submitForm();

  expect(onSubmit).toHaveBeenCalledWith(
    expect.objectContaining({ price: '12.50' }),
  );
});

it('shows the error of an invalid field and submits nothing', async () => {
  const { onSubmit } = await renderForm();

  fireEvent.changeText(screen.getByLabelText('Price'), '');
  await submitForm();

  expect(screen.getByRole('alert')).toHaveTextContent('Enter an amount.');
  expect(onSubmit).not.toHaveBeenCalled();
});

it('shows the date confirmed in the picker', async () => {
  const { services } = await renderForm();

  fireEvent.press(screen.getByRole('button', { name: 'Starts: Choose' }));
  const [dialogProps] = (services.dateTimePicker.Dialog as jest.Mock).mock
    .lastCall;
  await act(async () => dialogProps.onConfirm('2027-01-31'));

  expect(
    screen.getByRole('button', { name: 'Starts: 31 Jan 2027' }),
  ).toBeOnTheScreen();
});

it('searches a long option list without diacritics', async () => {
  await renderForm();

  fireEvent.press(screen.getByRole('button', { name: 'City: Choose' }));
  fireEvent.changeText(screen.getByLabelText('Search'), 'sao');

  expect(screen.getByRole('radio')).toHaveTextContent('São Paulo');
});

it('toggles the values of a multiple choice', async () => {
  const { onSubmit } = await renderForm();

  await userEvent.press(screen.getByRole('checkbox', { name: 'Tue' }));
  await userEvent.press(screen.getByRole('checkbox', { name: 'Mon' }));
  await submitForm();

  expect(onSubmit).toHaveBeenCalledWith(
    expect.objectContaining({ weekdays: [2] }),
  );
});
