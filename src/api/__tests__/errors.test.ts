import { AxiosError } from 'axios';
import { convertToApiError } from '../apiError';
import { getErrorMessage } from '../errorMessages';
import { applyFieldErrors } from '../fieldErrors';

function buildFieldError(fields: Record<string, string>) {
  return { code: 'invalid_field', status: 422, message: '', fields };
}

function createForm(values: object) {
  return { getValues: jest.fn().mockReturnValue(values), setError: jest.fn() };
}

it('converts an axios timeout to request_timeout', () => {
  const error = new AxiosError('timeout exceeded', AxiosError.ETIMEDOUT);

  expect(convertToApiError(error).code).toBe('request_timeout');
});

describe('getErrorMessage', () => {
  it.each([
    ['an unknown code', { code: 'added_later', status: 409, message: 'x' }],
    ['an exception', new Error('x')],
  ])('returns generic text for %s', (_description, error) => {
    expect(getErrorMessage(error)).toBe('Something went wrong. Try again.');
  });
});

describe('applyFieldErrors', () => {
  it('sets the given message on the field that ends the path', () => {
    const form = createForm({ amount: '5' });

    applyFieldErrors(
      buildFieldError({ 'payment.amount': 'must be > 0' }),
      form,
      { amount: 'Too low.' },
    );

    expect(form.setError).toHaveBeenCalledWith(
      'amount',
      { type: 'server', message: 'Too low.' },
      { shouldFocus: true },
    );
  });

  it('returns false when the form lacks the field', () => {
    const form = createForm({ name: '' });

    expect(applyFieldErrors(buildFieldError({ id: 'invalid' }), form)).toBe(
      false,
    );
  });
});
