name:
  it: Olio di lino cotto
  en: Boiled linseed oil
synonyms:
  it: [olio per teak]
  en: [teak oil, wood oil]
keywords:
  it: []
  en: [tung oil, Danish oil]
frequency: 1
cases:
  - when:
      it: Con prodotto dentro
      en: With product left
    qualifiers: [full]
    streamId: hazardous
    steps: [keep-closed]
    basis:
      principle: household-chemicals
  - when:
      it: Contenitore vuoto
      en: Empty container
    qualifiers: [empty]
    streamId: plastic-metal
    steps: [only-if-empty, hazard-symbol-doubt]
    basis:
      principle: plastic-packaging
warnings:
  - it: Gli stracci imbevuti possono prendere fuoco da soli.
    en: Rags soaked in it can catch fire by themselves.
