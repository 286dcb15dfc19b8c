# The material codes of Decision 97/129/EC, and 7 for other plastics.
- itemId: pet-packaging
  numbers: [1]
  abbreviations: [pet, pete, rpet]
  material: { it: plastica, en: plastic }
- itemId: hdpe-packaging
  numbers: [2]
  abbreviations: [hdpe, pehd, pead, pe]
  material: { it: plastica, en: plastic }
- itemId: pvc-packaging
  numbers: [3]
  abbreviations: [pvc, v]
  material: { it: plastica, en: plastic }
- itemId: ldpe-packaging
  numbers: [4]
  abbreviations: [ldpe, peld, lldpe, pelld, pebd, pe]
  material: { it: plastica, en: plastic }
- itemId: pp-packaging
  numbers: [5]
  abbreviations: [pp, opp, bopp]
  material: { it: plastica, en: plastic }
- itemId: ps-packaging
  numbers: [6]
  abbreviations: [ps, eps]
  material: { it: plastica, en: plastic }
- itemId: other-plastic-packaging
  numbers: [7]
  abbreviations: [o, other, altro, altri]
  material: { it: plastica, en: plastic }
- itemId: pap-packaging
  numbers: [20, 21, 22]
  abbreviations: [pap]
  material: { it: carta, en: paper }
- itemId: fe-packaging
  numbers: [40]
  abbreviations: [fe, acc]
  material: { it: acciaio, en: steel }
- itemId: alu-packaging
  numbers: [41]
  abbreviations: [alu, al]
  material: { it: alluminio, en: aluminium }
- itemId: for-wood-packaging
  numbers: [50]
  abbreviations: [for]
  material: { it: legno, en: wood }
- itemId: for-cork-packaging
  numbers: [51]
  abbreviations: [for]
  material: { it: sughero, en: cork }
- itemId: tex-packaging
  numbers: [60, 61]
  abbreviations: [tex, cot]
  material: { it: stoffa, en: fabric }
- itemId: gl-packaging
  numbers: [70, 71, 72]
  abbreviations: [gl]
  material: { it: vetro, en: glass }
- itemId: paper-plastic-aluminium-composite
  numbers: [84]
  abbreviations: [pap]
  isComposite: true
  material: { it: poliaccoppiato, en: composite }
- itemId: paper-plastic-composite
  numbers: [81]
  abbreviations: [pap]
  isComposite: true
  material: { it: poliaccoppiato, en: composite }
- itemId: paper-metal-composite
  numbers: [80, 82, 83, 85]
  abbreviations: [pap]
  isComposite: true
  material: { it: poliaccoppiato, en: composite }
- itemId: plastic-metal-composite
  numbers: [90, 91, 92]
  abbreviations: [pet, hdpe, pehd, pvc, ldpe, peld, pe, pp, opp, ps, o, other, alu, al, fe]
  isComposite: true
  material: { it: poliaccoppiato, en: composite }
- itemId: glass-composite
  numbers: [95, 96, 97, 98]
  abbreviations: [gl]
  isComposite: true
  material: { it: poliaccoppiato, en: composite }
