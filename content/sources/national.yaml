biorepack:
  publisher: Biorepack
  url: https://www.biorepack.org/it/perche-differenziare
  date: null
  kind: national
cdcnpa:
  publisher: CDCNPA
  url: https://cdcnpa.it/accedi-alla-tua-area/cittadini
  date: null
  kind: national
cial:
  publisher: CiAl (DonnaD)
  url: https://donnad.it/sostenibilita/dove-buttare-alluminio
  date: null
  kind: national
cic-2017:
  publisher: CIC (ANSA)
  url: http://ansa.it/canale_ambiente/notizie/rifiuti_e_riciclo/2017/07/27/decalogo-per-raccolta-differenziata-umido-in-estate_e5a6ae32-1d3e-49a9-9c1a-3211edd79137.html
  date: 2017-07-27
  kind: national
comieco-2018:
  publisher: Comieco (Affaritaliani)
  url: http://www.affaritaliani.it/notiziario/carta__cartone_10_regole_per_una_raccolta_di_qualita-71595.html
  date: 2018-07-16
  kind: national
comieco-christmas-2018:
  publisher: Comieco (Adnkronos)
  url: https://www.adnkronos.com/sostenibilita/best-practices/2018/12/17/pacchi-pacchetti-natale-vademecum-del-riciclo_dipvr33WXhdRHWqG467FwK.html
  date: 2018-12-17
  kind: national
conai-capsules-2021:
  publisher: CONAI
  url: https://etichetta-conai.com/faqs/quali-informazioni-aggiuntive-prevedere-sulle-capsule-di-caffe-al-fine-di-facilitare-una-migliore-raccolta-differenziata
  date: 2021-10-14
  kind: national
conai-mixed-packaging:
  publisher: CONAI (Mondo Eco Blog)
  url: https://mondoecoblog.com/tag/riciclo-materiali
  date: null
  kind: national
corepla-2019:
  publisher: Corepla (Adnkronos)
  url: https://www.adnkronos.com/sostenibilita/risorse/2019/08/04/dalle-ciabatte-pallone-ecco-cosa-non-nella-raccolta-della-plastica_23PoCM5TTvT3hVFH6bZXiL.html
  date: 2019-08-04
  kind: national
corepla-hangers-2015:
  publisher: Corepla (Comune di Castelfidardo)
  url: https://comune.castelfidardo.an.it/?p=4860
  date: 2015-04-10
  kind: national
coreve:
  publisher: CoReVe
  url: https://coreve.it/campagna-bottiglia-e-vasetto-binomio-perfetto-per-tutto-il-resto-cambia-cassonetto/
  date: null
  kind: national
ecolamp:
  publisher: Ecolamp
  url: https://www.ecolamp.it/happylamp/riciclo/
  date: null
  kind: national
ecolamp-bulb-types:
  publisher: Ecolamp (Vocariciclario)
  url: https://sites.google.com/view/vocariciclario/faq/lampadine
  date: null
  kind: national
ecopneus:
  publisher: Ecopneus
  url: http://www.ecopneus.it/it/faq/la-gestione-dei-pfu-in-10-domande.html
  date: null
  kind: national
fines-2025:
  publisher: Comune di Gavi
  url: https://www.comune.gavi.al.it/it-it/novita/avvisi/2025/ambiente-verde-e-rifiuti/nuovo-decreto-legge-abbandono-rifiuti-363915-1-aedb7ec669572d321a3ebdf603247d93
  date: 2025-09-09
  kind: national
iss-2020:
  publisher: ISS (Greenreport)
  url: http://www.greenreport.it/news/economia-ecologica/istituto-superiore-di-sanita-guanti-e-mascherine-non-devono-mai-essere-gettati-per-terra/
  date: 2020-05-21
  kind: national
ministry-gas:
  publisher: Ministero dell'Ambiente (Assoambiente)
  url: https://assoambiente.org/entry_p/Circolari/circolare/15629/12
  date: null
  kind: national
raccolta-raee:
  publisher: raccoltaraee.it
  url: https://raccoltaraee.it/scopri/
  date: null
  kind: national
ricrea:
  publisher: Ricrea (ItaliaImballaggio)
  url: https://italiaimballaggio.it/materiali/ricrea-imballaggi-acciaio-protagonisti-dellestate-italiana
  date: null
  kind: national
small-electricals-2026:
  publisher: Help Consumatori
  url: https://www.helpconsumatori.it/ambiente/piccoli-raee-nell86-dei-casi-e-possibile-conferire-gratuitamente-i-piccoli-rifiuti-elettronici/
  date: 2026-02-12
  kind: national
