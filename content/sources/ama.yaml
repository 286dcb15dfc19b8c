ama-christmas-2013:
  publisher: AMA
  url: https://amaroma.it/media/news/2370-i-consigli-di-ama-per-un-natale-eco-sostenibile.html
  date: 2013-12-23
  kind: ama
ama-door-to-door:
  publisher: AMA
  url: https://amaroma.it/raccolta-differenziata//3371-la-raccolta-differenziata-porta-a-porta.html
  date: null
  kind: ama
ama-glass:
  publisher: AMA
  url: http://amaroma.it/raccolta-differenziata/attivita-commerciali/
  date: null
  kind: ama
ama-organic:
  publisher: AMA
  url: https://amaroma.it/raccolta-differenziata/attivita-commerciali/497-raccolta-degli-scarti-alimentari-organici-per-le-attivit%c3%a0-di-ristoro.html
  date: null
  kind: ama
ama-packaging:
  publisher: AMA
  url: https://www.amaroma.it/raccolta-differenziata/attivita-commerciali/495-raccolta-imballaggi-plastica-vetro-metallo.html
  date: null
  kind: ama
ama-take-back-2016:
  publisher: AMA
  url: https://amaroma.it/media/news/3653-avviato-il-nuovo-servizio-di-raccolta-a-domicilio-gratuita-dei-rifiuti-ingombranti.html
  date: 2016-12
  isDateInferred: true
  kind: ama
