close-in-bag:
  it: Chiudi in un sacchetto.
  en: Close it in a bag.
check-no-gas-left:
  it: Controlla che non esca più gas.
  en: Check that no more gas comes out.
refit-cap:
  it: Rimetti il tappo, senza svuotare.
  en: Put the cap back on. Do not empty it.
never-flush:
  it: Mai nel WC.
  en: Never flush it.
wring-out:
  it: Strizza bene.
  en: Wring it out.
keep-blister:
  it: Togli la scatola, lascia il blister.
  en: Remove the box, keep the blister pack.
unbox-keep-closed:
  it: Togli la scatola e chiudi bene.
  en: Remove the box and close it tightly.
cap-needle:
  it: Rimetti il cappuccio all'ago.
  en: Put the cap back on the needle.
use-rigid-container:
  it: Chiudi in un contenitore rigido.
  en: Close it in a rigid container.
needles-disputed:
  it: 'Le guide non concordano e non risulta una regola AMA: chiedi in farmacia se ritirano gli aghi.'
  en: 'Guides disagree and we know of no AMA rule: ask your pharmacy whether it takes needles.'
not-a-medicine:
  it: Non va nel contenitore dei farmaci.
  en: It does not go in the medicines container.
return-if-on-loan:
  it: Se è in prestito, rendi a chi l'ha fornito.
  en: If it is on loan, return it to the supplier.
fold-and-tie:
  it: Ripiega e lega.
  en: Fold it up and tie it.
empty-pockets:
  it: Svuota le tasche.
  en: Empty the pockets.
tie-pair:
  it: Lega il paio e chiudi in un sacchetto.
  en: Tie the pair together and bag it.
roll-and-tie:
  it: Arrotola e lega.
  en: Roll it up and tie it.
not-clothes-bin:
  it: Non va nel cassonetto degli abiti.
  en: It does not go in the clothes bin.
corrosive-product:
  it: 'È corrosivo: usa i guanti e non travasare.'
  en: 'It is corrosive: wear gloves and do not decant it.'
flammable-product:
  it: 'È infiammabile: tieni lontano da fiamme e calore.'
  en: 'It is flammable: keep it away from flames and heat.'
away-from-children-pets:
  it: 'È nocivo: tieni lontano da bambini e animali.'
  en: 'It is harmful: keep it away from children and pets.'
too-big-for-clothes-bin:
  it: Se non entra nel cassonetto, non lasciarlo fuori.
  en: If it will not fit in the bin, do not leave it outside.
ruined-textile:
  it: Ciò che è a pezzi, molto sporco o ammuffito va nell'indifferenziato.
  en: Anything in pieces, badly soiled or mouldy is residual waste.
leftover-is-residual:
  it: Se resta prodotto che non userai, chiudi il contenitore e mettilo nell'indifferenziato.
  en: If it holds product that you will not use, close it and put it in residual waste.
