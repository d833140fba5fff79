# Clothing, shoes and beauty.

# Sportswear and shoes
underarmour.com: { name: Under Armour, strip: cid }
newbalance.com: { name: New Balance, strip: siteid ECID }
converse.com: { name: Converse, strip: cp }
lululemon.com: { name: Lululemon, hosts: 'lululemon.{com,com.hk}', strip: cid mcid ismcid }
saucony.com: { name: Saucony, strip: siteid }
merrell.com: { name: Merrell, strip: ref siteid }
chacos.com: { name: Chaco, strip: siteid }
allbirds.com: { name: Allbirds, strip: iv_ }
toms.com: { name: Toms, strip: cid }
hunterboots.com: { name: Hunter, strip: siteid }
allenedmonds.com: { name: Allen Edmonds, strip: partnerid }
naturalizer.com: { name: Naturalizer, strip: partnerid pubname }
famousfootwear.com: { name: Famous Footwear, strip: partnerid pubname siteid }
finishline.com: { name: Finish Line, strip: siteid }
zappos.com: { name: Zappos, strip: ref pf_rd_* }
6pm.com: { name: 6pm, strip: pf_rd_* }
spartoo.com: { name: Spartoo, hosts: 'spartoo.{com,co.uk,de,es,it}', strip: track_id }
courir.com: { name: Courir, strip: _mak_partner_* }
bstn.com: { name: BSTN, strip: queryID indexName }

# Retailers
shopbop.com: { name: Shopbop, strip: pf_rd_* ref_ extid searchClick searchResultClicked }
yoox.com: { name: Yoox, strip: siteid }
luisaviaroma.com:
  name: LuisaViaRoma
  path: '/[a-z-]+/p/'
  strip: from
  example: https://www.luisaviaroma.com/en-us/p/brand/women/80I-001?from=home
farfetch.com: { name: Farfetch, strip: clickref }
revolve.com: { name: Revolve, strip: srcType }
riverisland.com: { name: River Island, strip: sem }
hottopic.com: { name: Hot Topic, strip: pubname }
buckle.com: { name: Buckle, strip: siteid }
dxl.com: { name: DXL, strip: siteid }
barenecessities.com: { name: Bare Necessities, strip: siteid }

# Clothing brands
gap.com: { name: Gap, hosts: gap.com gapcanada.ca gapfactory.com, strip: tid siteid }
jcrew.com: { name: J.Crew, strip: siteid srcCode }
ae.com: { name: American Eagle, strip: cid }
express.com: { name: Express, strip: pubid pubname }
levi.com: { name: Levi’s, strip: camp }
dockers.com: { name: Dockers, strip: camp }
calvinklein.us: { name: Calvin Klein, hosts: 'calvinklein.{us,com,co.uk,de}', strip: camp }
tommy.com: { name: Tommy Hilfiger, strip: cid }
ralphlauren.com: { name: Ralph Lauren, strip: siteid }
brooksbrothers.com: { name: Brooks Brothers, strip: cmp }
josbank.com: { name: Jos. A. Bank, strip: publisher siteid }
anntaylor.com: { name: Ann Taylor, strip: pubname siteid }
loft.com: { name: Loft, strip: ogmap pubname siteid }
lanebryant.com: { name: Lane Bryant, strip: camp ogmeas siteid }
maurices.com: { name: Maurices, strip: camp siteid }
dressbarn.com: { name: Dressbarn, strip: camp }
vineyardvines.com: { name: Vineyard Vines, strip: pubid }
hanes.com: { name: Hanes, strip: siteid }
bodenusa.com: { name: Boden, strip: tc_ch tc_ve tc_so tc_me tc_cr tc_campid }
garageclothing.com: { name: Garage, strip: syte_ref site_ref }
uspoloassn.com: { name: U.S. Polo Assn., strip: ref }
savagex.com: { name: Savage X Fenty, strip: psrc }
agentprovocateur.com: { name: Agent Provocateur, strip: cmp siteid }
lindex.com: { name: Lindex, strip: affiliate_source }
vila.com: { name: Vila, strip: clickedFromCategory }
selected.com: { name: Selected, strip: clickedFromCategory }
pieces.com: { name: Pieces, strip: clickedFromCategory }

# Luxury and accessories
gucci.com: { name: Gucci, strip: pubname PublisherSID siteid }
coach.com: { name: Coach, strip: ogmap }
michaelkors.com: { name: Michael Kors, hosts: 'michaelkors.{com,global}', strip: ecid }
jwanderson.com: { name: JW Anderson, strip: LSNSID }
kipling-usa.com: { name: Kipling, strip: publisherId }
verabradley.com: { name: Vera Bradley, strip: siteid }
tous.com: { name: Tous, strip: publisher }
ashford.com: { name: Ashford, strip: pubcid pubname }
ray-ban.com: { name: Ray-Ban, strip: cid }
persol.com: { name: Persol, strip: cid }
glasses.com: { name: Glasses.com, strip: cid }
kay.com: { name: Kay Jewelers, strip: cid }
zales.com: { name: Zales, strip: cid }
jared.com: { name: Jared, strip: cid }

# Beauty
sephora.com: { name: Sephora, strip: icid2 om_mmc }
ulta.com: { name: Ulta Beauty, strip: cid }
dermstore.com: { name: Dermstore, strip: affil pubname }
lookfantastic.com: { name: Lookfantastic, strip: affil thg_ppc_campaign }
skinceuticals.com: { name: SkinCeuticals, strip: siteid }
laroche-posay.us: { name: La Roche-Posay, strip: siteid }
blissworld.com: { name: Bliss, strip: publisherId }
fragrancenet.com: { name: FragranceNet, strip: mv_pc }
