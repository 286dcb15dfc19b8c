name:
  it: Piano a induzione
  en: Induction hob
synonyms:
  it: [fornello elettrico, piastra a induzione]
  en: [electric hob, hot plate]
keywords:
  it: [piano cottura in vetroceramica, fornelletto elettrico, scaldavivande]
  en: [ceramic hob, electric stove, electric burner, food warmer]
frequency: 1
cases:
  - streamId: electricals
    steps: [mains-off, appliance-take-back]
    basis:
      principle: electrical
warnings: [not-glass]
