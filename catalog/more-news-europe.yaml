# News sites of Europe.

# United Kingdom and Ireland
metro.co.uk: { name: Metro, strip: ito ico }
inews.co.uk: { name: The i Paper, strip: ico ito }
independent.co.uk:
  name: The Independent
  hosts: independent.co.uk the-independent.com
  strip: regSourceMethod
telegraph.co.uk: { name: The Telegraph, strip: icid li_source li_medium recomm_id }
manchestereveningnews.co.uk: { name: Manchester Evening News, strip: kop }
inyourarea.co.uk: { name: InYourArea, strip: from_reach_primary_nav from_reach_footer_nav }
news.sky.com: { name: Sky News, strip: dcmp }
ladbible.com: { name: LADbible, strip: source }
heraldscotland.com: { name: The Herald, path: /news/, strip: ref }
thenational.scot: { name: The National, path: /news/, strip: ref }

# Germany, Austria and Switzerland
bild.de: { name: Bild, strip: t_ref wtmc }
welt.de: { name: Welt, strip: wtrid icid cid }
zeit.de: { name: Die Zeit, strip: wt_ref wt_t }
bunte.de: { name: Bunte, strip: umt_source }
express.de: { name: Kölner Express, strip: cb }
ksta.de: { name: Kölner Stadt-Anzeiger, strip: cb }
swp.de: { name: Südwest Presse, strip: source }
dw.com: { name: Deutsche Welle, strip: maca }
petbook.de: { name: Petbook, strip: cid }
derstandard.at: { name: Der Standard, hosts: 'derstandard.{at,de}', path: /story/, strip: ref }
diepresse.com:
  name: Die Presse
  path: '/\d'
  strip: from xt_at ref
  example: https://www.diepresse.com/19000000/artikel?from=rss
nzz.ch: { name: Neue Zürcher Zeitung, strip: mktcid mktcval }

# France and the Low Countries
bfmtv.com: { name: BFMTV, strip: at_brand at_compte at_plateforme }
euronews.com: { name: Euronews, strip: webPushId _ope }
hln.be: { name: HLN, strip: referrer }
ad.nl: { name: AD, strip: referrer }
volkskrant.nl: { name: de Volkskrant, strip: referrer }

# Italy
repubblica.it: { name: la Repubblica, strip: ref source }
lastampa.it: { name: La Stampa, strip: ref source cnt }
ilsecoloxix.it: { name: Il Secolo XIX, strip: ref cnt }
huffingtonpost.it: { name: HuffPost Italia, strip: ref cnt }
limesonline.com: { name: Limes, strip: ref }
gelocal.it: { name: GEDI local news, strip: ref cnt }
themeditelegraph.com: { name: The MediTelegraph, strip: source cnt }
corriere.it: { name: Corriere della Sera, strip: refresh_ce }
ilsole24ore.com: { name: Il Sole 24 Ore, strip: refresh_ce }
ilmessaggero.it: { name: Il Messaggero, strip: refresh_ce }
sky.it: { name: Sky Italia, strip: social share_id zoneid }

# Spain and Portugal
elmundo.es: { name: El Mundo, strip: cid s_kw emk }
elcomercio.es: { name: El Comercio, strip: mrfcid }
abc.es: { name: ABC, strip: vca vso vmc vli }
publico.pt:
  name: Público
  path: '/\d{4}/'
  strip: ref cx
  example: https://www.publico.pt/2026/03/04/mundo/noticia/titulo-2100000?ref=hp
cmjornal.pt: { name: Correio da Manhã, strip: ref }

# Nordic countries
hs.fi: { name: Helsingin Sanomat, strip: ref }
is.fi: { name: Ilta-Sanomat, strip: ref }
yle.fi: { name: Yle, strip: origin ref }
uusisuomi.fi: { name: Uusi Suomi, strip: ref }
ku.fi: { name: Kansan Uutiset, strip: ref }
mediuutiset.fi: { name: Mediuutiset, strip: ref }
abcnyheter.no: { name: ABC Nyheter, strip: nr }
tv2.no: { name: TV 2 Norge, strip: referral }
ekstrabladet.dk: { name: Ekstra Bladet, strip: ilc }
sn.dk: { name: Sjællandske Nyheder, strip: rss }

# Central and Eastern Europe
novinky.cz: { name: Novinky, strip: dop_* sznclid source seq_no }
seznamzpravy.cz: { name: Seznam Zprávy, strip: dop_* sznclid source seq_no }
aktualne.cz: { name: Aktuálně.cz, strip: dop_* }
idnes.cz: { name: iDNES, strip: zdroj }
respekt.cz: { name: Respekt, strip: dop_* sznclid }
nova.cz: { name: TV Nova, strip: dop_* sznclid }
iprima.cz: { name: Prima, strip: dop_* sznclid }
dennikn.sk: { name: Denník N, strip: ref }
sme.sk: { name: SME, strip: ref }
wp.pl: { name: Wirtualna Polska, strip: src01 src02 }
index.hr: { name: Index.hr, strip: index_ref }
24sata.hr: { name: 24sata, strip: 24sata_ref }
pravda.com.ua: { name: Ukrainska Pravda, strip: pageviewCount }
zerkalo.io: { name: Zerkalo, strip: tg vk }

# Russia
rbc.ru:
  name: RBC
  path: '/[a-z_]+/\d{2}/'
  strip: from
  example: https://www.rbc.ru/politics/04/03/2026/abc123?from=newsfeed
kommersant.ru: { name: Kommersant, path: /doc/, strip: from }
vedomosti.ru:
  name: Vedomosti
  path: '/[a-z_]+/(?:articles|news)/'
  strip: from
  example: https://www.vedomosti.ru/business/articles/2026/03/04/1000-title?from=newsline
fontanka.ru:
  name: Fontanka
  path: '/\d{4}/'
  strip: from
  example: https://www.fontanka.ru/2026/03/04/75000000/?from=yanews
m24.ru: { name: Moskva 24, path: /news/, strip: from }
riamo.ru:
  name: RIAMO
  path: /(?:articles|news)/
  strip: from
  example: https://riamo.ru/news/obschestvo/title/?from=inf_cards
ria.ru: { name: RIA Novosti, strip: rcmd_alg rcmd_id }
provereno.media: { name: Provereno, strip: tg_rhash }
mel.fm: { name: Mel, strip: infNews }
