order: 1
title:
  it: Regole generali
  en: General rules
summary:
  it: Come decidere quando un oggetto non è in elenco
  en: How to decide when a thing is not listed
body:
  it: |
    ## Prima di tutto
    - **Va a corrente o a batteria?** È un [rifiuto elettrico](/stream/electricals). Le [pile](/stream/batteries) si raccolgono a parte.
    - **Contiene farmaci, vernice, solventi o gas?** Mai nei cassonetti: leggi [Rifiuti pericolosi](/info/hazardous-waste).
    - **Non entra nel contenitore?** Portalo a un centro di raccolta o prenota il [ritiro a domicilio](/info/home-pickup).

    ## Poi guarda il materiale
    - [Carta e cartone](/stream/paper): puliti e asciutti. A Roma anche il Tetra Pak.
    - [Plastica e metalli](/stream/plastic-metal): solo imballaggi vuoti, più piatti e bicchieri monouso. Le lattine vanno qui, non nel vetro.
    - [Vetro](/stream/glass): solo bottiglie e vasetti, senza tappo e senza sacchetto.
    - [Organico](/stream/organic): scarti di cucina sgocciolati, in un sacchetto compostabile.
    - [Indifferenziato](/stream/residual): quello che resta.

    Se un imballaggio è fatto di più materiali, separali dove puoi.

    ## Mai accanto ai cassonetti
    Lasciare rifiuti in strada è vietato e le multe sono alte. Se il cassonetto è pieno, usa il successivo.

    ## Hai ancora dubbi?
    Chiama il numero verde AMA 800 867 035 o consulta «Dove si butta» su [amaroma.it](https://www.amaroma.it).
  en: |
    ## First of all
    - **Does it run on mains or batteries?** It is [electrical waste](/stream/electricals). [Batteries](/stream/batteries) are collected separately.
    - **Does it hold medicine, paint, solvent or gas?** Never use a bin: read [Hazardous waste](/info/hazardous-waste).
    - **Is it too big for the bin?** Take it to a collection centre or book a [home pickup](/info/home-pickup).

    ## Then look at the material
    - [Paper and card](/stream/paper): clean and dry. In Rome, Tetra Pak cartons too.
    - [Plastic and metal](/stream/plastic-metal): only empty packaging, plus disposable plates and cups. Cans go here, not with glass.
    - [Glass](/stream/glass): only bottles and jars, with no cap and no bag.
    - [Organic](/stream/organic): drained kitchen scraps, in a compostable bag.
    - [Residual waste](/stream/residual): whatever is left.

    If a pack is made of several materials, pull them apart where you can.

    ## Never beside the bins
    Leaving waste in the street is illegal and the fines are high. If a bin is full, use the next one.

    ## Still unsure?
    Call AMA's freephone number 800 867 035, or see "Dove si butta" on [amaroma.it](https://www.amaroma.it).
sources:
  [
    august-notice-2025,
    ama-door-to-door,
    ama-packaging,
    raccolta-raee,
    corepla-2019,
    coreve,
    tetra-pak-2020,
    conai-mixed-packaging,
    fines-2025,
    freephone-2021,
  ]
