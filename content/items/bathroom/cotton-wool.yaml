name:
  it: Ovatta
  en: Cotton wool
synonyms:
  it: [cotone idrofilo, batuffolo di cotone, bambagia]
  en: [cotton ball, absorbent cotton]
keywords:
  it: [dischetti struccanti, dischetti di cotone, dischetti levatrucco]
  en: [cotton pad, cotton rounds, make-up remover pad]
frequency: 3
cases:
  - streamId: residual
    steps: [never-flush]
    basis:
      principle: no-separate-collection
