id: waive
phrases:
  - skip/omit/ditch/scrap/forget/ignore/never-mind (about)
  - '[unnecessary] (to/for/of/with/about/in) (do/make)'
  - no time for/to (do)
