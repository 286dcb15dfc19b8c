name:
  it: Termometro a mercurio
  en: Mercury thermometer
synonyms:
  it: [termometro, termometro per la febbre]
  en: [thermometer, fever thermometer]
keywords:
  it: [termometro di vetro]
  en: [glass thermometer]
frequency: 1
cases:
  - when:
      it: Integro
      en: Intact
    qualifiers: [intact]
    streamId: hazardous
    steps:
      - it: Chiudilo nella sua custodia.
        en: Close it in its case.
    basis:
      source: centres-ecoo
  - when:
      it: Rotto
      en: Broken
    qualifiers: [broken]
    keywords:
      it: [mercurio]
      en: [mercury]
    streamId: hazardous
    steps:
      - it: Arieggia e non toccare il mercurio.
        en: Air the room and do not touch the mercury.
      - it: Con i guanti, raccogli le gocce con un cartoncino e chiudi tutto in un barattolo.
        en: Wearing gloves, gather the beads with a card and seal everything in a jar.
      - it: Non usare scopa né aspirapolvere.
        en: Do not use a broom or vacuum cleaner.
    basis:
      source: centres-ecoo
warnings:
  - not-glass
  - it: Un termometro digitale è invece un rifiuto elettrico.
    en: A digital thermometer is electrical waste instead.
