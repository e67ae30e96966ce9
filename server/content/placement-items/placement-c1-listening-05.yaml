id: placement-c1-listening-05
level: C1
skill: listening
type: gap
audioText: Of the three options, rail wins hands down on running costs, and trucking on flexibility. The pipeline excels at neither, but it's the only one the regulator will countenance, which rather settles the matter.
prompt: The company will have to choose the ___ option.
answerKey: pipeline
acceptedAnswers:
  - third
  - pipe line
