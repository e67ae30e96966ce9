id: place
phrases:
  - area/place/zone/site/spot/location/section/sector/scene/workplace/space
  - level/heading/drive/drift/decline/stope/face/tunnel/gallery/crosscut/mine/ground/roof/fall/rockfall
  - road/ramp/bench/pit/dump/highwall/wall/walkway/platform/floor/bay/building/room/plant/spill/hole/edge/crest/crack
  - entrance/entry/access/opening/door/gate/end/side/perimeter/front/mouth/lane/stairs/ladder
  - workings/working/cut/cross/panel/roadway/incline/ore/vicinity/environment/atmosphere/hazard/danger/gas/work/workface/front/chamber/contaminated/affected/dangerous/unsafe/unsupported/cuddy/stockpile/drawpoint
