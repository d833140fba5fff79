# Airlines, hotels, tickets and local services.

# Booking sites
ebookers.com: { name: ebookers, hosts: 'ebookers.{com,de,ch}', strip: rfrr pwa_ts }
orbitz.com: { name: Orbitz, strip: affcid afflid rfrr pwa_ts referrerUrl }
travelocity.com: { name: Travelocity, strip: affcid afflid rfrr pwa_ts referrerUrl }
hotwire.com: { name: Hotwire, strip: siteid }
priceline.com: { name: Priceline, strip: refclickid }
omio.com: { name: Omio, strip: landing_referrer }
despegar.com:
  name: Despegar
  hosts: 'despegar.{com,com.ar,com.mx,com.co,cl} decolar.com'
  strip: clt_* mktdata
ostrovok.ru: { name: Ostrovok, strip: partner_extra }
onetwotrip.com: { name: OneTwoTrip, strip: meta_redirectid srcmarker2 }
aviasales.ru: { name: Aviasales, hosts: 'aviasales.{ru,com}', strip: marker }
travelist.pl: { name: Travelist, strip: MWID }
ikyu.com: { name: Ikyu, strip: sc_e }
rtrp.jp: { name: Retrip, strip: p_s }
klook.com: { name: Klook, strip: aid aff_adid aff_sid spm }
kkday.com: { name: KKday, strip: cid ud1 ud2 }
viator.com: { name: Viator, strip: mcid aid }
getyourguide.com:
  name: GetYourGuide
  hosts: 'getyourguide.{com,co.uk,de,es,fr,it}'
  strip: partner_id cmp ranking_uuid

# Airlines, trains and cars
delta.com: { name: Delta, strip: mkcpgn }
emirates.com: { name: Emirates, strip: cid pzid }
virginatlantic.com: { name: Virgin Atlantic, strip: Publisher_Name cta }
southwest.com: { name: Southwest, strip: clk }
britishairways.com:
  name: British Airways
  strip: DM1_Channel DM1_Mkt DM1_Campaign DM1_Keyword DM1_Site
qantas.com: { name: Qantas, strip: alt_cam int_cam }
ana.co.jp: { name: ANA, strip: mall_cid }
bahn.de: { name: Deutsche Bahn, strip: dbkanal_* }
thrifty.com: { name: Thrifty, strip: siteid }
uber.com: { name: Uber, strip: uclick_id }

# Hotels and parks
marriott.com: { name: Marriott, strip: dtm_user_id nck scid }
hilton.com: { name: Hilton, strip: SEO_id }
hyatt.com: { name: Hyatt, strip: icamp }
radissonhotels.com:
  name: Radisson Hotels
  hosts: radissonhotels.com radissonhotelsamericas.com
  strip: cid
universalorlando.com: { name: Universal Orlando, strip: __source }
disneyworld.disney.go.com: { name: Walt Disney World, strip: CMP }

# Tickets and events
ticketweb.com:
  name: TicketWeb
  hosts: 'ticketweb.{com,ca,ie,uk}'
  strip: impradid impradname REFERRAL_ID
axs.com: { name: AXS, subdomains: false, strip: aff }
stubhub.com: { name: StubHub, strip: gcid }
seatgeek.com: { name: SeatGeek, strip: aid dt_id }
dice.fm:
  name: Dice
  path: /event/
  strip: cid1 cid2 dice_id dice_channel dice_campaign dice_feature dice_tags
feverup.com: { name: Fever, strip: CAMEFROM }
entradas.com: { name: Entradas.com, strip: referer_info }
bubilet.com.tr: { name: Bubilet, strip: ref }
songkick.com: { name: Songkick, strip: deep_link_campaign deep_link_medium deep_link_source }
bandsintown.com: { name: Bandsintown, strip: affil_code came_from }
splashthat.com: { name: Splash, strip: trk }

# Food and local services
opentable.com:
  name: OpenTable
  hosts: 'opentable.{com,ca,co.uk,de,com.au}'
  strip: ot_marketing avt corrid
instacart.com: { name: Instacart, strip: ic_source ic_medium ic_campaignid }
foodpanda.com: { name: Foodpanda, hosts: 'foodpanda.{com,sg,my,ph,pk,hk,com.tw}', strip: src }
getir.com: { name: Getir, strip: source_caller shortlink }
mcdonalds.com: { name: McDonald’s, strip: lid }
tabelog.com: { name: Tabelog, strip: lid }
hotpepper.jp: { name: Hot Pepper, strip: vos }
taskrabbit.com: { name: Taskrabbit, strip: SID creative_id }
healthgrades.com: { name: Healthgrades, strip: referrerSource }

# Weather
weather.com: { name: The Weather Channel, strip: par aw_campaign Campaign_Name enc_em }
accuweather.com: { name: AccuWeather, strip: partner }
weathernews.jp: { name: Weathernews, strip: fm }
foreca.fi: { name: Foreca, hosts: 'foreca.{fi,com}', strip: ref }
tianqi.com: { name: Tianqi, strip: cvid }
