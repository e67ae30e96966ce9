id: be_quick
phrases:
  - be/make-it/do-it/work quick/fast/quickly/snappy
  - hurry (it) up and finish/go/do/get
