name:
  it: Bambola
  en: Doll
synonyms:
  it: [bambolotto]
  en: [baby doll]
keywords:
  it: [Barbie, Cicciobello, burattino, marionetta]
  en: [Barbie, rag doll, puppet]
frequency: 1
cases:
  - when:
      it: Senza parti elettriche
      en: No electrical parts
    streamId: residual
    steps: [check-no-battery, donate]
    basis:
      source: minimo-impatto-2009
  - when:
      it: A pile
      en: Battery powered
    qualifiers: [electric]
    keywords:
      it: [bambola parlante]
      en: [talking doll]
    streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
