name:
  it: Sigaretta elettronica
  en: E-cigarette
synonyms:
  it: [svapo, e-cig, sigaretta elettronica usa e getta]
  en: [vape, disposable vape, vape pen]
keywords:
  it: [puff, vape, IQOS, glo, Elf Bar, riscaldatore di tabacco, narghilè elettronico, pipa elettronica, sigaro elettronico, sigaretta usa e getta]
  en: [electronic cigarette, Juul, IQOS, Elf Bar, heated tobacco device, electronic hookah, electronic pipe]
frequency: 2
cases:
  - streamId: electricals
    steps:
      - remove-batteries
      - it: La ritirano anche i tabaccai con il contenitore Recycle-Cig, senza acquisto.
        en: Tobacconists with a Recycle-Cig box also take it, with no purchase.
    basis:
      source: e-cigarettes-2023
parts: [batteries]
warnings:
  - built-in-battery
  - it: Non aprire quelle usa e getta per togliere la batteria.
    en: Do not open a disposable one to get the battery out.
