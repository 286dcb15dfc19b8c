empty:
  it: Svuota bene.
  en: Empty it well.
empty-rinse:
  it: Svuota e sciacqua.
  en: Empty and rinse it.
empty-rinse-squash:
  it: Svuota, sciacqua e schiaccia.
  en: Empty, rinse and squash it.
flatten:
  it: Appiattisci.
  en: Flatten it.
remove-cap:
  it: Togli il tappo.
  en: Take off the cap.
remove-food:
  it: Togli i resti di cibo.
  en: Remove any food.
remove-tape:
  it: Togli nastro adesivo e pellicole.
  en: Take off tape and plastic film.
remove-packaging:
  it: Togli la confezione.
  en: Take it out of its packaging.
drain:
  it: Fai sgocciolare.
  en: Let it drain.
cool:
  it: Lascia raffreddare del tutto.
  en: Let it cool completely.
remove-batteries:
  it: Togli le pile, se si estraggono.
  en: Remove batteries if they come out.
erase-data:
  it: Cancella i tuoi dati.
  en: Erase your data.
wrap-sharp:
  it: Avvolgi le parti taglienti.
  en: Wrap any sharp edges.
keep-closed:
  it: Tieni chiuso nella sua confezione.
  en: Keep it closed in its own container.
clean-dry-bag:
  it: Pulito e asciutto, in un sacchetto chiuso.
  en: Clean and dry, in a closed bag.
tape-terminals:
  it: Copri i contatti con nastro adesivo.
  en: Cover the terminals with tape.
donate:
  it: Se è in buono stato, prova a regalarlo.
  en: If it is in good condition, try giving it away.
small-device-take-back:
  it: Sotto i 25 cm lo ritirano gratis anche i grandi negozi di elettronica, senza acquisto.
  en: Under 25 cm, large electronics shops also take it free, with no purchase.
appliance-take-back:
  it: Se compri il nuovo, il venditore deve ritirare il vecchio.
  en: If you buy a new one, the seller must take the old one.
not-glass:
  it: Non va nella campana del vetro.
  en: It does not go in the glass bell.
not-packaging:
  it: 'Non è un imballaggio: non va con plastica e metalli.'
  en: It is not packaging, so it does not go with plastic and metal.
not-paper:
  it: Non va con la carta.
  en: It does not go with paper.
never-drain:
  it: Mai nel lavandino, nel WC o nei tombini.
  en: Never down the sink, toilet or street drain.
never-pierce:
  it: Non forare, non schiacciare e tieni lontano dal calore.
  en: Do not pierce or crush it, and keep it away from heat.
never-mix:
  it: Non mescolare prodotti diversi.
  en: Do not mix different products.
built-in-battery:
  it: 'Contiene una batteria: nei cassonetti può causare incendi.'
  en: It holds a battery, which can start a fire in a bin.
check-centre:
  it: Prima di partire, chiedi ad AMA (800 867 035) se il centro lo accetta.
  en: Before you set off, ask AMA (800 867 035) whether the centre takes it.
certified-only:
  it: Solo se ha il marchio di compostabilità EN 13432.
  en: Only if it bears the EN 13432 compostable mark.
