name:
  it: Seggiolino auto
  en: Child car seat
synonyms:
  it: [seggiolino, ovetto per auto]
  en: [car seat, baby car seat, booster seat]
keywords:
  it: [ovetto, rialzo per auto, seggiolino per bambini]
  en: [infant seat, Isofix base]
frequency: 1
cases:
  - streamId: bulky
    steps:
      - it: Togli il dispositivo antiabbandono.
        en: Remove any child reminder alarm.
      - it: "Se ha subito un incidente, non regalarlo: taglia le cinghie."
        en: "If it has been in a crash, do not give it away: cut the straps."
    basis:
      principle: hard-plastic-object
parts:
  - name:
      it: Dispositivo antiabbandono
      en: Child reminder alarm
    streamId: electricals
    basis:
      principle: electrical
