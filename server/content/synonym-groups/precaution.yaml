id: precaution
phrases:
  - mask/respirator/apparatus/breathing-apparatus/ba/scba/set/ppe/rescuer/self-rescuer/monitor/detector/oxygen
  - barricade/chain/cone/sign/tape/guard/patrol/first-aid/permit/permission/all-clear/officer/vent-officer/fan/ventilation
