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
  - streamId: residual
    steps:
      - it: Togli confetti e bigliettino.
        en: Take out the sweets and the tag.
    basis:
      principle: no-separate-collection
parts: [card-box]
warnings: [not-glass]
