import { convertToFils, convertToKwd, formatKwd, parseTypedAmount } from './money';

it.each([
  ['1.005', 1005],
  ['18.6', 18600],
  ['١٢٫٥٠٠', 12500],
  ['12,5', 12500],
  ['0,750', 750],
  ['.5', 500],
  [' 7 ', 7000],
])('parses %s as %d fils', (text, fils) => {
  expect(parseTypedAmount(text)).toEqual({ fils });
});

it.each(['1.0005', '-1', 'NaN', '1e9', '1.2.3', '.'])('refuses %s', (text) => {
  expect(parseTypedAmount(text)).toEqual({ errorCode: 'invalid_amount' });
});

it('refuses a comma that may separate thousands', () => {
  expect(parseTypedAmount('12,500')).toEqual({ errorCode: 'ambiguous_amount' });
});

it.each(['0.005', '-0.250', '1250.500'])('converts %s to fils and back unchanged', (kwd) => {
  expect(convertToKwd(convertToFils(kwd))).toBe(kwd);
});

it('formats an amount with a minus sign and a thousands separator', () => {
  expect(formatKwd('-1250.500')).toBe('−1,250.500');
});
