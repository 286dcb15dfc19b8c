name:
  it: Colla vinilica
  en: PVA glue
synonyms:
  it: [Vinavil, colla bianca]
  en: [white glue, school glue]
frequency: 2
cases:
  - when:
      it: Con colla rimasta
      en: With glue left
    qualifiers: [full]
    streamId: residual
    steps: [dry-out]
    basis:
      principle: no-separate-collection
  - when:
      it: Flacone vuoto
      en: Empty bottle
    qualifiers: [empty]
    streamId: plastic-metal
    steps: [empty]
    basis:
      principle: plastic-packaging
warnings: [never-drain]
