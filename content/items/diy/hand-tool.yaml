name:
  it: Attrezzi da lavoro
  en: Hand tool
synonyms:
  it: [attrezzi, utensili da lavoro, ferri]
  en: [tools]
keywords:
  it: [scalpello, raspa, lima per ferro, pialla, piede di porco, sgorbia, rivettatrice, attrezzi per il fai da te]
  en: [chisel, rasp, metal file, hand plane, crowbar, staple gun, caulking gun]
frequency: 1
cases:
  - when:
      it: Di dimensioni normali
      en: Full-size
    qualifiers: [large, metal, wood]
    streamId: bulky
    steps: [donate, wrap-sharp]
    basis:
      principle: wood-metal-object
  - when:
      it: Tascabile
      en: Pocket-size
    qualifiers: [small]
    keywords:
      it: [punteruolo, succhiello, cacciavite di precisione]
      en: [awl, gimlet, precision screwdriver]
    streamId: residual
    steps: [wrap-sharp]
    basis:
      principle: no-separate-collection
warnings: [not-packaging]
