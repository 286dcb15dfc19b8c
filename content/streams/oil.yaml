name:
  it: Oli esausti
  en: Used oil
colourHex: '#6F6A00'
destination:
  it: Centro di raccolta o punto per oli
  en: Collection centre or oil point
finalStep:
  it: Porta in un contenitore ben chiuso a un centro di raccolta AMA.
  en: Take it in a tightly closed container to an AMA collection centre.
alternatives:
  it: Per l'olio da cucina ci sono punti anche in alcuni mercati e scuole. Chiedi ad AMA al numero 800 867 035.
  en: Some markets and schools also have points for cooking oil. Ask AMA on 800 867 035.
accepts:
  - it: Olio di frittura e di conserva, freddo
    en: Frying oil and oil from preserves, cooled
rejects:
  - it: Olio motore nei punti per l'olio da cucina
    en: Engine oil at cooking oil points
  - it: Vernici e solventi
    en: Paint and solvents
sources:
  - cooking-oil-2021
  - centres-accept-2022
