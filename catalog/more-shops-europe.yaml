# Shops and price comparison sites of Europe.

# United Kingdom
argos.co.uk:
  name: Argos
  strip: istCompanyId istFeedId istItemId istBid clickOrigin clickSR clickPR clickCSR
habitat.co.uk: { name: Habitat, strip: clickOrigin clickSR clickPR }
johnlewis.com: { name: John Lewis, strip: s_afcid s_ppc s_share tmad tmcampid }
currys.co.uk: { name: Currys, strip: srcid cmpid }
boots.com: { name: Boots, strip: affwin }
marksandspencer.com: { name: Marks & Spencer, strip: extid intid }
ocado.com: { name: Ocado, strip: clkInTab fromSeasonalTab fromLoggedOutHome }
sainsburys.co.uk: { name: Tu at Sainsbury’s, hosts: tuclothing.sainsburys.co.uk, strip: INITD }
onbuy.com: { name: OnBuy, strip: stat }
zavvi.com: { name: Zavvi, strip: affil }
myprotein.com: { name: Myprotein, hosts: 'myprotein.{com,jp}', strip: affil thg_ppc_campaign }
allbeauty.com: { name: allbeauty, strip: abref }
thepihut.com: { name: The Pi Hut, strip: src }
viking-direct.co.uk: { name: Viking, strip: src }
online4baby.com: { name: Online4baby, strip: siteid }
evesleep.co.uk: { name: Eve Sleep, strip: mediapartner }
easyfundraising.org.uk: { name: easyfundraising, strip: efr_campaign efr_medium efr_source }

# Germany, Austria and Switzerland
otto.de: { name: Otto, hosts: otto.de ottoversand.at, strip: ActionID AffiliateID campid }
lidl.de: { name: Lidl, hosts: 'lidl.{de,at,be,co.uk,cz,es,fr,it,nl,pl,sk}', strip: msktc }
mediamarkt.de:
  name: MediaMarkt
  hosts: 'mediamarkt.{de,at,be,ch,es,hu,nl,pl,com.tr}'
  strip: rbtc
saturn.de: { name: Saturn, strip: rbtc }
tchibo.de: { name: Tchibo, strip: wbdcd }
galaxus.de: { name: Galaxus, hosts: 'galaxus.{de,ch,at}', strip: pcscpId idealoid }
idealo.de: { name: idealo, hosts: 'idealo.{de,at}', path: /preisvergleich/, strip: offerListId lcb }
billiger.de: { name: billiger.de, strip: log }
check24.de: { name: Check24, strip: wpset }
conrad.de: { name: Conrad, strip: pubid }
alternate.de: { name: Alternate, strip: partner campaign idealoid }
caseking.de: { name: Caseking, strip: sPartner campaign }
reichelt.de: { name: Reichelt, hosts: 'reichelt.{de,com,at}', strip: PROVID }
berrybase.de: { name: BerryBase, strip: sPartner }
easynotebooks.de: { name: Easynotebooks, strip: sPartner }
notebook.de: { name: notebook.de, strip: sPartner }
office-partner.de: { name: Office Partner, strip: sPartner campaign }
technikdirekt.de: { name: Technikdirekt, strip: sPartner idealoid }
hitseller.de: { name: Hitseller, strip: sPartner idealoid etcc_cmp etcc_med etcc_produkt }
electronic4you.de: { name: electronic4you, hosts: 'electronic4you.{de,at}', strip: idealoid }
netgames.de: { name: Netgames, strip: refID idealoid }
moebel.de: { name: moebel.de, strip: visitor_id visitor_status }
blue-tomato.com: { name: Blue Tomato, strip: campaign zanox }
sportler.com: { name: Sportler, strip: campaign partnerid }
peterhahn.de: { name: Peter Hahn, hosts: 'peterhahn.{de,at,ch,fr,nl}', strip: campaign }
thomann.de: { name: Thomann, strip: offid affid subid subid2 }

# France and the Low Countries
fnac.com: { name: Fnac, hosts: 'fnac.{com,be,es,pt}', strip: Origin }
darty.com: { name: Darty, strip: dartycid ectrans }
cdiscount.com: { name: Cdiscount, strip: cid }
castorama.fr: { name: Castorama, strip: syte_ref }
son-video.com: { name: Son-Vidéo, strip: ae }
coolblue.nl: { name: Coolblue, hosts: 'coolblue.{nl,be,de}', strip: clickref ref PHGref cmt }
ibood.com: { name: iBOOD, strip: tag3 }

# Southern Europe and Türkiye
unieuro.it: { name: Unieuro, strip: dedup }
promofarma.com: { name: PromoFarma, strip: etf-name etf-prdref etf-publisher }
wook.pt: { name: Wook, strip: a_aid }
hepsiburada.com: { name: Hepsiburada, strip: ftid url_src wt_pc wt_inf wt_ds wt_so wt_af wt_gl }
n11.com: { name: n11, strip: pfx adj_adnomia_click_id }
teknosa.com: { name: Teknosa, strip: adp_cid adp_oid campid crid plid }
arcelik.com.tr: { name: Arçelik, strip: ref }

# Nordic countries
adlibris.com: { name: Adlibris, strip: ad_src ad_content ad_prodid }
webhallen.com: { name: Webhallen, strip: ref epi }
proshop.dk: { name: Proshop, hosts: 'proshop.{dk,de,fi,no,se}', strip: cid }
hobbyhall.fi: { name: Hobby Hall, strip: navigation_source }
hintaopas.fi: { name: Hintaopas, strip: ref }
scandinavianphoto.fi: { name: Scandinavian Photo, strip: ref ad_src ad_content ad_prodid }
suomalainen.com: { name: Suomalainen Kirjakauppa, strip: queryId }
coop.no: { name: Coop Norge, strip: ref }
obs.no: { name: Obs, strip: matchtype }
smartasaker.se: { name: SmartaSaker, strip: dema_id }
tradera.com: { name: Tradera, strip: transactionalEmail }

# Central and Eastern Europe
ceneo.pl: { name: Ceneo, strip: tag }
x-kom.pl: { name: x-kom, strip: partnerid }
al.to: { name: al.to, strip: partnerid }
decathlon.pl: { name: Decathlon Polska, strip: cvrid cvrpid cvrsid tag3 }
alza.cz: { name: Alza, hosts: 'alza.{cz,sk,de,at,hu}', strip: kampan }
emag.ro: { name: eMAG, hosts: 'emag.{ro,bg,hu}', strip: ref recid scenario_ID }
rozetka.com.ua: { name: Rozetka, strip: afclid }
comfy.ua: { name: Comfy, strip: sc_content }
mvideo.ru: { name: M.Video, strip: _requestid reff }
chitai-gorod.ru: { name: Chitai-Gorod, strip: partnerId }
litres.ru: { name: LitRes, strip: lfrom lfrom_processed }
kuper.ru: { name: Kuper, strip: ads_identity_* }
vodopad.ru: { name: Vodopad, strip: sphrase_id }
