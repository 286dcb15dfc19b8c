name:
  it: Matita
  en: Pencil
synonyms:
  it: [lapis, matita colorata]
  en: [coloured pencil]
keywords:
  it: [trucioli di matita]
  en: [pencil crayon, pencil shavings]
frequency: 2
cases:
  - streamId: residual
    steps:
      - it: "È legno verniciato: non va nell'organico."
        en: "It is painted wood: not for organic waste."
    basis:
      principle: no-separate-collection
