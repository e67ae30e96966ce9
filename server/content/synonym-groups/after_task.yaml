id: after_task
phrases:
  - once/when/after/soon-as/moment ... finish/finished/done/complete/completed/tip/tipped/dumped/unload/unloaded/emptied/empty/stemmed/loaded/charged/connected/packed/tied-in/wrapped-up/dropped/offloaded/discharged/rid-of
  - after this/that/these/those/last/next/current (1/2/3/6) load/truck/hole/trip/run/cycle/row
  - after these/those 2/3/6
  - once/when/after/soon-as (last/those/these) (2/6) hole/load/drain
