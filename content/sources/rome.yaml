ama-summary-2018:
  publisher: Yutuuu (blog)
  url: https://yutuuu.blogspot.com/2018/12/dove-lo-butto.html
  date: 2018-12
  kind: rome
august-notice-2025:
  publisher: Abitare a Roma
  url: https://abitarearoma.it/roma-nel-week-end-di-ferragosto-ama-in-campo-per-assicurare-il-decoro/
  date: 2025-08
  kind: rome
bin-colours-2023:
  publisher: UDA Comune di Roma
  url: https://udacomuneroma.it/la-raccolta-differenziata-cambia-colori/
  date: '2023'
  isDateInferred: true
  kind: rome
bulky-day-2013:
  publisher: Cinque Quotidiano
  url: http://cinquequotidiano.it/territori/decoro/2013/10/12/rifiuti-ama-domani-raccolta-ingombranti-10-municipi-roma/
  date: 2013-10-12
  kind: rome
bulky-day-2017:
  publisher: Adnkronos
  url: https://www.adnkronos.com/fatti/cronaca/2017/04/15/rifiuti-ingombranti-domenica-raccolta-straordinaria-gratuita_yFQrS7yry75spSPG3YMxnO.html
  date: 2017-04-15
  kind: rome
bulky-report-2014:
  publisher: Eco dalle Città
  url: https://archivio.ecodallecitta.it/notizie/378171/ama-il-2013-degli-ingombranti?banner=275
  date: 2014-02-14
  kind: rome
centres-accept-2022:
  publisher: RomaToday
  url: https://www.romatoday.it/politica/rifiuti-ingombranti-centri-di-raccolta.html
  date: 2022-01
  kind: rome
centres-access:
  publisher: Nova Ecologica
  url: https://www.novaecologica.it/centri-di-raccolta-comunali-a-roma.html
  date: null
  kind: rome
centres-ecoo:
  publisher: Ecoo
  url: https://ecoo.it/articolo/isole-ecologiche-roma-orari-dove-sono-e-informazioni/23023/amp
  date: null
  kind: rome
centres-hours-2025:
  publisher: Abitare a Roma
  url: https://abitarearoma.it/roma-riapre-il-centro-di-raccolta-di-acqua-acetosa-servizio-potenziato-per-le-feste/
  date: 2025-12-23
  kind: rome
centres-list-2022:
  publisher: Abitare a Roma
  url: https://abitarearoma.it/ama-centri-raccolta-ingombranti-aperti-tutti-i-giorni/
  date: 2022-01
  kind: rome
centres-list-2025:
  publisher: w4st3r3p0rt (GitHub)
  url: https://github.com/FUCKiro/w4st3r3p0rt/blob/706692c/src/lib/ama-points.ts
  date: 2025-02-10
  kind: rome
cerroncino-2023:
  publisher: Radio Roma
  url: https://radioroma.it/2023/12/23/centro-raccolta-rifiuti-municipio-vi
  date: 2023-12-23
  kind: rome
christmas-tips-2012:
  publisher: EZ Rome
  url: https://ezrome.it/roma-da-vivere/roma-per-tutti/23424-i-10-consigli-dellama-per-il-periodo-delle-feste-natalizie-2
  date: '2012'
  isDateInferred: true
  kind: rome
christmas-trees-2025:
  publisher: Fanpage
  url: https://www.fanpage.it/roma/dove-portare-gli-alberi-di-natale-a-roma-dopo-le-feste-giorni-e-orari-dei-centri-di-raccolta-ama/
  date: 2025-01
  kind: rome
cigarette-ends-2012:
  publisher: Foglio Verde
  url: https://foglioverde.com/2012/06/14/roma-rifiuti-le-misure-di-ama-contro-labbandono-al-suolo-delle-cicche-di-sigaretta/
  date: 2012-06-14
  kind: rome
clothes-bins-2025:
  publisher: Fanpage
  url: https://www.fanpage.it/roma/ecco-i-nuovi-cassonetti-amaranto-per-la-raccolta-degli-abiti-usati-a-roma-dove-si-trovano/
  date: 2025-09-18
  kind: rome
cooking-oil-2021:
  publisher: Terzo Binario
  url: https://www.terzobinario.it/ama-in-tre-mesi-recuperati-40mila-litri-di-oli-usati-da-cucina/
  date: 2021-06
  kind: rome
cork-guide-2024:
  publisher: Idealista
  url: https://www.idealista.it/news/immobiliare/residenziale/2024/08/18/182639-dove-si-buttano-i-tappi-di-sughero-e-come-riutilizzarli
  date: 2024-08-18
  kind: rome
e-cigarettes-2023:
  publisher: GreenMe
  url: https://www.greenme.it/ambiente/rifiuti-e-riciclaggio/sigarette-elettroniche-usate-al-via-la-raccolta-presso-le-tabaccherie-cittadine-in-queste-citta/
  date: '2023'
  isDateInferred: true
  kind: rome
freephone-2021:
  publisher: Agenzia Nova
  url: https://www.agenzianova.com/a/61474b0d084ab6.90226243/3605932/2021-09-19/rifiuti-ama-raccolte-140-tonnellate-di-ingombranti-con-il-tuo-quartiere-non-e-una-discarica-2
  date: 2021-09-19
  kind: rome
glass-campaign-2023:
  publisher: Agenzia Nova
  url: https://www.agenzianova.com/a/6400af058600c1.52635012/4270193/2023-03-02/rifiuti-ama-al-via-campagna-sensibilizzazione-su-riciclo-il-vetro-sempre-verde-3
  date: 2023-03-02
  kind: rome
