name:
  it: Carta di credito
  en: Bank card
synonyms:
  it: [bancomat, tessera con chip]
  en: [credit card, debit card]
keywords:
  it: [carta di debito, carta prepagata, Postepay, tessera sanitaria, smart card, tessera Metrebus, badge elettronico]
  en: [chip card, smart card, contactless card, health card, key card]
frequency: 1
cases:
  - streamId: electricals
    steps:
      - it: Taglia chip e banda magnetica.
        en: Cut through the chip and the stripe.
      - small-device-take-back
    basis:
      principle: electrical
warnings:
  - it: "Non abbiamo trovato una regola AMA: per via del chip la trattiamo come un rifiuto elettrico."
    en: "We found no AMA rule: because of its chip we treat it as electrical waste."
