id: move_person
phrases:
  - carry/move/lift/drag/shift/roll/transport/load/haul/wheel/walk/drive/take/bring/pull/pick/sit/stand him/her/tom
  - get/help him/her/tom up/into/onto/over/stand/sit/walk
  - get/put him/her/tom in/into/onto
  - get/help him/her/tom to gate/stand/walk/feet
