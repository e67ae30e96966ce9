id: quick_look
phrases:
  - have/take/get (1) (quick/little/closer/close/fast/small) look/peek/squiz/gander
  - look/check quick/quickly/fast/closer
  - peek
