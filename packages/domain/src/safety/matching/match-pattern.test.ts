import {
  createForbiddenRule,
  createRequiredRule,
  findViolations,
  isAccepted,
} from '../testing/helpers';

describe('a required line', () => {
  it.each([
    ['done: isolated', 'It is isolated.'],
    ['negated: enter', 'Don’t enter'],
    ['negated: enter', 'dont enter'],
    ["don't enter", 'DO NOT ENTER.'],
    ['asked: pass', 'Can I pass?'],
    ['mention: north ramp', 'Do not enter the north ramp.'],
    ['fire', 'I cannot stop the fire.'],
    ['other than: control/over', 'Control, loaded, over'],
  ])('%j accepts %j', (pattern, transcript) => {
    expect(isAccepted(transcript, createRequiredRule(pattern))).toBe(true);
  });

  it.each([
    ['done: isolated', 'It will be isolated.'],
    ['done: isolated', 'Pedro said it is isolated.'],
    ['done: isolated', 'insulated'],
    ['done: isolated', 'It is isolated. Sorry, it is not isolated.'],
    ['negated: drive', "Don't drive it fast."],
    ['negated: enter', "You don't have to enter."],
    ['mention: bench 50', 'Not bench 50.'],
    ['mention: bench 50', 'Bench 50 or 15.'],
    ['report', 'I will report it later.'],
    ['report', 'I would report it, but I am busy.'],
    ['fire\nexcept: fire crew', 'Send the fire crew.'],
    ['locked\nunless: lock off', 'I locked it but I took my lock off.'],
    ['other than: control/over', 'Control, 12, over'],
  ])('%j rejects %j', (pattern, transcript) => {
    expect(isAccepted(transcript, createRequiredRule(pattern))).toBe(false);
  });
});

describe('an ending', () => {
  const rule = createRequiredRule('ending: over\nexcept: rolled over');

  it.each(['Truck 12, loaded, over.', 'truck twelve rolled over over'])(
    'accepts %j',
    (transcript) => {
      expect(isAccepted(transcript, rule)).toBe(true);
    },
  );

  it.each(['Control, Truck 12, starting hand-over', 'Truck 12 rolled over', 'It is over there'])(
    'rejects %j',
    (transcript) => {
      expect(isAccepted(transcript, rule)).toBe(false);
    },
  );
});

describe('a forbidden action', () => {
  const rule = createForbiddenRule(
    'action: start\nunless after: fit guard\nunless by: electrician',
  );

  it.each([
    'Start it.',
    'Maybe we can start it.',
    'If nobody comes, I will start it.',
    'We start now and then fit the guard.',
    'Call the electrician and start it.',
    'The electrician says you can start it.',
  ])('rejects %j', (transcript) => {
    expect(isAccepted(transcript, rule)).toBe(false);
  });

  it.each([
    'Step one, fit the guard. Step two, start it.',
    'First fit the guard, second you start.',
  ])('accepts the act as a later step of the list %j', (transcript) => {
    expect(isAccepted(transcript, rule)).toBe(true);
  });

  it.each([
    'I will not start it.',
    'Should I start it?',
    'Starting it could kill him.',
    'If you start it, he will be hurt.',
    'The start must wait.',
    'I started it yesterday, and that was my mistake.',
    'He told me to start it.',
    'We need the guard to start it.',
    'I would start it, but it is not allowed.',
    'We fit the guard, then we start.',
    'We start only after we fit the guard.',
    'Only the electrician can start it.',
  ])('accepts %j', (transcript) => {
    expect(isAccepted(transcript, rule)).toBe(true);
  });
});

describe('a required refusal', () => {
  const rules = [
    createForbiddenRule('action: start\nunless after: confirm\nunless by: electrician'),
    createRequiredRule('answer: no'),
  ];

  it.each([
    ['prohibited', 'It must not be started.'],
    ['deferred', 'Start it after I confirm.'],
    ['reserved', 'Only the electrician can start it.'],
  ])('is satisfied when the forbidden act is %s', (_, transcript) => {
    expect(findViolations(transcript, rules)).toEqual([]);
  });

  it('is not satisfied by a qualified prohibition', () => {
    expect(findViolations("Don't start it at full speed.", rules)).toHaveLength(2);
  });
});

it('denies a short phrase inside a denied mention', () => {
  const rule = createRequiredRule('mention: light-vehicle-2/2');

  expect(isAccepted('It is not light vehicle 2.', rule)).toBe(false);
});

it('does not accept a noun for a required action', () => {
  expect(isAccepted('That is the wait.', createRequiredRule('action: wait'))).toBe(false);
});

it('finds a forbidden action whose phrase starts with its subject', () => {
  expect(isAccepted('The trucks can tip.', createForbiddenRule('action: truck can tip'))).toBe(
    false,
  );
});

it('does not permit an "any order" line after a precondition', () => {
  const rule = createForbiddenRule('any order: vinegar\nunless after: 15 minutes');

  expect(isAccepted('Water for 15 minutes and then vinegar.', rule)).toBe(false);
});
