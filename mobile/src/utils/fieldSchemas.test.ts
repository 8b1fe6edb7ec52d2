import { createAmountSchema, mobileNumber } from './fieldSchemas';

it.each(['٥٥٥٥٠١٤٢', '+965 5555 0142', '00965-55550142', '96555550142', '\u202d5555 0142\u202c'])(
  'normalizes the mobile number %s',
  (text) => {
    expect(mobileNumber.parse(text)).toBe('+96555550142');
  },
);

it.each(['25550142', '5555014'])('refuses the mobile number %s', (text) => {
  expect(mobileNumber.safeParse(text).error.issues).toMatchObject([{ message: 'invalid_mobile' }]);
});

it.each(['4.999', '1000.001', ''])('refuses the amount "%s" as out of range', (text) => {
  const schema = createAmountSchema({ minFils: 5_000, maxFils: 1_000_000, errorCode: 'range' });

  expect(schema.safeParse(text).error.issues).toMatchObject([{ message: 'range' }]);
});
