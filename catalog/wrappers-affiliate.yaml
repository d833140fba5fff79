# Affiliate networks, ad servers and app-link services that carry the destination in the link.

awin.com/click:
  name: Awin affiliate link
  hosts: awin1.com
  path: '/(?:cread|awclick)\.php'
  unwrap: ued p
  example: https://www.awin1.com/cread.php?awinmid=2865&awinaffid=304198&ued=https%3A%2F%2Fshop.example%2Fitem

awin.com/zenaps:
  name: Awin redirect
  hosts: zenaps.com
  path: '/rclick\.php'
  unwrap: pr

rakutenadvertising.com/deeplink:
  name: Rakuten Advertising link
  hosts: linksynergy.com
  path: /(?:deeplink|link|fs-bin/click)
  unwrap: murl RD_PARM1
  decode: percent percentAsNeeded
  example: https://click.linksynergy.com/deeplink?id=Kx9mQ2pL&mid=2865&murl=https%3A%2F%2Fshop.example%2Fitem

cj.com/click:
  name: CJ affiliate link
  hosts: '{anrdoezrs,dpbolvw}.net {jdoqocy,kqzyfj,tkqlhce,qksrv}.com cj.dotomi.com'
  path: /click-
  unwrap: url
  example: https://www.anrdoezrs.net/click-2865304-19872345?url=https%3A%2F%2Fshop.example%2Fitem

cj.com/deep-link:
  name: CJ deep link
  hosts: '{anrdoezrs,dpbolvw}.net {jdoqocy,kqzyfj,tkqlhce,qksrv}.com cj.dotomi.com'
  path: '/links/\d+/type/dlg/(?:sid/[^/?#]*/)?(http.+)'
  target: $1
  decode: percentAsNeeded
  example: https://www.anrdoezrs.net/links/2865304/type/dlg/sid/review/https://shop.example/item

cj.com/redirect:
  name: CJ redirect
  hosts: emjcd.com
  unwrap: d

shareasale.com:
  name: ShareASale affiliate link
  hosts: shareasale.com shareasale-analytics.com
  path: '/r\.cfm'
  unwrap: urllink
  decode: percent https
  example: https://shareasale.com/r.cfm?b=2865&u=304198&m=7234&urllink=shop.example%2Fitem

skimlinks.com/click:
  name: Skimlinks affiliate link
  hosts: go.skimresources.com redirectingat.com go.skimlinks.com
  unwrap: url

sovrn.com/click:
  name: Sovrn (VigLink) link
  hosts: redirect.viglink.com sovrn.co
  unwrap: u out

impact.com/redirect:
  name: Impact redirect
  hosts: ojrq.net
  path: /p/
  unwrap: return

partnerize.com/click:
  name: Partnerize affiliate link
  hosts: prf.hn
  path: '/click/(?:[^/?#]+/)*?destination:(.+)'
  target: $1
  decode: percentAsNeeded
  example: https://prf.hn/click/camref:1101lKx9m/pubref:review/destination:https%3A%2F%2Fshop.example%2Fitem

pepperjam.com/click:
  name: Pepperjam affiliate link
  hosts: '{gopjn,pjatr,pjtra,pntra,pntrac,pntrs}.com c.pepperjamnetwork.com'
  path: /(?:t/|click)
  unwrap: url
  example: https://www.pntra.com/t/8-2865-30419-87234?url=https%3A%2F%2Fshop.example%2Fitem

avantlink.com:
  name: AvantLink affiliate link
  path: '/click\.php'
  unwrap: url

flexoffers.com/click:
  name: FlexOffers affiliate link
  hosts: track.{flexlinks,flexlinkspro}.com
  unwrap: url

tradedoubler.com/click:
  name: Tradedoubler affiliate link
  path: '/click\?(?!p\()'
  unwrap: url
  example: https://clk.tradedoubler.com/click?p=2865&a=304198&url=https%3A%2F%2Fshop.example%2Fitem

