name:
  it: Bersaglio per freccette
  en: Dartboard
synonyms:
  it: [freccette]
  en: [darts]
frequency: 1
cases:
  - when:
      it: Senza parti elettriche
      en: No electrical parts
    streamId: residual
    steps: [wrap-sharp]
    basis:
      principle: no-separate-collection
  - when:
      it: A corrente o a batteria
      en: Mains or battery powered
    qualifiers: [electric]
    streamId: electricals
    steps: [remove-batteries]
    basis:
      principle: electrical
