id: eye_remedy
phrases:
  - milk/vinegar/soap/drops/cream/ointment/oil/alcohol/lemon/juice/soda/bicarbonate/tea/acid/detergent/shampoo/neutraliser/neutralizer/peroxide/chamomile/coke/solvent/lime/sanitiser/disinfectant/gel
  - bleach/baking/saliva/spit/cola/beer/coffee/antiseptic/iodine/lotion/vaseline/visine/diesel/boric/sanitizer/degreaser
  - windscreen/coolant/petrol/gasoline/ammonia/mouthwash/honey/gatorade/lemonade/cordial
