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
  - streamId: electricals
    steps:
      - it: Se è fisso, fallo scollegare da un tecnico.
        en: If it is fixed, have a technician remove it.
      - check-centre
    basis:
      principle: electrical
