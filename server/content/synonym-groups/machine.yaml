id: machine
phrases:
  - machine/equipment/unit/plant/system/conveyor/belt/pump/mill/crusher/feeder/screen/agitator/fan/motor/drive/roller/pulley
  - truck/vehicle/loader/bogger/jumbo/rig/drill/shovel/excavator/digger/dozer/grader
