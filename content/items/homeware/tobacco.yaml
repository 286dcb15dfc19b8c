name:
  it: Tabacco
  en: Tobacco
synonyms:
  it: [trinciato]
  en: [rolling tobacco]
keywords:
  it: [sigaro, sigaro toscano, cenere di sigaretta, cartine per sigarette, Rizla, snus, bustine di nicotina]
  en: [cigar, cigarette ash, rolling papers, chewing tobacco, snus, nicotine pouch]
frequency: 2
cases:
  - streamId: residual
    steps:
      - it: Se è stato acceso, spegnilo del tutto.
        en: If it was lit, put it out completely.
    basis:
      principle: no-separate-collection
