# Manufacturers, carriers and utilities.

# Computers and electronics
dell.com: { name: Dell, strip: gacd dgc dgseg acd VEN1 VEN3 nclid publisherId }
lenovo.com: { name: Lenovo, strip: cid acid obem rrid orgRef linkTrack }
hp.com: { name: HP, strip: jumpid }
asus.com: { name: Asus, hosts: shop.asus.com, strip: campaign_id ad_id }
samsung.com: { name: Samsung, strip: cid hmz_campaign hmz_inf hmz_lid }
sony.com: { name: Sony, hosts: 'sony.{com,co.uk,de,fr,es,it,co.in}', strip: cpint }
intel.com: { name: Intel, strip: campid erpm_id mkt_cid em_id }
nvidia.com: { name: Nvidia, strip: nvid jso ncid }
philips.com: { name: Philips, hosts: 'philips.{com,co.uk,de,fr,nl}', strip: origin linkname }
bose.com: { name: Bose, strip: mc publisher }
dyson.com: { name: Dyson, strip: siteid }
meta.com: { name: Meta Store, strip: ref }
fairphone.com: { name: Fairphone, strip: ref }
eufy.com: { name: Eufy, hosts: eufy.com eufylife.com, strip: ref }
soundcore.com: { name: Soundcore, strip: ref }
anker.com: { name: Anker, strip: ref }
blinkforhome.com: { name: Blink, strip: ref }
elgato.com: { name: Elgato, strip: link_id attribution_window }
cricut.com: { name: Cricut, strip: visitorId }
lego.com: { name: Lego, strip: icmp cmp }
jlcpcb.com: { name: JLCPCB, subdomains: false, strip: from }
ifixit.com: { name: iFixit, strip: sponsor }
buyatoyota.com: { name: Toyota, strip: siteid }
ford.com: { name: Ford, strip: gnav fmccmp }

# Carriers and utilities
verizon.com: { name: Verizon, strip: cmp vendorid pubid campaignGroup campaignName campaignSource }
t-mobile.com: { name: T-Mobile, strip: publisher_id icid cmpid }
att.com: { name: AT&T, strip: wtExtndSource }
mintmobile.com: { name: Mint Mobile, strip: subid }
cox.com: { name: Cox, strip: cmp sc_id }
voxi.co.uk: { name: Voxi, strip: cid }
vodafone.com.tr: { name: Vodafone Türkiye, strip: tracking_cid }
telenor.no: { name: Telenor, strip: cid }
ho-mobile.it: { name: ho. Mobile, strip: icmp }
vivo.com.br: { name: Vivo, strip: id_origem_vivo }
softbank.jp: { name: SoftBank, strip: adid }
so-net.ne.jp: { name: So-net, strip: SmRcid }
fpl.com: { name: Florida Power & Light, strip: cid }
endesa.com: { name: Endesa, strip: eml }
frankenergie.nl: { name: Frank Energie, strip: aff_id }
