name:
  it: Forno a microonde
  en: Microwave
synonyms:
  it: [microonde]
  en: [microwave oven]
frequency: 1
cases:
  - streamId: electricals
    steps:
      - it: Togli il piatto di vetro.
        en: Take out the glass plate.
      - appliance-take-back
    basis:
      principle: electrical
parts:
  - name:
      it: Piatto di vetro
      en: Glass plate
    streamId: residual
    basis:
      principle: other-glass-ceramics
warnings:
  - it: "Non aprire la scocca: può dare la scossa anche a spina staccata."
    en: "Do not open the casing: it can give a shock even when unplugged."
