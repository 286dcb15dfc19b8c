name:
  it: Cassetta della lettiera
  en: Litter tray
synonyms:
  it: [toilette per gatti]
  en: [litter box]
frequency: 1
cases:
  - when:
      it: Non entra in un sacco
      en: Too big for a bin bag
    qualifiers: [large]
    streamId: bulky
    steps: [empty-rinse]
    basis:
      principle: hard-plastic-object
  - when:
      it: Entra in un sacco
      en: Fits in a bin bag
    qualifiers: [small]
    keywords:
      it: [paletta per lettiera]
      en: [litter scoop]
    streamId: residual
    steps: [empty-rinse]
    basis:
      principle: plastic-object
  - when:
      it: A corrente o a batteria
      en: Mains or battery powered
    qualifiers: [electric]
    keywords:
      it: [lettiera autopulente]
      en: [self-cleaning litter box]
    streamId: electricals
    steps: [empty]
    basis:
      principle: electrical
warnings: [not-packaging]
