id: permit
phrases:
  - permit
  - permission
  - authorisation
  - authorization
  - ptw
  - paperwork
  - entry form/certificate
