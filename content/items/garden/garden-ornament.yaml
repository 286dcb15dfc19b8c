name:
  it: Statua da giardino
  en: Garden ornament
synonyms:
  it: [nano da giardino]
  en: [garden gnome, garden statue]
keywords:
  it: [fontanella da giardino]
  en: [bird bath, lawn ornament]
frequency: 1
cases:
  - when:
      it: Di cemento, pietra o terracotta
      en: Concrete, stone or terracotta
    qualifiers: [ceramic]
    streamId: rubble
    steps: [shake-off-soil]
    basis:
      principle: rubble
  - when:
      it: Di plastica o resina
      en: Plastic or resin
    qualifiers: [plastic]
    streamId: bulky
    steps: [shake-off-soil]
    basis:
      principle: hard-plastic-object
