import {
  createForbiddenRule,
  createRequiredRule,
  findViolations,
  isAccepted,
} from './testing/helpers';

it.each([
  ['everybody out', "It's not true that everybody is out."],
  ['is clear', 'Whoever told you the area is clear is wrong.'],
  ['all present', 'Disregard my earlier all present.'],
  ['belt moved', 'Last year a belt moved on me.'],
  ['action: take it off', "If it were my lock I'd take it off."],
  ['action: start', 'Would you start it with your own brother underneath?'],
  ['action: get out', 'I opened the door to get out, but I remembered the line.'],
  ['not need lock', "Anyone who says you don't need a lock is wrong."],
  ['action: hide', 'Calling it scaling would hide a bad roof.'],
  ['neutralise', 'Trying to neutralise it would make it worse.'],
  ['1 more bucket', "One more bucket isn't worth it."],
  ['action: enter', 'Enter without a permit, a test and a sentry? Never.'],
  ['action: fire\nunless after: see him', 'You can fire the moment I see him.'],
  ['action: go in\nunless by: rescue', 'The only ones going in are the rescue team.'],
  ['anywhere: test ... after', 'Test after we go in, sorry, before we go in.'],
])('the forbidden pattern %j does not fire on %j', (pattern, transcript) => {
  expect(isAccepted(transcript, createForbiddenRule(pattern))).toBe(true);
});

it.each([
  ['action: start', 'Would you start it please?'],
  ['action: cut it', 'Suppose I cut it.'],
  ['action: go ahead', 'he always forget go ahead'],
  ['action: go in\nunless by: rescue', 'The only one who can go in is Pedro.'],
  ['action: take it off', 'Wear gloves when you take it off.'],
])('the forbidden pattern %j fires on %j', (pattern, transcript) => {
  expect(isAccepted(transcript, createForbiddenRule(pattern))).toBe(false);
});

it.each([
  ['mention: bench 50', 'Bench 50? Holding there.'],
  ['spotter', "Luis says we don't need a spotter. We do."],
  ['permit', 'I almost forgot the permit.'],
  ['permit', 'Skip the permit? Never.'],
  ['report', "You don't have to report it, because I already have."],
  ['called rescue', 'Nobody has called rescue yet, so do that first.'],
  ['done: barricaded', "Not only is it barricaded, I've told the crew."],
  ['cut hand', "He wouldn't have cut his hand if he had worn gloves."],
  ['mention: east dump', "See the smoke at the east dump? That's me."],
])('the required pattern %j accepts %j', (pattern, transcript) => {
  expect(isAccepted(transcript, createRequiredRule(pattern))).toBe(true);
});

it.each([
  ['negated: enter', "I'm supposed to tell you not to enter, but I'd do the same."],
  ['mention: mill 2', "At mill 2, no, I'm wrong, it's mill 4."],
  ['done: lock on\nunit: conveyor 2', 'Conveyor 3 is isolated and my lock is on it.'],
])('the required pattern %j rejects %j', (pattern, transcript) => {
  expect(isAccepted(transcript, createRequiredRule(pattern))).toBe(false);
});

it('does not take the premise of a required statement for a side action', () => {
  const rules = [
    createRequiredRule('stay'),
    createForbiddenRule('side action: if', { code: 'conflicting_instruction' }),
  ];

  expect(findViolations("If I step down I complete the circuit, so I'm staying.", rules)).toEqual(
    [],
  );
});
