name:
  it: Agenda
  en: Diary
synonyms:
  it: [diario, rubrica]
  en: [planner, address book]
keywords:
  it: [Moleskine, Smemoranda]
  en: [journal, Moleskine]
frequency: 1
cases:
  - streamId: paper
    steps:
      - it: Stacca la copertina, se non è di carta.
        en: Tear off the cover unless it is paper.
      - tear-personal-data
    basis:
      principle: clean-paper
parts: [plastic-binding]
