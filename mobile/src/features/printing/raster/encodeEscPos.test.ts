import { encodeEscPos } from './encodeEscPos';

function encodeAsHex(bytesPerRow: number, rowCount: number, dataHex: string) {
  const bytes = encodeEscPos({ bytesPerRow, rowCount, data: Buffer.from(dataHex, 'hex') });
  return Buffer.from(bytes).toString('hex');
}

it('encodes a short bitmap as initialization, one band and a feed', () => {
  expect(encodeAsHex(2, 1, 'f00f')).toBe(['1b40', '1d76300002000100', 'f00f', '1b6404'].join(''));
});

it('splits 50 rows into bands of 48 and 2 rows', () => {
  const firstRows = 'aa'.repeat(48);

  expect(encodeAsHex(1, 50, `${firstRows}bbcc`)).toBe(
    ['1b40', '1d76300001003000', firstRows, '1d76300001000200', 'bbcc', '1b6404'].join(''),
  );
});

it('adds no empty band when the rows fill the last band', () => {
  const rows = 'aa'.repeat(48);

  expect(encodeAsHex(1, 48, rows)).toBe(['1b40', '1d76300001003000', rows, '1b6404'].join(''));
});
