name:
  it: Massaggiagengive
  en: Teething ring
synonyms:
  it: [anello da dentizione, dentaruolo]
  en: [teether]
frequency: 1
cases:
  - streamId: residual
    steps:
      - it: Se contiene gel, non forarlo.
        en: If it holds gel, do not pierce it.
    basis:
      principle: plastic-object
warnings: [not-packaging]
