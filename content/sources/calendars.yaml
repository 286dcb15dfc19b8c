calendar-addresses-2026:
  publisher: ha-amaroma (GitHub)
  url: https://github.com/VicB3C/ha-amaroma
  date: 2026-11
  isDateInferred: true
  kind: rome
calendar-mostacciano-2024:
  publisher: Waste Collection Schedule (GitHub)
  url: https://github.com/mampfes/hacs_waste_collection_schedule/issues/3158
  date: 2024-12-05
  kind: rome
district-names:
  publisher: Bilotta Immobiliare
  url: https://bilottaimmobiliare.it/?p=7438
  date: null
  kind: rome
door-to-door-zones-2010:
  publisher: 06blog
  url: https://www.06blog.it/post/10013/ama-roma-il-decalogo-per-un-natale-eco-compatibile
  date: 2010-12
  isDateInferred: true
  kind: rome
door-to-door-zones-2014:
  publisher: La Prima Pagina
  url: https://www.laprimapagina.it/2014/10/03/roma-raccolta-differenziata-estensione-del-nuovo-modello-ai-municipi-viii-xiv/
  date: 2014-10-03
  kind: rome
