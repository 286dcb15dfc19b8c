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
  - when:
      it: Pochi pezzi
      en: A few pieces
    qualifiers: [small]
    streamId: residual
    steps: [wrap-if-shattered]
    basis:
      source: coreve
  - when:
      it: In grande quantità
      en: A large amount
    streamId: rubble
    steps: [box-crockery]
    basis:
      principle: other-glass-ceramics
warnings: [not-glass]
