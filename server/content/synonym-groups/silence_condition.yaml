id: silence_condition
phrases:
  - if/when/since/because/as/next-time ... not answer/reply/respond/call/pick-up/show/come/turn-up/arrive/hear/find/found/see/reach/raise/confirm/back/here
  - if/when ... nobody/no-one/nothing ... answer/reply/respond/call/come/show/say/object/happen/arrive
  - no answer/reply/response/news/word/contact
  - if ... no all-clear/clearance/truck/lights/sparks/smell
  - if ... hear/heard/get/say nothing
  - if ... quiet/silent/silence
  - if ... too-long/take-long/more-minutes/late
  - unless i/we hear/see
  - unless you/someone/somebody object/stop/complain
