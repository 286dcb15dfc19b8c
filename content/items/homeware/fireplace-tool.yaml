name:
  it: Attrezzi del camino
  en: Fireplace tools
synonyms:
  it: [attizzatoio, parascintille]
  en: [poker, fireguard]
keywords:
  it: [alari, portalegna, soffietto]
  en: [andirons, fire grate, log holder, bellows]
frequency: 1
cases:
  - streamId: bulky
    steps: [cool]
    basis:
      principle: wood-metal-object
