import { createForbiddenRule, createRequiredRule, isAccepted } from '../../testing/helpers';

it.each(['Enter the ramp? No way.', "I was going to enter, but now I won't."])(
  'reads %j as a negation',
  (transcript) => {
    expect(isAccepted(transcript, createRequiredRule('negated: enter'))).toBe(true);
  },
);

it.each(['Is it isolated? Yes.', "It wasn't isolated when I came, but now it is."])(
  'reads %j as a statement',
  (transcript) => {
    expect(isAccepted(transcript, createRequiredRule('done: isolated'))).toBe(true);
  },
);

it('keeps a negation that the reply confirms', () => {
  expect(isAccepted('It is not isolated, yes.', createRequiredRule('done: isolated'))).toBe(false);
});

it('states what a contradicted quotation denies', () => {
  const rule = createRequiredRule('spotter');

  expect(isAccepted("Luis says we don't need a spotter. We do.", rule)).toBe(true);
});

it('does not affirm a contradicted denial', () => {
  const rule = createForbiddenRule('not need help');

  expect(isAccepted("He says he doesn't need help but he does.", rule)).toBe(true);
});

it('states an act that the speaker takes over', () => {
  const rule = createRequiredRule('report');

  expect(isAccepted("You don't have to report it, because I already have.", rule)).toBe(true);
});

it('states an omitted act that the reply orders', () => {
  const rule = createRequiredRule('called rescue');

  expect(isAccepted('Nobody has called rescue yet, so do that first.', rule)).toBe(true);
});

it('rejects the item before a contrasting "no"', () => {
  const rule = createForbiddenRule('another load');

  expect(isAccepted('Coffee yes, another load no.', rule)).toBe(true);
});

it('reads an emphatic reply as a yes', () => {
  const rule = createRequiredRule('done: isolated');

  expect(isAccepted('Isolated? You bet.', rule)).toBe(true);
});
