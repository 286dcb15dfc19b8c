name:
  it: Smalto per unghie
  en: Nail polish
synonyms:
  it: [smalto, boccetta di smalto]
  en: [nail varnish, nail polish bottle]
keywords:
  it: [semipermanente, top coat, gel per unghie]
  en: [gel polish, top coat, nail lacquer]
frequency: 2
cases:
  - when:
      it: Con smalto, anche secco
      en: With polish, even dried
    qualifiers: [full]
    keywords:
      it: [smalto secco]
      en: [dried nail polish]
    streamId: hazardous
    steps: [keep-closed, flammable-product]
    basis:
      principle: paint-solvents
  - when:
      it: Boccetta vuota e pulita
      en: Empty, clean bottle
    qualifiers: [empty]
    streamId: glass
    steps:
      - it: Togli il tappo con il pennellino.
        en: Take off the cap with the brush.
    basis:
      principle: glass-packaging
parts:
  - name:
      it: Pennellino della boccetta vuota
      en: Brush of the empty bottle
    streamId: residual
    basis:
      principle: no-separate-collection
warnings: [never-drain]
