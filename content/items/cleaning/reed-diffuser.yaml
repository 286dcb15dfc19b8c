name:
  it: Profumatore a bastoncini
  en: Reed diffuser
synonyms:
  it: [diffusore a bastoncini]
  en: [fragrance sticks]
frequency: 2
cases:
  - when:
      it: Boccetta vuota
      en: Empty bottle
    qualifiers: [empty]
    streamId: glass
    steps:
      - it: Togli bastoncini e tappo.
        en: Take out the reeds and stopper.
    basis:
      principle: glass-packaging
  - when:
      it: Con prodotto dentro
      en: With product left
    qualifiers: [full]
    streamId: hazardous
    steps: [keep-closed, flammable-product]
    basis:
      principle: household-chemicals
parts:
  - name:
      it: Bastoncini
      en: Reeds
    streamId: residual
    basis:
      principle: no-separate-collection
