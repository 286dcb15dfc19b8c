name:
  it: Scontrino
  en: Receipt
synonyms:
  it: [scontrino fiscale, carta termica]
  en: [till receipt, thermal paper]
keywords:
  it: [ricevuta del POS, ricevuta del bancomat, carta da fax, numeretto eliminacode, ricevuta]
  en: [cash register receipt, ATM slip, fax paper, till roll]
frequency: 3
cases:
  - streamId: residual
    steps: [thermal-paper]
    basis:
      source: comieco-christmas-2018
warnings:
  - it: Ricevute e fatture su carta comune vanno invece con la carta.
    en: Receipts and invoices on ordinary paper do go with paper.
