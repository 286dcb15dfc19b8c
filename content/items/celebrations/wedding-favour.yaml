name:
  it: Bomboniera
  en: Wedding favour
synonyms:
  it: [sacchetto portaconfetti]
  en: [party favor]
keywords:
  it: [segnaposto]
  en: [tulle, place card holder]
frequency: 1
cases:
  - when:
      it: Di tulle, resina o metallo
      en: Tulle, resin or metal
    qualifiers: [fabric, plastic, metal]
    streamId: residual
    steps:
      - it: Togli confetti e bigliettino.
        en: Take out the sweets and the tag.
    basis:
      principle: no-separate-collection
  - when:
      it: Di vetro o ceramica
      en: Glass or ceramic
    qualifiers: [glass, crystal, ceramic]
    streamId: residual
    steps: [wrap-sharp, not-glass]
    basis:
      principle: other-glass-ceramics
parts: [card-box]
