name:
  it: Skateboard
  en: Skateboard
synonyms:
  it: [skate, longboard]
  en: [longboard]
frequency: 1
cases:
  - when:
      it: Senza parti elettriche
      en: No electrical parts
    streamId: bulky
    steps: [donate]
    basis:
      principle: wood-metal-object
  - when:
      it: A corrente o a batteria
      en: Mains or battery powered
    qualifiers: [electric]
    streamId: electricals
    steps: [detach-battery-pack, built-in-battery]
    basis:
      principle: electrical
