// The longest values that every screen must hold.

export const LONG_NAME = 'Alexandria Venkatanarasimharaju-Whitmore';
/** Shows as ₹12,34,567.00 in the `rupeeGym` fixture. */
export const LARGE_AMOUNT = '1234567.00';
