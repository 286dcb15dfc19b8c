name:
  it: Pannello solare
  en: Solar panel
synonyms:
  it: [pannello fotovoltaico]
  en: [photovoltaic panel]
keywords:
  it: [fotovoltaico]
  en: [PV module]
frequency: 1
cases:
  - when:
      it: Di un impianto fisso
      en: From a fixed installation
    qualifiers: [large]
    streamId: electricals
    steps:
      - it: Fallo scollegare da un tecnico.
        en: Have a technician disconnect it.
      - check-centre
    basis:
      principle: electrical
  - when:
      it: Piccolo o portatile
      en: Small or portable
    qualifiers: [small]
    keywords:
      it: [caricatore solare]
      en: [solar charger]
    streamId: electricals
    steps: [keep-device-whole, small-device-take-back]
    basis:
      principle: electrical
