name:
  it: Abiti e tessili
  en: Clothes and textiles
colourHex: '#B0306A'
destination:
  it: Cassonetto amaranto
  en: Amaranth (dark pink) clothes bin
finalStep:
  it: Porta a un cassonetto per abiti o a un centro di raccolta AMA.
  en: Take it to a clothes bin or an AMA collection centre.
oldColourNote:
  it: 'I vecchi cassonetti per abiti sono gialli: leggi la scritta.'
  en: Old clothes bins are yellow, so read the label.
alternatives:
  it: I cassonetti per abiti si stanno spostando presso mercati, scuole, parrocchie e municipi. Anche le raccolte AMA del fine settimana ritirano i tessili.
  en: Clothes bins are moving to markets, schools, parishes and municipio offices. AMA’s weekend collections take textiles too.
accepts:
  - it: Abiti, scarpe, borse e accessori
    en: Clothes, shoes, bags and accessories
  - it: Coperte, tende e stoffe
    en: Blankets, curtains and fabric
rejects:
  - it: Stracci sporchi di olio o vernice
    en: Rags soiled by oil or paint
  - it: Capi con parti elettriche
    en: Anything with electrical parts
sources:
  - clothes-bins-2025
  - weekend-march-2026
