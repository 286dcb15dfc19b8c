name:
  it: Gasatore per l'acqua
  en: Soda maker
synonyms:
  it: [gasatore]
  en: [sparkling water maker]
keywords:
  it: [SodaStream]
  en: [SodaStream, carbonator]
frequency: 1
cases:
  - when:
      it: Manuale, senza cilindro
      en: Manual, cylinder removed
    qualifiers: [manual]
    streamId: residual
    steps:
      - it: Svita e togli il cilindro del gas.
        en: Unscrew and remove the gas cylinder.
    basis:
      principle: plastic-object
  - when:
      it: Con spina o pile
      en: With plug or batteries
    qualifiers: [electric]
    streamId: electricals
    steps:
      - it: Svita e togli il cilindro del gas.
        en: Unscrew and remove the gas cylinder.
    basis:
      principle: electrical
parts:
  - name:
      it: Cilindro di CO2
      en: CO2 cylinder
    streamId: ask-ama
    basis:
      principle: no-known-route
