name:
  it: Timbro
  en: Rubber stamp
synonyms:
  it: []
  en: []
keywords:
  it: [tampone per timbri, datario]
  en: [ink pad, date stamp]
frequency: 1
cases:
  - streamId: residual
    steps:
      - it: Chiudilo, perché l'inchiostro non macchi.
        en: Close it so that the ink does not stain.
    basis:
      principle: no-separate-collection
