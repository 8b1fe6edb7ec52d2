import type { FieldErrorCode } from '@/api/generated';

export const fieldErrors = {
  required: 'Required',
  invalid: 'Check this value',
  unknown_field: 'Update the app to send this',
  too_long: 'This is too long',
  invalid_character: 'This has a hidden character. Type it again',
  invalid_email: 'Enter an email like name@example.com',
  email_taken: 'This email already has an account',
  password_too_short: 'Use 8 characters or more',
  wrong_email_or_password: 'Wrong email or password',
  invalid_mobile: 'Enter 8 digits starting with 5, 6 or 9',
  invalid_business_phone: 'Enter a Kuwaiti mobile, landline or 18 number',
  phone_taken: 'Another customer has this number',
  invalid_block: 'Use 1 to 3 digits',
  unknown_area: 'Choose an area from the list',
  invalid_amount: 'Enter an amount like 12.500, with up to 3 decimals',
  ambiguous_amount: 'Use a point for fils, like 12.500, and no comma',
  cod_too_large: 'Drivers collect up to 10,000 KWD',
  top_up_out_of_range: 'Enter an amount between 5 and 1,000 KWD',
  large_needs_car: 'Large packages need Car or Any',
} satisfies Record<FieldErrorCode, string>;
