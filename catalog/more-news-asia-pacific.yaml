# News sites of Asia, the Middle East and Oceania.

# Japan
asahi.com: { name: Asahi Shimbun, strip: iref oai ref }
yomiuri.co.jp:
  name: Yomiuri Shimbun
  path: '/[a-z-]+/(?:[a-z-]+/)?\d{8}-'
  strip: from ref
  example: https://www.yomiuri.co.jp/national/20260304-OYT1T50000/?from=smtnews
mainichi.jp: { name: Mainichi Shimbun, strip: inb }
nhk.or.jp: { name: NHK, hosts: 'nhk.{or.jp,jp}', strip: cid }
jiji.com: { name: Jiji Press, strip: ref }
tokyo-np.co.jp: { name: Tokyo Shimbun, strip: rct }
chunichi.co.jp: { name: Chunichi Shimbun, strip: rct ref }
hokkaido-np.co.jp: { name: Hokkaido Shimbun, strip: ref }
nishinippon.co.jp: { name: Nishinippon Shimbun, strip: rct }
shimotsuke.co.jp: { name: Shimotsuke Shimbun, strip: source ref rankinghour relatedarticle }
okinawatimes.co.jp: { name: Okinawa Times, strip: yahoo }
oita-press.co.jp: { name: Oita Godo Shimbun, strip: yh }
newsdig.tbs.co.jp: { name: TBS News Dig, strip: ex_position ex_id }
afpbb.com: { name: AFPBB News, strip: cx_part cx_position cx_from cx_rss cx_id }
bunshun.jp: { name: Bunshun Online, strip: rf ref }
dailyshincho.jp: { name: Daily Shincho, strip: ui_campaign ui_medium ui_source }
news-postseven.com: { name: News Post Seven, strip: _from }
jprime.jp: { name: Shukan Josei Prime, path: /articles/, strip: from }
smart-flash.jp: { name: SmartFlash, strip: rf }
joshi-spa.jp: { name: Joshi SPA!, strip: cx_clicks_* }
nikkan-spa.jp: { name: Nikkan SPA!, strip: cx_clicks_* }
maidonanews.jp: { name: Maidona News, strip: ro ri }
yorozoonews.jp: { name: Yorozoo News, strip: ro ri }
khb-tv.co.jp: { name: Higashinippon Broadcasting, strip: ro ri }
ksb.co.jp: { name: KSB News, strip: ro ri }
newspicks.com: { name: NewsPicks, strip: invoker ref_t block }
nordot.app: { name: Nordot, strip: ncmp }
smartnews.com: { name: SmartNews, strip: placement share_id }
mag2.com: { name: Mag2, strip: trflg }
nna.jp: { name: NNA Asia, path: /news/, strip: media }

# Korea
yna.co.kr: { name: Yonhap News, path: /view/, strip: input site }
donga.com: { name: Dong-A Ilbo, strip: ref }
khan.co.kr: { name: Kyunghyang Shinmun, strip: nv }
sbs.co.kr: { name: SBS, strip: plink cooper }
kbs.co.kr: { name: KBS News, hosts: news.kbs.co.kr, strip: ref }
hankookilbo.com: { name: Hankook Ilbo, strip: did }
seoul.co.kr: { name: Seoul Shinmun, strip: wlog_tag3 }
segye.com: { name: Segye Ilbo, strip: OutUrl }
sedaily.com: { name: Seoul Economic Daily, strip: OutLink }
edaily.co.kr: { name: Edaily, strip: OutLnkChk }
dailian.co.kr: { name: Dailian, path: /news/view/, strip: sc }
koreaherald.com: { name: The Korea Herald, strip: ACE_SEARCH }

# China, Hong Kong and Taiwan
sohu.com: { name: Sohu, strip: scm pvid _f _trans_ spm }
sina.com.cn:
  name: Sina
  path: '/[^?#]*/doc-'
  strip: tj cre mod loc
  example: https://news.sina.com.cn/c/2026-03-04/doc-abcd1234.shtml?cre=tianyi&tj=cxvertical
chinadaily.com.cn: { name: China Daily, strip: cvid }
eastday.com: { name: Eastday, strip: cvid qid }
scmp.com: { name: South China Morning Post, strip: module pgtype campaign }
ettoday.net: { name: ETtoday, path: /news/, strip: ref from }
udn.com: { name: United Daily News, path: /news/story/, strip: from }
tvbs.com.tw: { name: TVBS, hosts: health.tvbs.com.tw, strip: from }
chinatimes.com: { name: China Times, strip: ctrack }

# South and Southeast Asia
indianexpress.com: { name: The Indian Express, strip: ref }
ndtv.com: { name: NDTV, strip: pfrom }
thehindu.com: { name: The Hindu, strip: homepage }
channelnewsasia.com: { name: CNA, strip: cid }
todayonline.com: { name: Today Singapore, strip: cid }
straitstimes.com: { name: The Straits Times, strip: ref }
zaobao.com.sg: { name: Lianhe Zaobao, hosts: 'zaobao.{com.sg,com}', strip: ref }
8days.sg: { name: 8days, strip: cid }
tempo.co: { name: Tempo, strip: tracking_page_direct }
detik.com: { name: Detik, strip: tag_from mtype }
kompas.com: { name: Kompas, path: /read/, strip: source }

# Middle East
aljazeera.com: { name: Al Jazeera, hosts: 'aljazeera.{com,net}', strip: traffic_source }
operanewsapp.com: { name: Opera News, strip: from request_id share_from }

# Australia and New Zealand
news.com.au: { name: News.com.au, strip: sourceCode }
smh.com.au: { name: The Sydney Morning Herald, strip: btis ref js-chunk-not-found-refresh }
theage.com.au: { name: The Age, strip: btis ref js-chunk-not-found-refresh }
sbs.com.au: { name: SBS Australia, strip: cid }
9news.com.au: { name: 9News, strip: ocid }
nzherald.co.nz: { name: The New Zealand Herald, strip: ref }
stuff.co.nz: { name: Stuff, strip: cid }
