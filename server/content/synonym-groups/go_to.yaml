id: go_to
phrases:
  - '[enter]'
  - go
  - drive
  - use
  - take
  - travel
  - head
  - proceed
  - continue
  - move
  - turn
  - approach
  - pass
  - cross
