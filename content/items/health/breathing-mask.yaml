name:
  it: Mascherina per aerosol
  en: Nebuliser mask
synonyms:
  it: [maschera per ossigeno]
  en: [oxygen mask]
keywords:
  it: [ampolla per aerosol, cannula nasale, distanziatore per inalatore]
  en: [nasal cannula, oxygen tubing, inhaler spacer, CPAP mask]
frequency: 1
cases:
  - streamId: residual
    steps: [close-in-bag]
    basis:
      principle: plastic-object
warnings: [not-packaging]