tradedoubler.com/feed:
  name: Tradedoubler feed link
  path: '/click\?(?:[a-z]+\([^()]*\))+?url\((http[^()]+)\)$'
  target: $1
  decode: percentAsNeeded
  example: https://clk.tradedoubler.com/click?p(2865)a(304198)url(https%3A%2F%2Fshop.example%2Fitem)

tradedoubler.com/redirect:
  name: Tradedoubler redirect
  hosts: redir.tradedoubler.com
  unwrap: _td_deeplink

tradetracker.com/click:
  name: TradeTracker affiliate link
  hosts: tc.tradetracker.net
  unwrap: u

webgains.com:
  name: Webgains affiliate link
  hosts: track.webgains.com
  path: '/click\.html\?(?:[^#]*?&)??wgtarget=(https?://.+|[^&]+)'
  target: $1
  decode: percentAsNeeded
  example: https://track.webgains.com/click.html?wgcampaignid=2865&wgprogramid=304&wgtarget=https://shop.example/item

adtraction.com:
  name: Adtraction affiliate link
  path: '/t/t\?(?:[^#]*?&)??url=(https?://.+|[^&]+)'
  target: $1
  decode: percentAsNeeded
  example: https://track.adtraction.com/t/t?a=2865&as=304198&t=2&tk=1&url=https://shop.example/item

admitad.com:
  name: Admitad affiliate link
  hosts: ad.admitad.com alitems.{com,site,co}
  path: /g/
  unwrap: ulp

effinity.fr/click:
  name: Effinity affiliate link
  hosts: track.effiliation.com
  path: '/servlet/effi\.redir'
  unwrap: url

kwanko.com/click:
  name: Kwanko affiliate link
  hosts: action.metaffiliation.com
  path: '/trk\.php'
  unwrap: redir

partner-ads.com:
  name: Partner-ads affiliate link
  unwrap: htmlurl

adcell.com:
  name: ADCELL affiliate link
  hosts: t.adcell.com
  path: /p/click
  unwrap: param0

digidip.net:
  name: digidip affiliate link
  path: /visit
  unwrap: url

yieldkit.com/click:
  name: YieldKit affiliate link
  hosts: srvtrck.com
  path: /v1/redirect
  unwrap: url

commissionfactory.com/click:
  name: Commission Factory link
  hosts: t.cfjump.com
  unwrap: Url

clixgalore.com:
  name: clixGalore affiliate link
  path: '/Lead\.aspx'
  unwrap: AffDirectURL LP
  decode: percent http
  example: https://www.clixgalore.com/Lead.aspx?BID=2865&AfID=304198&LP=shop.example%2Fitem

geniuslink.com/click:
  name: Geniuslink affiliate link
  hosts: target.georiot.com buy.geni.us
  path: '/Proxy\.ashx'
  unwrap: GR_URL

howl.me:
  name: Howl affiliate link
  hosts: howl.{me,link} shop-links.co
  path: /link
  unwrap: url

narrativ.com:
  name: Narrativ affiliate link
  hosts: narrativ.com api.bam-x.com
  path: /api/
  unwrap: url

shopmy.us:
  name: ShopMy affiliate link
  hosts: go.shopmy.us
  path: /apx/
  unwrap: url

usebutton.com/click:
  name: Button affiliate link
  hosts: r.bttn.io
  unwrap: btn_url btn_desktop_url

trackonomics.net/click:
  name: Trackonomics affiliate link
  hosts: clicks.trx-hub.com
  path: /xid/
  unwrap: q

connexity.com/click:
  name: Connexity shopping link
  hosts: rd.bizrate.com rd.connexity.net
  path: /rd
  unwrap: t

sylikes.com:
  name: ShopYourLikes affiliate link
  hosts: link.sylikes.com
  unwrap: url

ziffdavis.com/click:
  name: Ziff Davis shopping link
  hosts: cc.{cnet,zdnet,mashable,pcmag,lifehacker,techbargains}.com
  path: /v1/otc/
  unwrap: url

