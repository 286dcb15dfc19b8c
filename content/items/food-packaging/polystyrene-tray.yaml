name:
  it: Vaschetta di polistirolo
  en: Polystyrene tray
synonyms:
  it: [vaschetta della carne, vassoio di polistirolo]
  en: [meat tray, foam tray]
keywords:
  it: [vaschetta del pesce, polistirolo per alimenti]
  en: [styrofoam tray, styrofoam food container]
frequency: 3
cases:
  - streamId: plastic-metal
    steps:
      - it: Svuota e togli il tampone assorbente.
        en: Empty it and remove the absorbent pad.
    basis:
      source: ama-packaging
parts:
  - plastic-film
  - name:
      it: Tampone assorbente
      en: Absorbent pad
    streamId: residual
    basis:
      principle: no-separate-collection
