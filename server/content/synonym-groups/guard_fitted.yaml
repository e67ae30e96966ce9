id: guard_fitted
phrases:
  - fit/fitted/refit/put/install/installed/reinstall/replace/bolt/mount/fix/place/attach/secure/finish (on/back) (tail) (pulley) [guard]
  - '[guard] ... on/back/fitted/refitted/installed/reinstalled/replaced/place/ready/first/fixed/secured/mounted/done'
  - fit/refit/install/bolt it
  - put/get it back/on/first
  - first [guard]
  - it is fitted/installed/back/guarded
  - once/when/after/until it is on
  - '[guard] ... bolted/attached/placed/put/hung/secure/installation/refit/fitting/sorted/complete/finished/priority/mandatory/compulsory/obligatory/necessary/required'
  - hang/return/assemble/collocate/set/restore/reattach/remount/sort/whack/slap/chuck/stick/throw/close (on/back) (tail) (pulley) [guard]
  - '[guard] is/goes up'
  - pulley/tail/nip/conveyor/belt/it ... guarded/covered/protected
  - guard/cover/protect (tail) pulley
  - guard it
  - '[minutes]/hour for/on [guard]'
  - do [guard] first/now
  - button it up
  - bolt ... in/on [guard]
