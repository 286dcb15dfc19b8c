name:
  it: Portasapone
  en: Soap dish
synonyms:
  it: [portasaponetta]
  en: [soap holder]
keywords:
  it: [portaspazzolini, dosasapone, portarotolo del bagno]
  en: [toothbrush holder, soap dispenser, toilet roll holder]
frequency: 1
cases:
  - when:
      it: Di plastica o metallo
      en: Plastic or metal
    qualifiers: [plastic, metal]
    streamId: residual
    steps: [empty]
    basis:
      principle: plastic-object
  - when:
      it: Di vetro o ceramica
      en: Glass or ceramic
    qualifiers: [glass, ceramic]
    streamId: residual
    steps: [wrap-sharp]
    basis:
      principle: other-glass-ceramics
warnings: [not-packaging, not-glass]
