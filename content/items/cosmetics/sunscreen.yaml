name:
  it: Crema solare
  en: Sunscreen
synonyms:
  it: [tubetto di crema solare, protezione solare]
  en: [sun cream, suntan lotion, sunblock]
keywords:
  it: [doposole, abbronzante, autoabbronzante]
  en: [aftersun, fake tan]
frequency: 2
cases:
  - when:
      it: Contenitore vuoto
      en: Empty container
    qualifiers: [empty]
    streamId: plastic-metal
    steps: [empty]
    basis:
      source: corepla-2019
  - when:
      it: Avanzata, non in bomboletta
      en: Left over, not an aerosol
    qualifiers: [full]
    streamId: residual
    steps: [keep-closed]
    basis:
      principle: no-separate-collection
  - when:
      it: Bomboletta non vuota
      en: Aerosol, not empty
    qualifiers: [full, metal]
    keywords:
      it: [solare spray non finito, solare spray pieno, crema solare spray piena]
      en: [leftover sunscreen aerosol, full sunscreen spray]
    streamId: hazardous
    steps: [refit-cap]
    basis:
      principle: pressurised-gas
