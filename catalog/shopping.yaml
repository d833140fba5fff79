# Shops and marketplaces. Amazon is in amazon.yaml. Keys that select a variant or a seller stay.

ebay.com:
  name: eBay
  hosts: &ebay ebay.{com,at,be,ca,ch,de,es,fr,ie,it,nl,ph,pl,co.uk,com.au,com.hk,com.my,com.sg}
  strip: >-
    _trksid _trkparms _from _odkw _osacat mkevt mkcid mkrid mkpid mktype mkgroupid campid
    customid toolid ssspo sssrc ssuid widget_ver media amdata itmmeta itmprp emsid euid sojTags
  example: https://www.ebay.com/sch/i.html?_nkw=film+camera&_from=R40&_trksid=p4432023.m570.l1313

ebay.com/item:
  name: eBay item
  hosts: *ebay
  path: /itm/
  keep: var varId item nordt orig_cvip _ul
  example: https://www.ebay.com/itm/286530419872?var=587234560198&hash=item42b6:g:Kx9m&_skw=camera

ebay.com/rover:
  name: eBay partner link
  hosts: rover.ebay.{com,de,co.uk,com.au}
  path: /rover/
  unwrap: mpre loc

aliexpress.com:
  name: AliExpress
  hosts: &aliexpress aliexpress.{com,us,ru}
  except: [{ hosts: 's.click.aliexpress.com star.aliexpress.com' }]
  strip: >-
    spm scm scm_id scm-url pvid algo_* aff_fcid aff_fsk aff_platform aff_trace_key terminal_id
    afSmartRedirect gps-id btsid ws_ab_test initiative_id curPageLogUid utparam utparam-url
    gatewayAdapt
  example: https://www.aliexpress.com/w/wholesale-kettle.html?spm=a2g0o.home.search.0

aliexpress.com/item:
  name: AliExpress item
  hosts: *aliexpress
  path: '/(?:item|i)/\d'
  keep: sku_id skuId
  example: https://www.aliexpress.com/item/1005006286530419.html?pdp_npi=4%40dis&pdp_ext_f=%7B%7D&sk=_oKx9m

aliexpress.com/deep-link:
  name: AliExpress affiliate link
  hosts: '{s.click,star}.aliexpress.com'
  path: '/(?:deep_link|share/share)\.htm'
  unwrap: dl_target_url redirectUrl
  example: https://s.click.aliexpress.com/deep_link.htm?aff_short_key=Kx9m&dl_target_url=https%3A%2F%2Fwww.aliexpress.com%2Fitem%2F1005006286530419.html

alibaba.com:
  name: Alibaba
  strip: spm scm tracelog ckvia s
  path: /product-detail/
  example: https://www.alibaba.com/product-detail/Kettle_1600286530419.html?spm=a2700.galleryofferlist

1688.com:
  name: '1688'
  strip: spm scm src_cna tracelog cosite sessionid __removesafearea__
  example: https://detail.1688.com/offer/728653041987.html?spm=a26352.13672862

taobao.com:
  name: Taobao and Tmall
  hosts: &taobao taobao.com tmall.{com,hk}
  strip: spm scm pvid ali_refid ali_trackid utparam ut_sk suid share_crt_v sp_tk initiative_id
  example: https://s.taobao.com/search?q=tea&spm=a21bo.jianhua.201856-taobao-item.2

taobao.com/item:
  name: Taobao and Tmall item
  hosts: *taobao
  path: '/(?:item(?:_o)?\.htm|awp/core/detail\.htm)'
  keep: id skuId sku_properties
  example: https://item.taobao.com/item.htm?id=728653041987&skuId=5128653041&abbucket=9&ns=1

goofish.com:
  name: Xianyu
  path: /item
  keep: id itemId categoryId
  example: https://www.goofish.com/item?id=828653041987&spm=a21ybx.search&ut_sk=1.Kx9m

jd.com:
  name: JD.com
  strip: pvid cu jd_pop abt gx gxd ad_od jkl sdx extension_id spmTag
  example: https://item.m.jd.com/product/100028653041.html?gx=RnAoKx9m&gxd=RnAoQ2pL&ad_od=share

