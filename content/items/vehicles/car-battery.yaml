name:
  it: Batteria dell'auto
  en: Car battery
synonyms:
  it: [batteria al piombo, batteria della moto]
  en: [lead-acid battery, motorcycle battery]
keywords:
  it: [batterie auto al piombo, accumulatore al piombo, batteria della macchina, batteria del motorino, batteria del camper, batteria del camion]
  en: [automotive battery, vehicle battery, marine battery]
frequency: 1
cases:
  - streamId: hazardous
    steps:
      - it: Trasportala dritta, senza aprirla.
        en: Carry it upright and do not open it.
      - it: Puoi anche lasciarla all'officina che la sostituisce.
        en: You can also leave it with the garage that replaces it.
    basis:
      source: ama-summary-2018
warnings:
  - it: "Contiene acido: usa i guanti. Non va nei contenitori delle pile."
    en: "It holds acid: wear gloves. It does not go in battery containers."
