name:
  it: Album fotografico
  en: Photo album
synonyms:
  it: [album di foto]
  en: [scrapbook]
frequency: 1
cases:
  - streamId: residual
    steps:
      - it: Sfila le foto che vuoi tenere.
        en: Take out the photos that you want to keep.
    basis:
      principle: no-separate-collection
parts:
  - name:
      it: Pagine di solo cartoncino
      en: Plain card pages
    streamId: paper
    basis:
      principle: clean-paper
