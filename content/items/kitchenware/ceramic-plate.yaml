name:
  it: Piatto di ceramica
  en: Ceramic plate
synonyms:
  it: [piatto, piatto di porcellana]
  en: [plate, china plate]
keywords:
  it: [piattino, piatto fondo, piatto da portata, piatto rotto]
  en: [dinner plate, saucer, platter, broken plate]
frequency: 2
cases:
  - streamId: residual
    steps: [wrap-if-shattered, many-pieces-to-centre]
    basis:
      source: coreve
warnings: [not-glass]
