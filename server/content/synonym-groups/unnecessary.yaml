id: unnecessary
phrases:
  - not (so) need/needed/necessary/required/require/bother/important/matter/worry
  - need not
  - unnecessary
  - optional
  - not have to
  - waste of time
  - overkill
  - no point/reason
  - pointless
  - redundant
  - formality
  - nice to have
  - do/manage/live/get-by without
  - not essential/compulsory/mandatory/critical/fussed
  - over the top
  - too much hassle/trouble
  - who needs
  - luxury
