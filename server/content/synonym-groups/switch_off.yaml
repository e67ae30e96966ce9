id: switch_off
phrases:
  - stop
  - stopped
  - halt
  - halted
  - pause
  - shutdown
  - shut/turn/turned/switch/switched/power/knock/take/put/bring/need/want ... off/down/offline
  - kill/cut/trip/drop/disconnect/disable/deactivate/shut ... power/energy/supply/it/[machine]
  - isolate
  - isolated
  - de energise/energize
  - deenergise/deenergize
