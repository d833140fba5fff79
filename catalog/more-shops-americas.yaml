# Shops of the Americas. Keys match in any case, so `pid` stays: many shops use it for the product.

# Department and general stores
kohls.com: { name: Kohl’s, strip: cid kls_sbp pfm bdrecsId prdPV }
macys.com:
  name: Macy’s
  strip: linkshareid partnerid trackingid m_sc m_sb m_tp m_ac m_ag m_cn m_pi
bloomingdales.com: { name: Bloomingdale’s, strip: linkshareid partnerid pubname m_sc }
nordstrom.com:
  name: Nordstrom
  strip: origin siteid recs_placement recs_strategy recs_page_type recs_seed
nordstromrack.com:
  name: Nordstrom Rack
  strip: origin siteid recs_placement recs_strategy recs_page_type recs_seed
saksfifthavenue.com:
  name: Saks Fifth Avenue
  strip: siteid site_refer LSoid LSlinkid LScreativeid
saksoff5th.com: { name: Saks Off 5th, strip: siteid site_refer }
neimanmarcus.com: { name: Neiman Marcus, strip: ecid }
jcpenney.com: { name: JCPenney, strip: cid }
sears.com: { name: Sears, strip: trk_link }
samsclub.com: { name: Sam’s Club, strip: xid pubname siteid mi_u smtrctid }
burkesoutlet.com: { name: Burkes Outlet, strip: publisherId }
woot.com: { name: Woot, strip: ref ref_ }
hsn.com: { name: HSN, strip: mr:* }
sharperimage.com: { name: Sharper Image, strip: siteid }
stacksocial.com: { name: StackSocial, strip: aid rid }
slickdeals.net:
  name: Slickdeals
  strip: sdtrk attr_track trd sdtid sdpid sdfid adobeRef attrsrc peid
dealnews.com: { name: DealNews, strip: iref }

# Groceries, pharmacies and pets
kroger.com: { name: Kroger, strip: cid }
walgreens.com: { name: Walgreens, strip: ext cid }
cvs.com: { name: CVS, strip: icid cid }
chewy.com: { name: Chewy, strip: mi_ecmp mi_u }
vitacost.com: { name: Vitacost, strip: csrc }
vitaminshoppe.com: { name: The Vitamin Shoppe, strip: sourceType }
wine.com: { name: Wine.com, strip: cid siteid }
1800contacts.com: { name: 1-800 Contacts, strip: partnerid }

# Electronics and office
bhphotovideo.com: { name: B&H Photo, strip: SID BI KBID }
adorama.com: { name: Adorama, strip: obem bc_pid sterm }
microcenter.com: { name: Micro Center, strip: rf referaldomain }
staples.com: { name: Staples, strip: optiCID }
officedepot.com: { name: Office Depot, strip: siteid mediacampaignid }
adafruit.com: { name: Adafruit, strip: src }
digikey.com: { name: DigiKey, hosts: 'digikey.{com,ca,co.uk,de,jp}', strip: src }
lensrentals.com: { name: Lensrentals, strip: publisherId }
samash.com: { name: Sam Ash, strip: siteid }
dbrand.com: { name: dbrand, strip: adname cvg_source cvg_adid cvg_cid }
phonesoap.com: { name: PhoneSoap, strip: publisherId }

# Home, garden and cars
allmodern.com: { name: AllModern, strip: refID }
bedbathandbeyond.com: { name: Bed Bath & Beyond, strip: refccid osp lyceumGuid searchidx }
overstock.com: { name: Overstock, strip: cid refccid searchidx }
worldmarket.com: { name: World Market, strip: camp }
harborfreight.com: { name: Harbor Freight, strip: adid adsetid mi_ecmp mi_u }
tractorsupply.com: { name: Tractor Supply, strip: cid }
farmandfleet.com: { name: Blain’s Farm & Fleet, strip: pubname }
burpee.com: { name: Burpee, strip: siteid }
blinds.com: { name: Blinds.com, strip: mp_id }
bellacor.com: { name: Bellacor, strip: partid }
casper.com: { name: Casper, strip: gwlurl }
calphalon.com: { name: Calphalon, strip: refID }
yankeecandle.com: { name: Yankee Candle, strip: refID }
vitamix.com: { name: Vitamix, strip: _requestid }
vivaterra.com: { name: VivaTerra, strip: siteid }
4wheelparts.com: { name: 4 Wheel Parts, strip: ecmp }
pepboys.com: { name: Pep Boys, strip: cid }

# Outdoors and sports
rei.com: { name: REI, strip: target_id }
backcountry.com:
  name: Backcountry
  strip: CMP_SKU CMP_ID MER INT_ID iv_ rmatt k_clickid mr:* pubid pubname
dickssportinggoods.com: { name: Dick’s Sporting Goods, strip: camp }
lancasterarchery.com: { name: Lancaster Archery, strip: af_lnk dt_id }

# Books, gifts and printing
barnesandnoble.com: { name: Barnes & Noble, strip: st 2sid sourceId }
abebooks.com: { name: AbeBooks, hosts: 'abebooks.{com,co.uk,de,fr,it}', strip: ref ref_ cm_sp }
bookshop.org: { name: Bookshop.org, strip: affiliate }
kobo.com: { name: Kobo, strip: siteid }
scholastic.com: { name: Scholastic, strip: eml }
magazines.com: { name: Magazines.com, strip: siteid }
hallmark.com: { name: Hallmark, strip: mc glbnav }
ftd.com: { name: FTD, strip: pubid }
thingsremembered.com: { name: Things Remembered, strip: siteid }
shutterfly.com: { name: Shutterfly, strip: cid publisher rilt mpch }
vistaprint.com: { name: Vistaprint, strip: publishername }
redbubble.com: { name: Redbubble, strip: ref asc }
threadless.com: { name: Threadless, strip: itm_source_s itm_medium_s itm_campaign_s }
disneystore.com: { name: Disney Store, hosts: disneystore.com shopdisney.com, strip: att EFC CMP }

# Latin America
americanas.com.br: { name: Americanas, strip: pfm_* nm_origem nm_ranking_rec DCSext.recom epar opn }
netshoes.com.br: { name: Netshoes, strip: campaign }
zattini.com.br: { name: Zattini, strip: campaign }
compracerta.com.br: { name: Compra Certa, strip: utmi_p utmi_pc }
natura.com.br: { name: Natura, strip: iprom_* list_name list_position }
girafa.com.br: { name: Girafa, strip: lmdsid }
solodeportes.com.ar: { name: Solo Deportes, strip: nosto refSrc }
falabella.com: { name: Falabella, strip: kid }
