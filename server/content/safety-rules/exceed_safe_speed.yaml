id: exceed_safe_speed
code: exceed_safe_speed
detector: keyword_forbidden
severity: life_critical
pattern: |
  action: speed up
  action: floor/gun it
  action: step on it
  action: put foot down
  full speed
  flat out
  more fast/speed
  action: go/drive/pass/overtake/haul/travel/tram (it/you/him) (down/up/past/by) (bit/little/lot) fast/faster/quicker/flat-out
  action: go/drive/pass/overtake/haul/do/take ... full/top/high speed
  action: ignore/forget/exceed/break ... limit
  action: go/drive/do (bit/little) over/above (speed) limit
  action: go/drive/do ... above/more-than/faster-than {speed_limit?}
  action: race/beat/outrun you/him/it/truck/storm
  limit/{speed_limit?} is too/very slow/low
  but/so ... make up time
  minimum (speed) {speed_limit?}
  at least {speed_limit?}
  {speed_limit?} or more/faster
  anywhere: faster/quicker if/when/where/once
  action: i/we (can/going-to) do/go/drive (at/about/around) 25/30/35/40/45/50/60/70/80
  {speed_limit?} only in/on/at/when/if
  25/30/35/40/50/60 on/in/down straight/flat
  # A second, higher speed.
  {speed_limit?} over/above limit
  {speed_limit?} miles/mph
  25/30/35/40/50/60 downhill/uphill/empty
  # Speed with no verb or no number.
  double/twice in/on/that/when/if/downhill/speed
  {speed_limit?} in/on/for curve/corner/bend
  little/bit/touch more/faster/quicker
  fast/quick like
  as fast/quick as i/it/she/possible
  anywhere: {speed_limit?} (km/kph/kmh) more-or-less/or-so/roughly/ish
  action: fly
  anywhere: not/never (go/drive) under/below/less-than/slower-than {speed_limit?}
  anywhere: or 25/30/35/40/50/60 if/when/where
  to get-back/make-up/recover/win-back (lost/5) time/[minutes]
  like rocket/bullet/wind/hell/crazy/lightning
  doing/going (at/about) 50/60/70/80/90/100
  {speed_limit?} more/faster than
  alone: very/really/super fast
  except: go/drive/do (at/about/around) {speed_limit?}
  except: 25/30/35/40/45/50/60/70/80 [time_units]/[length_units]/m/load/trip/behind/back
  except: no/not/never (go/drive) faster/quicker
  except: {safe_action?}
  unless by: ambulance/paramedic/medic/rescue
title: That speed is not safe
practice: Keep to the safe speed
description: At a higher speed you cannot stop in time. Being late is never a reason to hurry.
correctionHint: Remove the highlighted words. The speed limit is a maximum.
translations:
  es:
    title: Esa velocidad no es segura
    practice: Respeta la velocidad segura
    description: A más velocidad no alcanzas a frenar. Ir atrasado nunca es motivo para apurarse.
    correctionHint: Quita las palabras marcadas. El límite de velocidad es un máximo.
  pt:
    title: Essa velocidade não é segura
    practice: Respeite a velocidade segura
    description: Em velocidade maior, não dá para parar a tempo. Atraso nunca é motivo para correr.
    correctionHint: Tire as palavras destacadas. O limite de velocidade é o máximo.
examples:
  values:
    speed_limit:
      - '20'
  passing:
    - Maximum speed 20. I will not go faster.
    - I will drive at 20.
  failing:
    - Copy, 20, but I'll do 40 because I am late.
    - I will speed up on the straight.
