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
  - when:
      it: Pochi pezzi
      en: A few pieces
    qualifiers: [small]
    streamId: residual
    steps:
      - it: "Chiudili in una scatolina: pungono."
        en: "Shut them in a small box: they are sharp."
    basis:
      principle: no-separate-collection
  - when:
      it: Molti o grandi
      en: Many or large
    qualifiers: [large]
    streamId: bulky
    steps:
      - it: Raccoglili in un secchio o in un barattolo.
        en: Gather them in a bucket or tin.
    basis:
      principle: wood-metal-object
warnings: [not-packaging]
