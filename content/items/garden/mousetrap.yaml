name:
  it: Trappola per topi
  en: Mousetrap
synonyms:
  it: [colla per topi]
  en: [rat trap, glue trap]
frequency: 1
cases:
  - when:
      it: A scatto o a colla
      en: Snap or glue trap
    qualifiers: [manual]
    streamId: residual
    steps:
      - it: Maneggiala con i guanti.
        en: Handle it with gloves.
    basis:
      principle: no-separate-collection
  - when:
      it: Con esca avvelenata
      en: With poison bait
    keywords:
      it: [trappola per topi con veleno]
      en: [poison bait trap]
    streamId: hazardous
    steps: [keep-closed]
    basis:
      principle: household-chemicals
  - when:
      it: A corrente o a batteria
      en: Mains or battery powered
    qualifiers: [electric]
    streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
