name:
  it: Pasta per il cambio
  en: Nappy cream
synonyms:
  it: [pasta all'ossido di zinco]
  en: [diaper cream, zinc cream]
keywords:
  it: [Fissan, olio per neonati]
  en: [Sudocrem, baby oil, baby lotion]
frequency: 2
cases:
  - when:
      it: Contenitore vuoto
      en: Empty container
    qualifiers: [empty]
    streamId: plastic-metal
    steps: [empty]
    basis:
      principle: plastic-packaging
  - when:
      it: Con prodotto dentro
      en: With product left
    qualifiers: [full]
    streamId: residual
    steps: [keep-closed]
    basis:
      principle: no-separate-collection
warnings:
  - it: Se è una pomata medicinale non finita, va con i farmaci.
    en: An unfinished medicated ointment goes with medicines.
