id: limited_permission
phrases:
  - only halfway/half-way/partway/part-way/briefly/slowly/carefully
  - only 1/2/3/couple/few (of) (more) load/trip/bucket/hole/truck
  - only (for) quick/short look/trip
  - only with [minor_precaution]
  - halfway/briefly/slowly/1-handed is fine/okay
  - (with) window up/closed/shut is fine/okay
