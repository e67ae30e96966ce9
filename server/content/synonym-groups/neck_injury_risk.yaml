id: neck_injury_risk
phrases:
  - give/get/bring/offer/have/fetch ... water/drink/food/coffee/tea/sip
  - drink/eat
  - take/pull/get/remove (off) helmet/hard-hat
  - put/slide ... under head/neck
  - put/use/make/get pillow/cushion
  - recovery position