pinduoduo.com:
  name: Pinduoduo
  hosts: yangkeduo.com pinduoduo.com
  strip: refer_* share_uin _oak_share_* _oc_* _x_* page_from _wv _wvx
  example: https://mobile.yangkeduo.com/goods.html?goods_id=628653041987&share_uin=KX9MQ2&refer_share_id=4f2a

temu.com:
  name: Temu
  strip: _x_* refer_page_* refer_share_* refer_source _oak_* _bg_fs _p_rfs adg_ctx freesia_scene
  example: https://www.temu.com/search_result.html?search_key=kettle&refer_page_name=home&_x_sessn_id=kx9mq2

temu.com/item:
  name: Temu item
  path: '/(?:[a-z-]{2,7}/)?(?:goods\.html|[^/?#]+-g-\d+\.html)'
  keep: goods_id sku_id spec_id spec_ids locale_override
  example: https://www.temu.com/steel-kettle-g-601099528653041.html?top_gallery_url=x.jpg&search_key=kettle

shein.com:
  name: Shein
  hosts: shein.{com,in,co.uk,com.mx,se,tw}
  strip: src_module src_identifier src_tab_page_id ici scici srctype userpath url_from imgRatio pageListType detailBusinessFrom
  example: https://us.shein.com/Linen-Shirt-p-28653041.html?src_module=search&src_tab_page_id=page_home1736&mallCode=1

etsy.com:
  name: Etsy
  strip: ref click_key click_sum ga_* organic_search_click plkey dd_referrer share_time
  example: https://www.etsy.com/shop/ClayStudio?ref=shop-header-name&section_id=2865304

etsy.com/listing:
  name: Etsy listing
  path: '/(?:[a-z-]{2,5}/)?listing/\d'
  keep: variation* coupon show_sold_out_detail
  example: https://www.etsy.com/listing/1286530419/clay-mug?variation0=4128653&pro=1&frs=1&sts=1

walmart.com:
  name: Walmart
  hosts: walmart.{com,ca,com.mx}
  strip: ath* wmlspartner wl0 wl1 wl2 wl3 wl4 wl5 wl6 wl7 wl8 wl9 wl10 wl11 wl12 wl13 veh povid adid sourceid affiliates_ad_id campaign_id sharedid adsRedirect
  example: https://www.walmart.com/ip/Steel-Kettle/528653041?athbdg=L1600&athcpid=528653041

walmart.com/item:
  name: Walmart item
  hosts: walmart.{com,ca}
  path: /(?:en/|fr/)?ip/
  keep: selected* variantFieldId conditionGroupCode fulfillmentIntent filters
  example: https://www.walmart.com/ip/Steel-Kettle/528653041?classType=VARIANT&from=/search&sid=4f2a9c81

walmart.com/sponsored:
  name: Walmart sponsored result
  path: '/(?:sp/)?track\?'
  unwrap: rd
  example: https://www.walmart.com/sp/track?bt=1&rd=https%3A%2F%2Fwww.walmart.com%2Fip%2F528653041

target.com:
  name: Target
  except: [{ path: /store-locator }]
  subdomains: false
  strip: ref afid cpng lnk lnm clkid fndsrc dfa adgroup lid network device location targetid ds_rl
  example: https://www.target.com/p/steel-kettle/-/A-82865304?preselect=82865311#lnk=sametab

bestbuy.com:
  name: Best Buy
  hosts: bestbuy.{com,ca}
  strip: ref loc acampID mpid cmp icmp intl refdomain sb_share_source
  example: https://www.bestbuy.com/site/kettle/6528653.p?skuId=6528653&ref=212&loc=1

homedepot.com:
  name: The Home Depot
  hosts: homedepot.{com,ca}
  strip: MERCH mtc intid source
  example: https://www.homedepot.com/p/Cordless-Drill/328653041?MERCH=REC-_-pipsem

lowes.com:
  name: Lowe's
  strip: ds_rl int_cmp

costco.com:
  name: Costco
  hosts: costco.{com,ca,co.uk}
  strip: ADBUTLERID COSTID EMID correlationId

wayfair.com:
  name: Wayfair
  hosts: wayfair.{com,ca,de,co.uk}
  strip: refid _emr _eml wfcs csnid sltid brcid emlid maiid mdlid auctionId trackingId adTypeId
  example: https://www.wayfair.com/furniture/pdp/oak-desk-w002865304.html?piid=98723456&refid=GX6528653

