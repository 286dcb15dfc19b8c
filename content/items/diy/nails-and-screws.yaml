name:
  it: Chiodi e viti
  en: Nails and screws
synonyms:
  it: [chiodi, viti, bulloni]
  en: [screws, nuts and bolts, metal nails]
keywords:
  it: [dadi e rondelle, rivetti, minuteria, ferramenta, molla, gancetti]
  en: [bolts, rivets, metal washers, fasteners, hardware, screw hooks, metal spring]
frequency: 2
cases:
  - streamId: residual
    steps:
      - it: "Chiudili in una scatolina: pungono."
        en: "Shut them in a small box: they are sharp."
      - many-pieces-to-centre
    basis:
      principle: no-separate-collection
warnings: [not-packaging]
