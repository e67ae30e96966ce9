id: dismissal
phrases:
  - '[unnecessary] for/of/with/about'
  - no time for/to
  - forget/ignore/skip/never-mind (about)
  - instead of
  - rather than
  - anywhere but/except
  - other than
