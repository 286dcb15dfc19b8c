name:
  it: Zanzariera elettrica
  en: Bug zapper
synonyms:
  it: [racchetta elettrica, lampada antizanzare]
  en: [electric fly swatter, insect killer lamp]
keywords:
  it: [fulmina insetti, racchetta antizanzare, scacciatopi a ultrasuoni]
  en: [mosquito lamp, ultrasonic pest repeller]
frequency: 1
cases:
  - streamId: electricals
    steps:
      - remove-batteries
      - it: Se ha un tubo luminoso, non romperlo.
        en: If it has a light tube, do not break it.
    basis:
      principle: electrical
parts: [batteries]
