import fc from 'fast-check';
import {rowJson} from '../../../server/records/rowJson.js';

test('any text reads back from rowJson as it went in, through UTF-8', () => {
  const unit = fc.oneof(
    fc.constantFrom('"', '\n', '\\', '$&', '\uD83D', '😀', '은', '\u2028'),
    fc.nat(0x7f).map((code) => String.fromCharCode(code)),
  );
  const text = fc
    .tuple(fc.string({unit, maxLength: 4}), fc.constantFrom(1, 1000))
    .map(([piece, times]) => piece.repeat(times));
  fc.assert(
    fc.property(text, text, (notes, manuscript) => {
      const row = {id: 's', notes, series: null, manuscript};
      expect(JSON.parse(Buffer.from(rowJson(row)).toString())).toEqual(row);
    }),
    {seed: 1, numRuns: 500},
  );
});
