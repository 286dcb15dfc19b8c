name:
  it: Apparecchio per manicure
  en: Electric manicure set
synonyms:
  it: [fresa per unghie, lampada UV per unghie]
  en: [nail drill, UV nail lamp]
keywords:
  it: [fornetto per unghie, spazzola viso elettrica, sauna facciale, levacalli elettrico]
  en: [facial cleansing brush, facial steamer, electric foot file]
frequency: 1
cases:
  - streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
parts: [batteries]
