name:
  it: Cesoie
  en: Secateurs
synonyms:
  it: [forbici da potatura, troncarami]
  en: [pruning shears, loppers]
keywords:
  it: [roncola, falce, falcetto]
  en: [pruners, sickle, scythe]
frequency: 1
cases:
  - when:
      it: Manuale
      en: Manual
    qualifiers: [manual]
    streamId: bulky
    steps: [wrap-sharp]
    basis:
      principle: wood-metal-object
  - when:
      it: A corrente o a batteria
      en: Mains or battery powered
    qualifiers: [electric]
    streamId: electricals
    steps: [detach-battery-pack]
    basis:
      principle: electrical