newegg.com:
  name: Newegg
  hosts: newegg.{com,ca}
  strip: nm_mc cm_sp cm_re AFFID AFFNAME ACRID ASUBID ASID icid
  example: https://www.newegg.com/p/N82E16820147861?cm_sp=Homepage_SS-_-P1

ikea.com:
  name: IKEA
  strip: icid cid

nike.com:
  name: Nike
  strip: cp cid intpromo
  example: https://www.nike.com/t/pegasus-41-Kx9mQ2/FD2722-002?cp=28653041987_search_

zalando.de:
  name: Zalando
  hosts: zalando.{de,at,be,ch,cz,dk,es,fi,fr,ie,it,nl,no,pl,se,co.uk}
  strip: wmc wt_cd tm_hem opc cd084 cd085 cd086

asos.com:
  name: ASOS
  strip: ctaref channelref affid pubref ppcadref
  example: https://www.asos.com/asos-design/linen-shirt/prd/205286530?ctaref=we+recommend#colourWayId-205286531

vinted.com:
  name: Vinted
  hosts: vinted.{com,at,be,cz,de,es,fr,it,lt,nl,pl,pt,se,co.uk}
  strip: referrer homepage_session_id search_id
  example: https://www.vinted.fr/items/5286530419-chemise-en-lin?referrer=catalog

mercari.com:
  name: Mercari
  strip: afid source_location ref sv
  example: https://jp.mercari.com/item/m28653041987?afid=6142608987&source_location=share

rakuten.co.jp:
  name: Rakuten
  strip: scid sc2id s-id l-id l2-id iasid icm_* ifd trflg rafcid
  example: https://item.rakuten.co.jp/tea-shop/sencha/?variantId=100g&scid=wi_ich_iphoneapp_item_share

coupang.com:
  name: Coupang
  hosts: coupang.com m.coupang.com
  subdomains: false
  path: /v[pm]/products/
  keep: itemId vendorItemId
  example: https://www.coupang.com/vp/products/7286530419?itemId=1872345&vendorItemId=8560198&src=1139000&traceid=V0-101

shopee.com:
  name: Shopee
  hosts: &shopee shopee.{com,cl,ph,sg,tw,vn,co.id,co.th,com.br,com.co,com.mx,com.my}
  strip: sp_atk xptdk smtt uls_trackid d_id mmp_pid publish_id gads_t_sig af_viewthrough_lookback share_channel_code
  example: https://shopee.sg/Steel-Kettle-i.28653041.9872345601?sp_atk=4f2a9c81&xptdk=4f2a9c81

shopee.com/universal-link:
  name: Shopee affiliate link
  hosts: *shopee
  path: '/(?:universal-link|an_redir)'
  unwrap: redir origin_link
  example: https://s.shopee.sg/an_redir?origin_link=https%3A%2F%2Fshopee.sg%2Fproduct%2F28653041%2F9872345601&affiliate_id=14

lazada.com:
  name: Lazada
  hosts: &lazada lazada.{com,sg,vn,co.id,co.th,com.my,com.ph}
  strip: spm scm clickTrackInfo laz_trackid laz_share_info laz_token mkttid exlaz trafficFrom dsource pvid abid acm
  example: https://www.lazada.sg/catalog/?q=kettle&spm=a2o42.homepage.search.d_go

lazada.com/item:
  name: Lazada item
  hosts: *lazada
  path: '/products/[^?#]*\.html'
  keep: sku skuId lang
  example: https://www.lazada.sg/products/kettle-i2865304198-s19872345601.html?search=1&priceCompare=skuId%3A198

tokopedia.com:
  name: Tokopedia
  strip: extParam src trkid aff_unique_id srp_component_id srp_page_id srp_page_title navsource t_id t_st t_pp t_efo t_ef t_sm t_spt
  example: https://www.tokopedia.com/tokoteh/teh-hijau-100g?extParam=ivf%3Dfalse&src=topads

