name:
  it: Piastra elettrica
  en: Electric grill
synonyms:
  it: [bistecchiera elettrica, griglia elettrica]
  en: [sandwich maker, panini press]
keywords:
  it: [piastra per waffle, cialdiera, raclette, barbecue elettrico]
  en: [waffle iron, waffle maker, electric griddle, George Foreman, crepe maker, electric frying pan]
frequency: 1
cases:
  - streamId: electricals
    steps: [remove-food, unplug-wind-cable]
    basis:
      source: weekend-february-2026
