name:
  it: Pompa della piscina
  en: Pool pump
synonyms:
  it: [pompa del laghetto, pompa dell'acqua]
  en: [pond pump, water pump]
keywords:
  it: [robot per piscina]
  en: [pool robot, fountain pump]
frequency: 1
cases:
  - streamId: electricals
    steps: [mains-off, drain-water]
    basis:
      principle: electrical
