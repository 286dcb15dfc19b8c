capsules-2026:
  publisher: TGcom24
  url: https://www.tgcom24.mediaset.it/cronaca/capsule-caffe-raccolta-differenziata-cosa-cambia_108285256-202602k.shtml
  date: '2026'
  isDateInferred: true
  kind: general
cat-litter-2017:
  publisher: Pianeta delle Idee
  url: https://www.pianetadelleideeambiente.it/2017/12/dove-si-butta-la-lettiera-del-gatto.html
  date: 2017-12
  kind: general
common-mistakes-2019:
  publisher: Il Fatto Quotidiano
  url: https://ilfattoquotidiano.it/2019/12/26/raccolta-differenziata-dalle-lampadine-agli-scontrini-i-10-errori-piu-comuni-da-evitare/5622575/5
  date: 2019-12-26
  kind: general
gas-cylinders-2025:
  publisher: Grosseto Notizie
  url: https://www.grossetonotizie.com/2025/07/10/corrette-modalita-di-gestione-delle-bombole-di-gpl-le-indicazioni-di-sei-toscana/
  date: 2025-07-10
  kind: general
nappies-2019:
  publisher: Econote
  url: https://www.econote.it/2019/06/19/dove-si-buttano-i-pannolini-per-bambini/
  date: 2019-06-19
  kind: general
spectacles-2025:
  publisher: Idealista
  url: https://www.idealista.it/news/finanza/casa/2025/05/21/238894-sai-dove-si-buttano-gli-occhiali-rotti-e-vecchi
  date: 2025-05-21
  kind: general
syringes-2025:
  publisher: Ecoblog
  url: https://www.ecoblog.it/2025/07/28/le-siringhe-usate-dove-si-buttano-sbagliano-proprio-tutti-e-se-ti-beccano-son-guai/
  date: 2025-07-28
  kind: general
tyres-2015:
  publisher: Lettera43
  url: http://www.lettera43.it/it/articoli/sport/2015/07/01/dove-portare-pneumatici-vecchi/193392/
  date: 2015-07-01
  kind: general
