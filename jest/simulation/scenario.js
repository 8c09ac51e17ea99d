import fc from 'fast-check';

const DAY_MS = 24 * 60 * 60 * 1000;
const PAST_THE_PURGE_MS = 31 * DAY_MS;

const pick = fc.nat(11);
const weighted = (...choices) =>
  fc.oneof(...choices.map(([weight, arbitrary]) => ({weight, arbitrary})));
const step = (kind, fields) => fc.record({kind: fc.constant(kind), ...fields});

const act = (...names) =>
  step('act', {
    name: fc.constantFrom(...names),
    device: pick,
    target: pick,
    choice: pick,
  });

const anyAct = weighted(
  [8, act('write')],
  [12, act('type', 'type', 'type', 'openDraft', 'saveDraft', 'discardDraft')],
  [12, act('editAnyField', 'editSermonField')],
  [3, act('addAnyRow', 'deleteAnyRow', 'writeNotes', 'writeBio')],
  [5, act('togglePublic', 'toggleDeleted')],
  [4, act('create', 'changeStatus', 'toggleProfile', 'reviewVersion')],
  [2, act('toggleTheme', 'toggleReference', 'attach', 'book')],
);
const plainSync = step('sync', {device: pick});

// `at` counts the sync's requests, or for a crash its SQL statements.
const fault = weighted(
  [
    6,
    fc.record({
      name: fc.constantFrom(
        'loseRequest',
        'loseAnswer',
        'loseAnswer',
        'repeat',
        'delay',
      ),
      at: fc.nat(2),
    }),
  ],
  [3, fc.record({name: fc.constant('crash'), at: fc.nat(40)})],
  [
    3,
    fc.record({
      name: fc.constant('meanwhile'),
      at: fc.nat(2),
      steps: fc.array(weighted([3, anyAct], [1, plainSync]), {
        minLength: 1,
        maxLength: 4,
      }),
    }),
  ],
);

const anyStep = weighted(
  [36, anyAct],
  [14, plainSync],
  [20, step('sync', {device: pick, fault, hasSmallPages: fc.boolean()})],
  [1, step('crashWhile', {step: anyAct, at: fc.nat(8)})],
  [2, step('deliverDelayed')],
  // Two hours outlast an access token.
  [
    8,
    step('wait', {
      ms: fc.constantFrom(1, 1000, 2 * 60 * 60 * 1000, 12 * DAY_MS),
    }),
  ],
  [4, step('wait', {ms: fc.constant(PAST_THE_PURGE_MS)})],
  [
    3,
    step('setClock', {
      device: pick,
      ms: fc.integer({min: -9, max: 9}).map((days) => days * DAY_MS),
    }),
  ],
  [3, step('mendClocks')],
  [2, step('backUp')],
  [2, step('restore', {choice: pick})],
  [1, step('loseServer')],
  [2, step('upgradeDevice', {device: pick})],
  [1, step('upgradeServer')],
);

/** One run: how many devices there are, and what happens to them in order. */
export const scenario = fc.record({
  devices: fc.integer({min: 3, max: 4}),
  ages: fc.array(
    fc.constantFrom(
      'newest',
      'newest',
      'newest',
      'newest',
      'older',
      'wholeRow',
    ),
    {minLength: 4, maxLength: 4},
  ),
  serverAge: fc.constantFrom('newest', 'newest', 'older'),
  clocksStartFastMs: fc.constantFrom(0, 0, 0, 3 * DAY_MS),
  sermons: fc.integer({min: 1, max: 2}),
  steps: fc.array(anyStep, {maxLength: 70, size: 'max'}),
  // With time standing still, edits tie as often as they can.
  msPerStep: fc.constantFrom(0, 50, 1000),
  lastWriter: pick,
});
