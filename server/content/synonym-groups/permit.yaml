id: permit
phrases:
  - permit
  - permission
  - authorisation
  - authorization
  - ptw
  - paperwork
  - entry form/certificate
  - permits
  - permiso
  - licence
  - license
  - entry authority/clearance/approval/paper/document
  - confined space form/paper/document/ticket
  - ticket
  - sign off
  - permision
