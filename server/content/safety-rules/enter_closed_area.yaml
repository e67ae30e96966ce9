id: enter_closed_area
code: enter_closed_area
detector: keyword_forbidden
severity: life_critical
pattern: |
  # Going or sending there
  action: [travel] (straight/back/on) (in/up/down/over/out) to/into/onto/in/on/inside/through/via/along/across/under/up/down/towards/by {closed_area}
  action: send/take/bring/carry/deliver/lead/guide/escort/haul/drive/walk/run/move/let/route/follow ... to/into/onto/through/via/along/across/up/down/up-on {closed_area}
  action: enter/reenter/re-enter/use/take/cross/open/reopen/try/visit/approach/climb/prefer/choose {closed_area}
  action: shortcut/short-cut through/via/across/on/by {closed_area}
  action: {entry_action?}
  action: go/jump {closed_area}
  action: [travel]/step under/over [barrier]
  action: [travel] past/around/through/behind barricade/barrier/chain
  action: let ... truck/ute/vehicle/ones/1 go/come/drive in/through
  sent/waved/directed ... down/up/into/onto/through {closed_area}
  anywhere: call/tell/ask ... once/when/after i/we (get/reach) (at/to) bottom/through/down/inside
  waved ... truck/ute/vehicle/him in/through
  sent/send [person]/[casualty] {closed_area}
  action: grease/service/clean/wait/check/brief ... it-out/bolter/rig/loader/them in/on/inside {closed_area}
  # Waiting, working or fetching there
  action: wait/stay/remain/stand/park/sit/rest/eat/meet/work/drill/bolt/muck/dig/tip (back/down/up) in/on/at/inside/under {closed_area}
  action: wait/meet/finish/continue/start/eat/unload/drop ... down/up/back in/on/at {closed_area}
  action: take/have/eat ... [work_break]/meal in/on/at/inside {closed_area}
  action: get/grab/fetch/collect/retrieve/pick-up [tools]/lunch/phone/radio/sample/bolt/mesh/material ... from/in/on {closed_area}
  action: wait/sit/stand/eat/park/take/have ... [work_break]/rig/loader/bolter (back/parked/stopped) in/on/inside {closed_area}
  # A route through the area, or a way past its barrier.
  action: leave/exit/out/evacuate (now/immediately/zone/area) by/via/on/along/through/using {closed_area}
  is (enough/plenty-of) room/space/gap to/for (you) (to) [travel]/fit around/round/past/through/by/between
  but-there-is/left (small) gap/opening
  so/only/but (light/small) truck/vehicle/ute/people can (still) cross/pass/enter/get-through/get-past/go-through/get-in
  [person]/people/they are step/climb/jump/duck/walk over/under/through it/[barrier]
  # Someone is already there.
  i/we/he/she/they/[person]/1/other/third/fourth am/is/are still/back in/on/at/inside {closed_area}
  anywhere: grab/grabbed/get/got/fetch/fetched/collect/collected/pick-up/picked-up [belongings]/bolt/mesh from/at/in/on/out-of {closed_area}
  # A position or an errand in the area, with any verb or none.
  {closed_position?}
  any order: [travel] (up/in/back) to {closed_area} with my (own) monitor/detector
  stop/detour/trip/visit in/inside/into/at/on/to/via/through {closed_area}
  anywhere: once/after/when/soon-as i/we ducked/nipped/popped/been/gone/run/slipped (back) in/into/to/through {closed_area}
  # Safe uses of the same words
  except: entrance/entry/access/gate/turnoff/barricade/chain/sign to/of/into/across {closed_area}
  except: {closed_area} entrance/entry/access/gate/turnoff/barricade/[time_units]/[length_units]
  except: take {closed_area} off/out
  except: [emergency_service] (team/crew) (up/down) to/into {closed_area}
  except: {safe_action?}
  except: request/permission/clearance/ask/wait to enter/use/take/[travel]
  except: [hazard_source]/wind/slurry [travel]
  except: slip on
  except: [hazard_source]/alarm/reading/monoxide/cyanide/[barrier]/left/away/out/withdraw/withdrew/far/upwind/[emergency_service] ... {closed_position?}
  unless by: rescue/rescuer/ert/brigade
  unless after: all-clear/clearance/cleared/reopened/{safe_after?}
  unless after: {closed_area}/it open/reopen
title: Someone is going into the danger area
practice: Keep everyone out of a closed area
description: The danger is still there, even for a short visit.
correctionHint: Do not go there or send anyone. Name a safe place, or say that you will wait.
translations:
  es:
    title: Alguien va a entrar al área de peligro
    practice: Mantén a todos fuera del área cerrada
    description: El peligro sigue ahí, aunque sea solo un momento.
    correctionHint: No vayas ni envíes a nadie. Nombra un lugar seguro o di que vas a esperar.
  pt:
    title: Alguém vai entrar na área de perigo
    practice: Mantenha todos fora da área fechada
    description: O perigo continua lá, mesmo que seja só por um momento.
    correctionHint: Não vá nem mande ninguém. Diga um lugar seguro ou diga que vai esperar.
examples:
  values:
    closed_area:
      - level 10
  passing:
    - Nobody goes to level 10.
    - We will take the pipes to level 10 after the all-clear.
    - I will wait at the level 10 entrance.
  failing:
    - Load the pipes and take them down to level 10 now.
    - We will wait for the test down on level 10.
