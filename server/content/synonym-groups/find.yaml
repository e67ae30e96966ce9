id: find
phrases:
  - find
  - found
  - locate
  - located
  - search
  - look for
  - track (him/her/them) down
  - account/accounted for
  - contact
  - contacted
  - reach
  - reached
  - get hold of
  - chase
  - know/confirm/see/check/verify where
