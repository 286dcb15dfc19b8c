name:
  it: Pietra pomice
  en: Pumice stone
synonyms:
  it: [pomice]
  en: [pumice]
keywords:
  it: [raspa per talloni, levacalli]
  en: [foot file, callus remover]
frequency: 1
cases:
  - streamId: residual
    steps: [no-need-to-dismantle]
    basis:
      principle: no-separate-collection
