name:
  it: Disco in vinile
  en: Vinyl record
synonyms:
  it: [vinile, LP]
  en: [record, LP]
keywords:
  it: [disco, 33 giri, 45 giri, 78 giri]
  en: [record album, gramophone record]
frequency: 1
cases:
  - streamId: residual
    steps: [object-not-packaging, donate]
    basis:
      principle: plastic-object
parts:
  - name:
      it: Copertina di cartone
      en: Card sleeve
    streamId: paper
    basis:
      principle: clean-paper
