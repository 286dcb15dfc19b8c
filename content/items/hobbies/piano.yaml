name:
  it: Pianoforte
  en: Piano
synonyms:
  it: [pianoforte verticale]
  en: [upright piano]
frequency: 1
cases:
  - when:
      it: Acustico
      en: Acoustic
    qualifiers: [wood]
    streamId: bulky
    steps:
      - it: Indica ad AMA peso e misure.
        en: Tell AMA its weight and size.
      - it: Il ritiro gratuito è al piano strada, fino a 2 m³.
        en: Free pickup is at street level, up to 2 m³.
    homePickup: true
    basis:
      principle: bulky-object
  - when:
      it: A corrente o a batteria
      en: Mains or battery powered
    qualifiers: [electric]
    keywords:
      it: [tastiera musicale, pianola, sintetizzatore]
      en: [music keyboard, synthesizer, electric organ]
    streamId: electricals
    steps: [remove-batteries]
    basis:
      principle: electrical
