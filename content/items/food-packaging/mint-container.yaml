name:
  it: Contenitore delle gomme da masticare
  en: Gum container
synonyms:
  it: [barattolino delle caramelle]
  en: [mint dispenser]
keywords:
  it: [scatolina dei Tic Tac, dosatore del dolcificante]
  en: [Tic Tac box, sweetener dispenser]
frequency: 2
cases:
  - streamId: plastic-metal
    steps: [empty]
    basis:
      principle: plastic-packaging
