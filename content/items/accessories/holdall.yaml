name:
  it: Borsone
  en: Holdall
synonyms:
  it: [borsa da viaggio, borsa da palestra]
  en: [duffel bag, gym bag, travel bag]
keywords:
  it: [sacca sportiva]
  en: [sports bag]
frequency: 1
cases:
  - when:
      it: Con normale usura
      en: With ordinary wear
    qualifiers: [intact]
    streamId: clothes
    steps: [empty-pockets, clean-dry-bag]
    basis:
      source: weekend-march-2026
  - when:
      it: A pezzi o con muffa
      en: Falling apart or mouldy
    qualifiers: [broken, dirty]
    streamId: residual
    steps: [close-in-bag]
    basis:
      principle: no-separate-collection
