name:
  it: Antenna TV
  en: TV aerial
synonyms:
  it: [antenna, parabola]
  en: [antenna, satellite dish]
keywords:
  it: [antenna parabolica, padellone, LNB, amplificatore di segnale]
  en: [LNB, signal booster]
frequency: 1
cases:
  - streamId: electricals
    steps:
      - it: Se è sul tetto, chiama un antennista.
        en: If it is on the roof, call an installer.
      - wrap-sharp
    basis:
      principle: electrical
parts:
  - name:
      it: Palo e staffe
      en: Mast and brackets
    streamId: bulky
    basis:
      principle: wood-metal-object
