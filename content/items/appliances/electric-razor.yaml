name:
  it: Rasoio elettrico
  en: Electric razor
synonyms:
  it: [regolabarba, rasoio ricaricabile]
  en: [electric shaver, beard trimmer]
keywords:
  it: [tagliabarba, OneBlade]
  en: [shaver, OneBlade]
frequency: 1
cases:
  - streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      source: small-electricals-2016
parts: [batteries]
warnings: [built-in-battery]
