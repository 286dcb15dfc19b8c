name:
  it: Monopattino
  en: Scooter
synonyms:
  it: [monopattino pieghevole]
  en: [folding scooter]
frequency: 1
cases:
  - when:
      it: Elettrico
      en: Electric
    qualifiers: [electric]
    keywords:
      it: [hoverboard, Segway, monoruota]
      en: [e-scooter, hoverboard, Segway]
    streamId: electricals
    steps: [detach-battery-pack, built-in-battery]
    basis:
      principle: electrical
  - when:
      it: A spinta
      en: Push-along
    qualifiers: [manual]
    keywords:
      it: [monopattino a spinta]
      en: [kick scooter]
    streamId: bulky
    steps: [fold-and-tie]
    basis:
      principle: wood-metal-object
