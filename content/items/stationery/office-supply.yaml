name:
  it: Cancelleria
  en: Stationery
synonyms:
  it: [articoli per ufficio, materiale scolastico]
  en: [office supplies, school supplies]
keywords:
  it: [cartoleria, vaschetta portadocumenti]
  en: [letter tray]
frequency: 2
cases:
  - when:
      it: Piccoli oggetti senza pile
      en: Small objects with no battery
    qualifiers: [plastic, metal]
    streamId: residual
    steps: [object-not-packaging, donate]
    basis:
      principle: no-separate-collection
  - when:
      it: Di carta o cartone
      en: Paper or card
    qualifiers: [paper]
    streamId: paper
    steps: [remove-binding]
    basis:
      principle: clean-paper
  - when:
      it: A pile o con la spina
      en: Battery or mains powered
    qualifiers: [electric]
    streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
