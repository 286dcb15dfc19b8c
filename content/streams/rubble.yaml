name:
  it: Calcinacci
  en: Rubble
colourHex: '#C9B99B'
destination:
  it: Centro di raccolta AMA
  en: AMA collection centre
finalStep:
  it: Porta a un centro di raccolta AMA, in quantità domestiche. Chiedi prima al numero 800 867 035 se lo accetta.
  en: Take household amounts to an AMA collection centre. Ask first on 800 867 035 whether it takes it.
alternatives:
  it: Chiedi ad AMA al numero 800 867 035.
  en: Ask AMA on 800 867 035.
accepts:
  - it: Calcinacci, mattoni e piastrelle di piccoli lavori in casa
    en: Rubble, bricks and tiles from small jobs at home
rejects:
  - it: Amianto (Eternit)
    en: Asbestos (Eternit)
  - it: Quantità da cantiere
    en: Building-site quantities
sources:
  - centres-accept-2022
  - centres-access
