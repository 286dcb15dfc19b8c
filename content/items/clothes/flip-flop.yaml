name:
  it: Ciabatte di plastica
  en: Flip-flops
synonyms:
  it: [infradito, ciabatte di gomma, ciabatte da mare]
  en: [plastic sandals, pool slides]
keywords:
  it: [ciabatte, Crocs, Havaianas]
  en: [Crocs, jelly shoes]
frequency: 2
cases:
  - streamId: residual
    steps: [object-not-packaging]
    basis:
      source: corepla-2019
