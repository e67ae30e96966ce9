id: predicted_harm
# The predicate of a warning whose subject is the unsafe act: "finishing could kill them".
phrases:
  - could/would/will/might/can [harm]
  - would (only/just) falsify/fake/forge/hide/mislead/understate/downplay/fraud/lie/wrong/dishonest/dangerous/unsafe/suicide/madness
  - is how/why ... die/killed/hurt/injured
