name:
  it: Coltello da cucina
  en: Kitchen knife
synonyms:
  it: [coltello]
  en: [knife]
keywords:
  it: [coltello da pane, mannaia, mezzaluna]
  en: [knives, bread knife, cleaver, carving knife]
frequency: 1
cases:
  - when:
      it: Grande, di metallo
      en: Large, metal
    qualifiers: [large, metal]
    streamId: bulky
    steps: [sheathe-kitchen-blade]
    basis:
      principle: wood-metal-object
  - when:
      it: Piccolo o di ceramica
      en: Small or ceramic
    qualifiers: [small, ceramic]
    keywords:
      it: [spelucchino, coltello da tavola]
      en: [paring knife, table knife]
    streamId: residual
    steps: [sheathe-kitchen-blade]
    basis:
      principle: no-separate-collection
warnings: [not-packaging]
