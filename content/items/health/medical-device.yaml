name:
  it: Apparecchio elettromedicale
  en: Electronic medical device
synonyms:
  it: [elettromedicale, dispositivo medico elettronico]
  en: [medical device, medical equipment]
keywords:
  it: [saturimetro, pulsossimetro, elettrostimolatore, magnetoterapia, CPAP, concentratore di ossigeno]
  en: [pulse oximeter, TENS machine, CPAP machine, oxygen concentrator]
frequency: 1
cases:
  - streamId: electricals
    steps: [return-if-on-loan, remove-batteries]
    basis:
      principle: electrical
