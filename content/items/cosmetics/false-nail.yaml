name:
  it: Unghie finte
  en: False nails
synonyms:
  it: [tip per unghie]
  en: [fake nails, press-on nails, acrylic nails]
keywords:
  it: [adesivi per unghie]
  en: [nail stickers]
frequency: 1
cases:
  - streamId: residual
    steps: [object-not-packaging]
    basis:
      principle: plastic-object
