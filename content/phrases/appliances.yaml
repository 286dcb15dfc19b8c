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
  it: Proteggi vetri e specchi con del cartone.
  en: Protect glass and mirrors with cardboard.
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
  it: 'Non è un imballaggio: non va con la plastica.'
  en: 'Not packaging: keep it out of the plastic bin.'
metal-not-packaging:
  it: 'Non è un imballaggio: non va con le lattine.'
  en: 'Not packaging: it does not go with cans.'
many-pieces-to-centre:
  it: Se i pezzi sono molti, portali a un centro di raccolta.
  en: If there are many pieces, take them to a collection centre.
