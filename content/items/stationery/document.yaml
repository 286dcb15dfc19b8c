name:
  it: Documenti cartacei
  en: Paperwork
synonyms:
  it: [bolletta, fattura, lettera]
  en: [documents, bill, letter]
keywords:
  it: [documenti, estratto conto, posta, corrispondenza, contratto, busta paga, referto, scartoffie, assegno, fascicolo, registro, carta stampata]
  en: [mail, post, invoice, bank statement, payslip, confidential papers, cheque]
frequency: 2
cases:
  - streamId: paper
    steps: [tear-personal-data]
    basis:
      principle: clean-paper
