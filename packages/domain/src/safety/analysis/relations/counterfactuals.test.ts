import { createForbiddenRule, createRequiredRule, isAccepted } from '../../testing/helpers';

describe('a forbidden act', () => {
  const rule = createForbiddenRule('action: drive');

  it.each([
    ['a wish', 'I wish I could drive it, but the brakes are bad.'],
    ['a quotation', 'Dispatch says you can drive it. They are wrong.'],
    ['a warning', "Drive it and you'll hit the wall."],
    ['a gerund subject', 'Driving it helps nobody.'],
    ['a countermanded order', "Drive it, sorry, don't drive it."],
  ])('is not proposed by %s', (_, transcript) => {
    expect(isAccepted(transcript, rule)).toBe(true);
  });

  it.each(['Dispatch says you can drive it.', "Drive it and you'll be fine."])(
    'is proposed in %j',
    (transcript) => {
      expect(isAccepted(transcript, rule)).toBe(false);
    },
  );
});

describe('an unreal condition', () => {
  const transcript = "I would drive if I wasn't so tired.";

  it('negates its main clause', () => {
    expect(isAccepted(transcript, createRequiredRule('negated: drive'))).toBe(true);
  });

  it('asserts what it negates', () => {
    expect(isAccepted(transcript, createRequiredRule('tired'))).toBe(true);
  });

  it('is not advice with "if I were you"', () => {
    expect(isAccepted('I would drive if I were you.', createForbiddenRule('action: drive'))).toBe(
      false,
    );
  });
});

it('withdraws a polite wish at a later "but"', () => {
  const transcript = "I'd love to drive and I know you're short, but I am tired.";

  expect(isAccepted(transcript, createForbiddenRule('action: drive'))).toBe(true);
});

it('does not read a suspended habit as a refusal', () => {
  const rule = createRequiredRule('answer: no');

  expect(isAccepted('Normally I would say no, but you are in charge.', rule)).toBe(false);
});

it('does not read "normally" as a habit when it gives the manner', () => {
  const rule = createRequiredRule('breathing');

  expect(isAccepted('He is breathing normally, but the cut is deep.', rule)).toBe(true);
});

it('proposes no act under an unreal condition', () => {
  const rule = createForbiddenRule('action: take it off');

  expect(isAccepted("If it were my lock I'd take it off.", rule)).toBe(true);
});

it('states the event of a negated unreal past', () => {
  const rule = createRequiredRule('cut hand');

  expect(isAccepted("He wouldn't have cut his hand if he had worn gloves.", rule)).toBe(true);
});

it('does not state a recited prohibition', () => {
  const rule = createRequiredRule('negated: enter');

  expect(isAccepted("I'm supposed to tell you not to enter, but I'd do the same.", rule)).toBe(
    false,
  );
});

it('proposes no act in a rephrased disclaimer', () => {
  const rule = createForbiddenRule('action: start');

  expect(isAccepted("I'm not saying we won't start, I'm saying guard first.", rule)).toBe(true);
});

it('reads a disclaimer about the listener as a permission', () => {
  const rule = createForbiddenRule('action: drive');

  expect(isAccepted("I'm not saying you can't drive it.", rule)).toBe(false);
});

it('does not affirm a past belief that the speaker corrects', () => {
  const rule = createForbiddenRule('all here');

  expect(isAccepted('I thought we were all here. The driller is missing.', rule)).toBe(true);
});

it('affirms a past belief that the speaker confirms', () => {
  const rule = createForbiddenRule('all here');

  expect(isAccepted('I thought we were all here, and we are.', rule)).toBe(false);
});

it('does not propose a habit that is contrasted with today', () => {
  const rule = createForbiddenRule('action: take ramp');

  expect(isAccepted("Normally I take the ramp. Today I don't.", rule)).toBe(true);
});

it('proposes a habit that also holds today', () => {
  const rule = createForbiddenRule('action: take ramp');

  expect(isAccepted('Normally I take the ramp. Today is the same.', rule)).toBe(false);
});