home-pickup-2023:
  publisher: Agenzia Nova
  url: https://www.agenzianova.com/a/63fb67e4016c81.32329975/4263822/2023-02-26/rifiuti-ama-in-ultimo-anno-a-roma-rimosse-4-300-tonnellate-di-ingombranti-abbandonati-2
  date: 2023-02-26
  kind: rome
home-pickup-limits-2016:
  publisher: torresina.net
  url: https://www.torresina.net/2016/11/30/17098/ama-dal-1-dicembre-riparte-la-raccolta-gratuita-ingombranti-domicilio
  date: 2016-11-30
  kind: rome
medicines-2025:
  publisher: Abitare a Roma
  url: https://abitarearoma.it/nuovo-protocollo-per-la-raccolta-dei-farmaci-scaduti-coinvolte-oltre-750-farmacie/
  date: 2025-01
  kind: rome
minimo-impatto-2009:
  publisher: Minimo Impatto (blog)
  url: https://minimoimpatto.blog/2009/04/07/come-fare-la-raccolta-differenziata/
  date: 2009-04-07
  kind: rome
nespresso-2021:
  publisher: Leggo
  url: https://www.leggo.it/italia/cronache/roma-6286866.html
  date: 2021-10
  kind: rome
new-year-tips-2018:
  publisher: RomaToday
  url: http://www.romatoday.it/attualita/decalogo-ama-capodanno.html
  date: 2018-12
  kind: rome
oil-trial-2025:
  publisher: Adnkronos
  url: https://www.corcianonline.it/2025/09/19/i-municipio-roma-al-via-progetto-sperimentale-per-raccolta-oli-vegetali-esausti/
  date: 2025-09-19
  kind: rome
openstreetmap:
  publisher: OpenStreetMap contributors
  url: https://www.openstreetmap.org/copyright
  date: '2021'
  kind: rome
paginebianche-guide:
  publisher: PagineBianche
  url: https://www.paginebianche.it/documenti/smaltimento-rifiuti/guida-smaltimento-rifiuti-roma.htm
  date: null
  kind: rome
paper-campaign-2024:
  publisher: Abitare a Roma
  url: https://abitarearoma.it/al-via-la-campagna-ama-carta-e-cartone-per-sensibilizzare-romani-a-corretta-raccolta-differenziata-durante-le-festivita/
  date: 2024-12
  kind: rome
perseidi-blog:
  publisher: Le Perseidi (blog)
  url: https://blog.libero.it/leperseidi/view.php
  date: null
  kind: rome
riciclacasa-2021:
  publisher: Cityrumors Roma
  url: https://roma.cityrumors.it/prima-pagina/ama-con-il-servizio-riciclacasa-rifiuti-ingombranti-ritirati-gratuitamente-a-domicilio-2.html
  date: '2021'
  isDateInferred: true
  kind: rome
small-electricals-2016:
  publisher: Eco in Città
  url: https://www.ecoincitta.it/ama-pienamente-operativo-nuovo-servizio-di-raccolta-domiciliare-degli-ingombranti/
  date: 2016-12
  isDateInferred: true
  kind: rome
sorting-guide-2019:
  publisher: Abitare a Roma
  url: https://abitarearoma.it/come-differenziare-in-maniera-corretta/
  date: 2019-11
  kind: rome
street-syringes-2021:
  publisher: Terzo Binario
  url: https://www.terzobinario.it/centinaia-di-siringhe-abbandonate-in-pineta/
  date: 2021-03
  kind: rome
televideo-christmas:
  publisher: Rai Televideo
  url: http://www.televideo.rai.it/televideo/pub/articolo.jsp?id=11061&idmenumain=0
  date: null
  kind: rome
tetra-pak-2020:
  publisher: CitizenPost
  url: https://citizenpost.it/2020/10/21/tetra-pak-riciclare-correttamente-raccolta-differenziata
  date: 2020-10-21
  kind: rome
vigne-nuove-fire-2026:
  publisher: Notizie.it
  url: https://www.notizie.it/grave-incendio-nel-centro-ultime-notizie/
  date: 2026-02-04
  kind: rome
vigne-nuove-site-2026:
  publisher: Eco dalle Città
  url: https://www.ecodallecitta.it/roma-ama-centro-raccolta-light
  date: 2026-02
  isDateInferred: true
  kind: rome
weekend-april-2024:
  publisher: Canale Dieci
  url: https://canaledieci.it/2024/04/27/nuovo-appuntamento-ama-tuo-quartiere-dove-svolge-raccolta-gratuita-rifiuti/
  date: 2024-04-27
  kind: rome
weekend-february-2026:
  publisher: Abitare a Roma
  url: https://abitarearoma.it/ama-il-tuo-quartiere-sabato-7-e-domenica-8-febbraio/
  date: 2026-02-06
  kind: rome
weekend-january-2024:
  publisher: Agenzia Nova
  url: https://www.agenzianova.com/a/65b654985d93d2.87467352/4799570/2024-01-28/roma-con-ama-il-tuo-quartiere-raccolte-160-tonnellate-ingombranti-nei-municipi-dispari
  date: 2024-01-28
  kind: rome
weekend-march-2026:
  publisher: Abitare a Roma
  url: https://abitarearoma.it/ama-il-tuo-quartiere-sabato-7-e-domenica-8-marzo/
  date: 2026-03-06
  kind: rome
weekend-october-2024:
  publisher: RomaIT
  url: https://www.romait.it/roma-torna-domenica-la-giornata-del-riciclo.html
  date: 2024-10
  kind: rome
