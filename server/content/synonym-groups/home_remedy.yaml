id: home_remedy
phrases:
  - give/gave/given/swallow/drink/chew/pop/take/took/have/get/offer/send ... painkiller/pain-killer/pill/tablet/aspirin/ibuprofen/paracetamol/panadol/beer/whisky/whiskey/rum/pisco/cigarette/a-smoke
  - put/pour/poured/use/used/apply/applied/rub/wash/washed/clean/cleaned/pack/packed/cover/seal/close/spray/with ... grease/oil/diesel/petrol/gasoline/alcohol/glue/superglue/sugar/coffee/toothpaste/butter/mud/dirt/salt/vinegar/urine/spit/ash/tobacco/cream/ointment
  - dirty/oily/greasy/old/workshop rag/cloth/towel/shirt/sock/glove
  - process/dirty/mill water