chip.de/click:
  name: CHIP shopping link
  hosts: x.chip.de
  path: /linktrack/
  unwrap: url

mediamarkt.de/affiliate:
  name: MediaMarkt affiliate link
  hosts: pvn.{mediamarkt,saturn}.de
  path: /trck/eclick/
  unwrap: url

bol.com/affiliate:
  name: bol affiliate link
  hosts: partner.bol.com
  path: /click/click
  unwrap: url

agoda.com/affiliate:
  name: Agoda affiliate link
  hosts: tracking.agoda.com
  path: /click
  unwrap: redirectUrl

travelpayouts.com/click:
  name: Travelpayouts affiliate link
  hosts: tp.media
  path: /r
  unwrap: u

rakuten.co.jp/affiliate:
  name: Rakuten affiliate link
  hosts: hb.afl.rakuten.co.jp
  unwrap: pc m
  example: https://hb.afl.rakuten.co.jp/hgc/4f2a9c81.d3b71e05/?pc=https%3A%2F%2Fitem.rakuten.co.jp%2Ftea-shop%2Fsencha%2F

valuecommerce.com:
  name: ValueCommerce affiliate link
  hosts: valuecommerce.{com,ne.jp}
  unwrap: vc_url

a8.net:
  name: A8.net affiliate link
  hosts: '{px,rpx}.a8.net'
  path: /svt/ejp
  unwrap: a8ejpredirect

moshimo.com:
  name: Moshimo affiliate link
  hosts: af.moshimo.com
  path: /af/c/click
  unwrap: url

dmm.com/affiliate:
  name: DMM affiliate link
  hosts: al.dmm.{com,co.jp}
  unwrap: lurl

linkprice.com:
  name: LinkPrice affiliate link
  hosts: click.linkprice.com
  path: '/click\.php'
  unwrap: tu

involve.asia/click:
  name: Involve Asia affiliate link
  hosts: invol.co
  path: /aff_m
  unwrap: url

accesstrade.vn/click:
  name: AccessTrade affiliate link
  hosts: go.isclix.com
  path: /deep_link/
  unwrap: url

cuelinks.com/click:
  name: Cuelinks affiliate link
  hosts: linksredirect.com
  unwrap: url

gdeslon.ru:
  name: GdeSlon affiliate link
  hosts: f.gdeslon.ru
  path: /cf/
  unwrap: goto

tokopedia.com/sponsored:
  name: Tokopedia sponsored result
  hosts: ta.tokopedia.com
  path: /promo/
  unwrap: r

criteo.com/click:
  name: Criteo ad click
  path: '/(?:beacon|delivery/ck\.php)'
  unwrap: dest maxdest
  example: https://cat.criteo.com/beacon?dest=https%3A%2F%2Fshop.example%2Fitem

skai.io/click:
  name: Skai (Kenshoo) ad click
  hosts: xg4ken.com
  path: /(?:trk/|media/redir)
  unwrap: url
  example: https://2865.xg4ken.com/trk/v1?prof=304&url=https%3A%2F%2Fshop.example%2Fitem

demdex.net:
  name: Adobe Audience Manager click
  path: /event
  unwrap: d_rd

agkn.com:
  name: Neustar ad click
  hosts: d.agkn.com
  path: /pixel/
  unwrap: l1

recruitics.com:
  name: Recruitics job link
  hosts: jsv3.recruitics.com
  path: /redirect
  unwrap: rx_url

reddit.com/app-link:
  name: Reddit app link
  hosts: reddit.app.link
  unwrap: $original_url
  example: https://reddit.app.link/Kx9mQ2pL?%24original_url=https%3A%2F%2Fwww.reddit.com%2Fr%2Fspace%2F

# Impact gives each advertiser its own domain, so only the path identifies it.
global/impact:
  name: Impact affiliate link
  path: '/c/\d+/\d+/\d+/?\?'
  unwrap: u
  example: https://shop.sjv.io/c/2865304/198723/4560?subId1=review&u=https%3A%2F%2Fshop.example%2Fitem
