name:
  it: Assorbente igienico
  en: Sanitary pad
synonyms:
  it: [assorbente, salvaslip]
  en: [sanitary towel, sanitary napkin, panty liner]
keywords:
  it: [proteggislip, assorbenti post parto, Lines]
  en: [menstrual pad, period pad, maxi pad, feminine hygiene products]
frequency: 3
cases:
  - streamId: residual
    steps: [close-in-bag]
    basis:
      source: minimo-impatto-2009
parts: [outer-plastic-pack]
warnings: [never-flush]
