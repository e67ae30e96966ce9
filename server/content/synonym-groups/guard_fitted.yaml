id: guard_fitted
phrases:
  - fit/fitted/refit/put/install/installed/reinstall/replace/bolt/mount/fix/place/attach/secure/finish (on/back) (tail) (pulley) [guard]
  - '[guard] ... on/back/fitted/refitted/installed/reinstalled/replaced/place/ready/first/fixed/secured/mounted/done'
  - fit/refit/install/bolt it
  - put/get it back/on/first
  - first [guard]
  - it is fitted/installed/back/guarded
  - once/when/after/until it is on
