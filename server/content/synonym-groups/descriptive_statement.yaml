id: descriptive_statement
# These clauses have the word order of a proposal but propose no action.
phrases:
  - yesterday/today/overnight/earlier/why/how/possibly/apparently/luckily/fortunately/unfortunately/suddenly/clearly/below/above/within/behind/beside/near
  - whatever you do
  - i do know/think/believe/remember/accept/understand/appreciate/regret/agree/want/need/have
  - more/it/that/rest/rock/roof/ground/wall/crest could/might/may/can come-down/fall/collapse/fail/slip/give-way/let-go/drop
  - it/roof/ground/wall/crest could/might/may/can go ... any/without-warning/with-me
  - close to kill/hit/crush/die/hurt
  - gas/poison us/everyone/yourself
  - owe/cost/deserve/belong/depend/resemble/regret/recall/doubt/wonder/realise/realize/mind-you
  - even ... forget
  - cook/bake/renew/celebrate/invite/marry/rent/sell/dance/sing
  - buy ... lunch/dinner/ticket/present/gift/house/car/me
  - go ... holiday/vacation/fishing/shopping/wedding/party/cinema/beach
  - play ... football/soccer/card/game/guitar/match
  - could/might/would (easily/well) have
