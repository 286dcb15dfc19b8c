name:
  it: Calendario
  en: Calendar
synonyms:
  it: [calendario da parete]
  en: [wall calendar]
keywords:
  it: [calendario da tavolo, almanacco]
  en: [desk calendar]
frequency: 1
cases:
  - streamId: paper
    steps: [remove-binding]
    basis:
      principle: clean-paper
parts: [plastic-binding]
