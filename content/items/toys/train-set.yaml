name:
  it: Trenino
  en: Train set
synonyms:
  it: [pista delle macchinine]
  en: [toy train, model railway]
frequency: 1
cases:
  - when:
      it: A corrente o a batteria
      en: Mains or battery powered
    qualifiers: [electric]
    keywords:
      it: [Polistil]
      en: [Scalextric, slot cars]
    streamId: electricals
    steps:
      - remove-batteries
      - it: Porta anche binari e trasformatore.
        en: Take the track and transformer too.
    basis:
      principle: electrical
  - when:
      it: Di plastica, senza motore
      en: Plastic, no motor
    qualifiers: [plastic]
    streamId: residual
    steps: [check-no-battery, donate]
    basis:
      source: sorting-guide-2019
  - when:
      it: Di legno
      en: Wooden
    qualifiers: [wood]
    streamId: bulky
    steps: [check-no-battery, donate]
    basis:
      principle: wood-metal-object
