name:
  it: Macchina telecomandata
  en: Remote-control toy
synonyms:
  it: [giocattolo radiocomandato, robot giocattolo]
  en: [RC car, toy robot]
keywords:
  it: [elicottero telecomandato]
  en: [RC helicopter]
frequency: 1
cases:
  - streamId: electricals
    steps:
      - remove-batteries
      - it: Porta anche il radiocomando.
        en: Take the controller too.
    basis:
      principle: electrical
parts: [batteries]
