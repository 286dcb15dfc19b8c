name:
  it: Straccio
  en: Rag
synonyms:
  it: [stracci, pezza, cencio]
  en: [cleaning rags]
frequency: 2
cases:
  - when:
      it: Sporco o logoro
      en: Dirty or worn out
    qualifiers: [dirty, broken]
    keywords:
      it: [straccio per pavimenti, vestiti ammuffiti]
      en: [floor cloth, mouldy clothes]
    streamId: residual
    steps: [close-in-bag]
    basis:
      principle: no-separate-collection
  - when:
      it: Pulito, in buono stato
      en: Clean, in good condition
    qualifiers: [clean, intact]
    keywords:
      it: [stracci puliti]
      en: [clean rags]
    streamId: clothes
    steps: [clean-dry-bag]
    basis:
      source: minimo-impatto-2009
  - when:
      it: Con vernice o solvente
      en: With paint or solvent
    keywords:
      it: [straccio con solvente, straccio sporco di vernice, straccio sporco di solvente]
      en: [solvent-soaked rag, paint rag]
    streamId: hazardous
    steps: [seal-in-tin, flammable-product]
    basis:
      principle: paint-solvents
