name:
  it: Insetticida
  en: Insecticide
synonyms:
  it: [insetticida spray, moschicida]
  en: [insect spray, fly spray, bug spray]
keywords:
  it: [Baygon, Raid, flit, DDT, spray per scarafaggi, spray per vespe]
  en: [Raid, wasp spray, cockroach spray]
frequency: 2
cases:
  - when:
      it: Bomboletta non vuota
      en: Aerosol, not empty
    qualifiers: [full]
    streamId: hazardous
    steps: [refit-cap]
    basis:
      principle: pressurised-gas
  - when:
      it: Bomboletta del tutto vuota
      en: Completely empty aerosol
    qualifiers: [empty]
    streamId: plastic-metal
    steps: [check-no-gas-left]
    basis:
      principle: steel-packaging
  - when:
      it: Liquido o in polvere
      en: Liquid or powder
    qualifiers: [full]
    keywords:
      it: [polvere per formiche, insetticida liquido]
      en: [ant powder, ant killer]
    streamId: hazardous
    steps: [keep-closed, away-from-children-pets]
    basis:
      principle: household-chemicals
warnings: [never-pierce, hazard-symbol-doubt]