flipkart.com:
  name: Flipkart
  strip: otracker* affid affExtParam* cmpid _refId _appId ssid iid ppt ppn srno qH fm as as-show as-pos as-type requestId suggestionId
  example: https://www.flipkart.com/search?q=kettle&otracker=search&otracker1=search&as-show=on

flipkart.com/item:
  name: Flipkart item
  path: '/(?:[^/?#]+/){1,2}p/itm'
  keep: pid lid marketplace
  example: https://www.flipkart.com/steel-kettle/p/itm4f2a9c81d3b71?pid=EKTGKX9MQ2PLW7RT&store=j9e&spotlightTagId=Bestseller

myntra.com:
  name: Myntra
  strip: shared
  example: https://www.myntra.com/shirts/linen-shirt/28653041/buy?shared=true

meesho.com:
  name: Meesho
  strip: _ms source_caller af_force_deeplink

ozon.ru:
  name: Ozon
  hosts: ozon.{ru,by,kz}
  path: /(?:product|category|seller)/
  strip: at asb asb2 avtc avte avts advert keywords from_sku from_url origin_referer __rr abt_att sh from miniapp
  example: https://www.ozon.ru/product/chaynik-1286530419/?at=Kx9mQ2pLw7&avtc=1&avte=4&avts=1736500000

wildberries.ru:
  name: Wildberries
  path: /catalog/
  strip: targetUrl
  example: https://www.wildberries.ru/catalog/228653041/detail.aspx?size=3598723&targetUrl=GP

avito.ru:
  name: Avito
  # On a search page `context` can hold the query, so only listings are matched.
  path: '/[^?#]+_\d{6,12}\?'
  strip: context slocation
  example: https://www.avito.ru/moskva/velosipedy/velosiped_4286530419?context=H4sIAAAAKx9m

allegro.pl:
  name: Allegro
  hosts: allegro.{pl,cz,sk}
  strip: bi_s bi_c bi_m reco_id sid emission_unit_id emission_id ev_campaign_id
  example: https://allegro.pl/oferta/czajnik-12865304198?bi_s=ads&bi_m=productlisting&bi_c=Kx9m

allegro.pl/affiliate:
  name: Allegro affiliate link
  path: /(?:affiliate|events/clicks)
  unwrap: redirect_url redirect
  example: https://allegro.pl/affiliate?redirect_url=https%3A%2F%2Fallegro.pl%2Foferta%2Fczajnik-12865304198

olx.com:
  name: OLX
  hosts: olx.{com,bg,in,kz,pl,pt,ro,ua,uz,com.br,com.pk,co.id}
  strip: reason search_reason ad_reason_recommended_items bs lis
  example: https://www.olx.pl/d/oferta/rower-CID767-IDKx9mQ.html?search_reason=search%7Corganic

bol.com:
  name: bol
  strip: bltgh bltg bltgc bltgi cid Referrer promo
  example: https://www.bol.com/nl/nl/p/waterkoker/9300000028653041/?bltgh=Kx9mQ2.2_18.19.ProductTitle

trendyol.com:
  name: Trendyol
  strip: tyutm_* link_userID link_contentid adjust_t adjust_tracker
  example: https://www.trendyol.com/marka/kettle-p-28653041?merchantId=968&link_userID=2865304

mercadolibre.com:
  name: Mercado Libre
  hosts: &mercadolibre mercadolibre.{com,cl,com.ar,com.co,com.ec,com.mx,com.pe,com.uy,com.ve} mercadolivre.com.br
  # An affiliate's /social page selects its product by these keys.
  except: [{ path: /social/ }]
  strip: >-
    tracking_id search_layout polycard_client is_advertising ad_domain ad_position ad_click_id
    reco_* matt_* c_id c_uid c_element_order c_campaign c_label c_element_id
  example: https://www.mercadolibre.com.ar/ofertas?matt_tool=28653041&matt_word=default

mercadolibre.com/item:
  name: Mercado Libre item
  hosts: *mercadolibre
  path: '/(?:[^/?#]+/)?(?:u?p/)?M[A-Z]{2,3}-?\d'
  strip: position type sid origin
  example: https://articulo.mercadolibre.com.mx/MLM-1286530419-tetera-_JM#position=3&type=item

magazineluiza.com.br:
  name: Magalu
  strip: partner_id ads
