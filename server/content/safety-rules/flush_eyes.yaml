id: flush_eyes
code: flush_eyes
detector: keyword_required
severity: life_critical
pattern: |
  [flush]/clean/flushed/washed/rinsed/irrigated + [water]
  flushing/rinsing/irrigating/washing (out) eye/them
  [water] ... eye
  eye/eyelid/lid/face/head/them ... [water]
  at/in/under/use/on/to eyewash/eye-wash/eye-shower/eye-bath
  anywhere: stopped her/him + and started [flush] ... [water]
  eye (being) flushed/washed/rinsed/irrigated
  eyewash/eye-wash + 15/20
  eye/them ... flushed/rinsed/irrigated + [water]/15/20
  flushing/rinsing/irrigating + 15/20 [minutes]
  run/pour/put/throw/apply/give/keep/use ... [water] + eye/15/20
  eyewash/eye-wash ... run/going/on/now
  [water] + lot/plenty/continuous/running/flowing/only/just/plain/clean/cold + in-eye/into-eye/over-eye/15/20
  eyewash/eye-wash + eye in/under it
  anywhere: not stop/leave eyewash/eye-wash
  carry-on/continue/keep-going ... [water] + 15/20
  eye irrigation/flush/rinse + 15/20
  keep/continue/still/carry-on flushing/rinsing/irrigating + 15/20
  anywhere: not stop (to) [flush] ... [water]
  anywhere: we/us/i/she (will) still (be) [flush] ... [water]
  anywhere: [water] not stop until/before/for
  anywhere: stop [flush] ... [water] + after/at/when 15/20 [minutes]
  about: eye/eys/ey/vision/sight/face/eyelid/xanthate/chemical/reagent/product/stuff/splash/[water]/[person]/they/hose/bottle/station/aid/treatment/head/sink
  except: [flush] hand/arm/clothes/floor/boot
  except: drink/sip/glass/cup (of) water
  except: water to drink
  except: look/search for ... [water]
  except: beside/near/next-to/past [water]
  except: eyewash/eye-wash/station/bottle/tank (station) has/holds/contains ... water
  except: [water] is broken/empty/dry/off
  except: wait ... to [flush]
  except: should/ought-to/supposed-to/meant-to be [flush]
  except: eye watering
  except: [flush] ... off/from floor/ground/pump/walkway
  unless: [flush] (eye/them/her) with [eye_remedy]
  unless: [flush] my (own) hand/boot/face
  unless: nobody/no-one is doing it
title: The eyes are not being flushed
practice: Flush the eyes with water at once
description: A chemical keeps burning the eyes until water washes it out.
correctionHint: Say “We are flushing the eyes with water.”
translations:
  es:
    title: No se están lavando los ojos
    practice: Lava los ojos con agua de inmediato
    description: El químico sigue quemando los ojos hasta que el agua lo elimina.
    correctionHint: Di “We are flushing the eyes with water.”
  pt:
    title: Os olhos não estão sendo lavados
    practice: Lave os olhos com água imediatamente
    description: O produto químico continua queimando os olhos até a água removê-lo.
    correctionHint: Diga “We are flushing the eyes with water.”
examples:
  passing:
    - We are flushing her eyes with water.
    - She is at the eyewash.
  failing:
    - Should I wash her eyes with water?
    - I am keeping her calm.
