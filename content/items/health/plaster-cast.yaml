name:
  it: Gesso ortopedico
  en: Plaster cast
synonyms:
  it: [ingessatura]
  en: [orthopaedic cast, arm cast]
frequency: 1
cases:
  - streamId: residual
    steps: [close-in-bag]
    basis:
      principle: no-separate-collection
