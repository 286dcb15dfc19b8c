name:
  it: Videogioco
  en: Video game
synonyms:
  it: [gioco per console]
  en: [computer game]
frequency: 1
cases:
  - when:
      it: Su disco
      en: On a disc
    streamId: residual
    steps: [object-not-packaging, donate]
    basis:
      source: minimo-impatto-2009
  - when:
      it: Su cartuccia o scheda
      en: On a cartridge or card
    qualifiers: [electric]
    keywords:
      it: [cartuccia per videogiochi]
      en: [game cartridge]
    streamId: electricals
    steps: [donate, small-device-take-back]
    basis:
      principle: electrical
