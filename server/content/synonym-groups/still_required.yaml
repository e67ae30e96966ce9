id: still_required
phrases:
  - not/nobody ... yet
  - not optional
  - we need all/them/those/both/every/each/new/it
  - all (of) that/them/3 ... first/before
  - get/fix/sort/do/organise/organize (all) those/these/all-3/all-that
