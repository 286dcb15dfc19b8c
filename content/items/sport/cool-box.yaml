name:
  it: Ghiacciaia portatile
  en: Cool box
synonyms:
  it: [frigo da campeggio, frigo portatile]
  en: [cooler, ice chest]
frequency: 1
cases:
  - when:
      it: Senza parti elettriche
      en: No electrical parts
    streamId: bulky
    steps: [empty]
    basis:
      principle: hard-plastic-object
  - when:
      it: A corrente o a batteria
      en: Mains or battery powered
    qualifiers: [electric]
    streamId: electricals
    steps: [empty]
    basis:
      principle: electrical
warnings: [not-packaging]
