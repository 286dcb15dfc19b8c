name:
  it: Inalatore per asma
  en: Inhaler
synonyms:
  it: [inalatore, spray per asma]
  en: [asthma inhaler, puffer]
keywords:
  it: [Ventolin, broncodilatatore, Diskus]
  en: [Ventolin, asthma pump]
frequency: 2
cases:
  - streamId: medicines
    steps:
      - unbox-keep-closed
      - it: Anche se sembra finito, può contenere ancora farmaco e gas.
        en: Even when it seems finished, it may still hold medicine and gas.
    basis:
      principle: medicines
parts: [box-and-leaflet]
warnings: [never-pierce]
