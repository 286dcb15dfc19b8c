name:
  it: Vetro con altri materiali C/GL (95–98)
  en: C/GL glass with other materials (95–98)
synonyms:
  it: [vetro accoppiato]
  en: [glass composite]
frequency: 1
cases:
  - when:
      it: Non separabile
      en: Inseparable
    streamId: residual
    steps: [empty]
    basis:
      principle: no-separate-collection
  - when:
      it: Bottiglia o vasetto separabile
      en: A bottle or jar that comes apart
    streamId: glass
    steps: [remove-other-materials]
    basis:
      principle: glass-packaging
warnings:
  - it: "Non abbiamo trovato una regola di AMA: nel dubbio, indifferenziato."
    en: "We found no AMA rule: if in doubt, residual waste."
