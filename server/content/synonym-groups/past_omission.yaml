id: past_omission
phrases:
  - skipped/forgot/omitted/missed/ignored
  - went/gone/entered/died/collapsed ... without/with-no
