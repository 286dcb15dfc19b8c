unplug-wind-cable:
  it: Stacca la spina e avvolgi il cavo.
  en: Unplug it and wind up the cable.
drain-water:
  it: Svuota tutta l'acqua.
  en: Drain all the water.
keep-device-whole:
  it: Non smontare l'apparecchio.
  en: Do not take the device apart.
empty-defrost:
  it: Svuota, sbrina e asciuga.
  en: Empty, defrost and dry it.
refrigerant-pipes:
  it: 'Non tagliare né piegare i tubi: possono contenere gas refrigerante.'
  en: 'Do not cut or bend the pipes: they may hold refrigerant gas.'
gas-technician:
  it: Fai scollegare il gas da un tecnico.
  en: Have a technician disconnect the gas.
mains-off:
  it: Togli la corrente prima di smontare.
  en: Switch off the mains before removing it.
tape-doors:
  it: Blocca sportelli e parti mobili col nastro.
  en: Tape down doors and moving parts.
keep-screen-intact:
  it: Proteggi lo schermo dagli urti.
  en: Protect the screen from knocks.
remove-memory-card:
  it: Togli la scheda di memoria.
  en: Take out the memory card.
remove-discs:
  it: Togli dischi e cassette rimasti dentro.
  en: Take out any disc or tape left inside.
remove-cartridges:
  it: Togli carta, cartucce e toner.
  en: Take out paper, cartridges and toner.
coil-cable:
  it: Arrotola il cavo e legalo.
  en: Coil the cable and tie it.
unscrew-bulbs:
  it: Svita le lampadine.
  en: Unscrew the bulbs.
keep-bulb-intact:
  it: 'Proteggi dagli urti: non deve rompersi.'
  en: 'Protect it from knocks: it must not break.'
wrap-bulb:
  it: Avvolgila perché non si rompa.
  en: Wrap it so that it does not shatter.
mercury-lamp:
  it: Contiene mercurio. Se si rompe, arieggia e chiudi i pezzi in un barattolo, senza usare l'aspirapolvere.
  en: It holds mercury. If it breaks, air the room and seal the pieces in a jar; do not vacuum them.
lithium-fire:
  it: 'Il litio può incendiarsi: non forare, non schiacciare e tieni lontano dal calore.'
  en: 'Lithium can catch fire: do not pierce or crush it, and keep it away from heat.'
dismantle-furniture:
  it: Smonta le parti che si svitano.
  en: Take off the parts that unscrew.
empty-furniture:
  it: Svuota ripiani e cassetti.
  en: Empty the shelves and drawers.
protect-glass-panels:
  it: Proteggi le parti in vetro con del cartone.
  en: Protect any glass with cardboard.
fold-tie-shut:
  it: Chiudi e lega le parti che si aprono.
  en: Fold it and tie it shut.
roll-up-tie:
  it: Arrotola e lega con uno spago.
  en: Roll it up and tie it with string.
remove-nails-screws:
  it: Togli chiodi e viti sporgenti.
  en: Remove protruding nails and screws.
detach-gas-cylinder:
  it: Chiudi e stacca la bombola.
  en: Shut off and detach the gas cylinder.
clean-dry-paper:
  it: Solo se la carta è pulita e asciutta.
  en: Only if the paper is clean and dry.
tear-personal-data:
  it: Strappa le parti con i tuoi dati.
  en: Tear up the parts that show your details.
remove-binding:
  it: Togli spirali e copertine di plastica.
  en: Take off spirals and plastic covers.
thermal-paper:
  it: 'È carta termica: non va con la carta.'
  en: Thermal paper does not go with paper.
object-not-packaging:
  it: Non va con plastica e metalli.
  en: It does not go with plastic and metal.
many-pieces-to-centre:
  it: Se i pezzi sono molti o grandi, portali a un centro di raccolta.
  en: If the pieces are many or large, take them to a collection centre.
do-not-charge:
  it: Non ricaricare e tieni lontano dal calore.
  en: Do not charge it; keep it away from heat.
battery-emergency:
  it: Se fuma o scotta, allontanati e chiama il 112.
  en: If it smokes or gets hot, move away and call 112.
motor-is-electrical:
  it: Se ha un motore, è un rifiuto elettrico.
  en: If it has a motor, it is electrical waste.
coated-is-residual:
  it: La carta plastificata, oleata o con glitter va nell'indifferenziato.
  en: Laminated, greaseproof or glittery paper is residual waste.
oversize-to-centre:
  it: Se non entra in un sacchetto, va a un centro di raccolta.
  en: If it does not fit in a bin bag, it goes to a collection centre.
confirm-mechanical:
  it: Controlla che non abbia pile.
  en: Check that it has no battery.
bag-against-leaks:
  it: 'Chiudi in un sacchetto: può colare.'
  en: 'Seal it in a bag: it may leak.'
