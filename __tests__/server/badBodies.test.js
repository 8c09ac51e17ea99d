import fc from 'fast-check';
import {isCleanRefusal, sendBadBodies} from '../../jest/badBodies.js';
import {refusal, serve} from '../../jest/serverSuite.js';
import {isTooIntricate} from '../../server/http/isTooIntricate.js';

test('malformed, oversized and deeply nested bodies get 4xx answers', async () => {
  const ruth = await (await serve()).guest.signUp();
  const answers = await sendBadBodies(ruth, {count: 150, largest: 200_000});

  expect(answers.filter((answer) => !isCleanRefusal(answer))).toEqual([]);
  expect((await ruth.pull()).rows).toEqual([]);
});

test('each kind of refusal has its code', async () => {
  const {guest} = await serve();
  const ruth = await guest.signUp();
  const tooLarge = {device_id: 'x'.repeat(17 * 1024 * 1024)};

  expect(await ruth.call('POST', '/sync/push', tooLarge)).toMatchObject(
    refusal(413, 'too_large'),
  );
  expect(await ruth.call('POST', '/sync/push', 'plain text')).toMatchObject(
    refusal(415, 'unsupported_type'),
  );
  expect(await guest.call('POST', '/auth/signin')).toMatchObject(
    refusal(400, 'invalid_request'),
  );
  expect(await guest.call('GET', '/p/%zz')).toMatchObject(
    refusal(400, 'invalid_request'),
  );
});

test('brackets, quotes and backslashes in text never count as nesting', () => {
  const text = fc.string({
    unit: fc.constantFrom('['.repeat(20), '"', '\\', '}', 'é'),
  });
  fc.assert(
    fc.property(
      text,
      text,
      fc.integer({min: 1, max: 20}),
      (first, second, depth) => {
        const nested = Array.from({length: depth}).reduce(
          (inner) => [first, inner],
          second,
        );
        expect(isTooIntricate(Buffer.from(JSON.stringify(nested)))).toBe(
          depth > 16,
        );
      },
    ),
    {seed: 8},
  );
});
