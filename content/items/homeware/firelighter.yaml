name:
  it: Accendifuoco
  en: Firelighter
synonyms:
  it: [Diavolina]
  en: [fire starter]
frequency: 1
cases:
  - when:
      it: Al petrolio o liquido
      en: Petroleum based or liquid
    qualifiers: [full]
    keywords:
      it: [liquido accendifuoco, benzina per accendini, bioetanolo, olio per lampade]
      en: [lighter fluid, bioethanol, lamp oil]
    streamId: hazardous
    steps: [keep-closed]
    basis:
      principle: household-chemicals
  - when:
      it: In legno e cera
      en: Wood and wax
    qualifiers: [wood, natural]
    streamId: residual
    steps:
      - it: Tienilo lontano da cenere e brace.
        en: Keep it away from ash and embers.
    basis:
      principle: no-separate-collection
