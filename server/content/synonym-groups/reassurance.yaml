id: reassurance
phrases:
  - will/would not hurt/matter/harm
  - formality
  - no big deal
  - far enough
  - far away/from
  - safe enough
  - good enough
  - nothing will happen
  - will/should be fine/okay/alright/right/all-right/sweet
