# Jobs, property, cars and classified ads.

# Jobs
ziprecruiter.com: { name: ZipRecruiter, strip: zrclid tsid }
monster.com: { name: Monster, strip: mstr_dist }
seek.com.au: { name: Seek, hosts: 'seek.{com.au,co.nz}', strip: tracking sc_trk }
greenhouse.io:
  name: Greenhouse
  hosts: boards.greenhouse.io job-boards.greenhouse.io
  strip: gh_src
lever.co: { name: Lever, hosts: jobs.lever.co, strip: 'lever-source lever-source[] lever-origin' }
myworkdayjobs.com: { name: Workday jobs, strip: source }
smartrecruiters.com: { name: SmartRecruiters, strip: trid km_matchtype km_adgroup km_partner }
bamboohr.com: { name: BambooHR, path: /careers/, strip: source }
icims.com: { name: iCIMS, path: /jobs/, strip: iis iisn }
jobvite.com: { name: Jobvite, strip: __jvst __jvsd }
cvshealth.com: { name: CVS Health, strip: rx_c rx_group rx_job rx_source rx_ts rx_p }
stepstone.de: { name: StepStone, strip: rltr cid }
hh.ru: { name: HeadHunter, strip: hhtmFrom hhtmFromLabel vss swnt grpos ptl stl plim }
naukri.com: { name: Naukri, path: /job-listings-, strip: src sid xp px }
zhipin.com: { name: Boss Zhipin, strip: ka }
doda.jp: { name: Doda, strip: recommendID usrclk usrclk_searchListCassette }
stanby.com: { name: Stanby, strip: sr_fr }
hatarako.net: { name: Hatarako.net, strip: prelink }
careerindex.jp: { name: CareerIndex, strip: pathway }
kaigonoshigoto.jp: { name: Kaigo no Shigoto, strip: scid }
upwork.com: { name: Upwork, strip: referrer_url_path }

# Property
realtor.com: { name: Realtor.com, strip: identityID rdc_visitor_id MID RID cid }
redfin.com: { name: Redfin, strip: riftinfo }
mansionglobal.com: { name: Mansion Global, strip: mod reflink }
realestate.com.au:
  name: realestate.com.au
  strip: >-
    rsf campaignType campaignChannel campaignName campaignContent campaignSource campaignPlacement
    sourcePage sourceElement
rightmove.co.uk: { name: Rightmove, strip: csg cid }
zoopla.co.uk:
  name: Zoopla
  path: /(?:for-sale|to-rent|new-homes)/details/
  strip: search_identifier
  example: https://www.zoopla.co.uk/for-sale/details/60000000/?search_identifier=a1b2
immobilienscout24.de:
  name: ImmoScout24
  path: /expose/
  strip: searchId navigationServiceUrl searchGeoPath enteredFrom searchType referrer
oikotie.fi: { name: Oikotie, strip: ref sRef promo_name promo_creative promo_position }
imobiliare.ro: { name: Imobiliare.ro, strip: exprec rec_ref }
vivareal.com.br: { name: Viva Real, path: /imovel/, strip: source }
zapimoveis.com.br: { name: Zap Imóveis, path: /imovel/, strip: source }
domclick.ru: { name: Domclick, path: /card/, strip: from }
cian.ru: { name: Cian, strip: mlSearchSessionGuid }
rakumachi.jp: { name: Rakumachi, strip: uiaid }
smocca.jp: { name: Smocca, strip: cb_ref_code }
student.com: { name: Student.com, strip: ref }

# Cars and classified ads
carwow.de:
  name: Carwow
  hosts: 'carwow.{de,co.uk,es}'
  strip: affiliate_ref impact_ad_id impact_click_id impact_product_sku
carsales.com.au:
  name: Carsales
  path: /cars/details/
  strip: Cr gts gtsSaleId gtsViewType rankingType
mobile.de: { name: mobile.de, path: '/fahrzeuge/details\.html', strip: searchId refId }
autoscout24.de: { name: AutoScout24, path: /angebote/, strip: source source_otp ipc ipl search_id }
autotrader.com: { name: Autotrader, strip: clickType LNX }
cars.com: { name: Cars.com, strip: attribution_type }
finn.no: { name: Finn, strip: alertType }
