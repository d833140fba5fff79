# Outbound-link pages of social networks, chat apps, forums and other sites.

facebook.com/outbound:
  name: Facebook outbound link
  path: '/(?:l\.php|flx/warn)'
  unwrap: u
  example: https://l.facebook.com/l.php?u=https%3A%2F%2Fnews.example%2Fstory&h=AT2xK9mQ

messenger.com/outbound:
  name: Messenger outbound link
  hosts: l.messenger.com
  path: '/l\.php'
  unwrap: u

instagram.com/outbound:
  name: Instagram outbound link
  hosts: l.instagram.com
  unwrap: u

threads.com/outbound:
  name: Threads outbound link
  hosts: l.threads.{com,net}
  unwrap: u

whatsapp.com/outbound:
  name: WhatsApp outbound link
  hosts: l.wl.co
  path: /l
  unwrap: u

linkedin.com/outbound:
  name: LinkedIn outbound link
  path: /(?:safety/go|redir/(?:redirect|general-malware-page))
  unwrap: url
  example: https://www.linkedin.com/safety/go?url=https%3A%2F%2Fnews.example%2Fstory&trk=flagship-messaging-web

reddit.com/outbound:
  name: Reddit outbound link
  hosts: out.reddit.com
  unwrap: url

tiktok.com/outbound:
  name: TikTok outbound link
  path: /link/
  unwrap: target
  decode: percent https
  example: https://www.tiktok.com/link/v2?aid=1988&scene=bio_url&target=https%3A%2F%2Fnews.example%2Fstory

x.com/outbound:
  name: X (Twitter) email link
  hosts: x.com twitter.com
  path: /i/redirect
  unwrap: url

bsky.app/outbound:
  name: Bluesky outbound link
  hosts: go.bsky.app
  path: /redirect
  unwrap: u

pinterest.com/outbound:
  name: Pinterest outbound link
  path: /offsite/
  unwrap: url

pinterest.com/email:
  name: Pinterest email link
  path: /email/click/
  unwrap: target

tumblr.com/outbound:
  name: Tumblr outbound link
  hosts: t.umblr.com
  path: /redirect
  unwrap: z

href.li:
  name: href.li
  path: '/\?(http.+)'
  target: $1
  decode: percentAsNeeded
  example: https://href.li/?https://news.example/story

anonym.to:
  name: Anonym.to
  hosts: anonym.to anon.to anonymz.com
  path: '/\?(http.+)'
  target: $1
  decode: percentAsNeeded
  example: https://anonym.to/?https://news.example/story

slack.com/outbound:
  name: Slack outbound link
  hosts: slack-redir.net
  path: /link
  unwrap: url

vk.com/outbound:
  name: VK outbound link
  hosts: vk.com vk.ru
  path: /away
  unwrap: to

ok.ru/outbound:
  name: OK outbound link
  path: '/dk\?(?:[^#]*&)?(?:st\.)?cmd=(?:logExternal|outLinkWarning)'
  unwrap: st.link st.rfn
  example: https://ok.ru/dk?cmd=logExternal&st.link=https%3A%2F%2Fnews.example%2Fstory

dzen.ru/outbound:
  name: Dzen outbound link
  path: /away
  unwrap: to

livejournal.com/outbound:
  name: LiveJournal outbound link
  path: /away
  unwrap: to

4pda.to/outbound:
  name: 4PDA outbound link
  hosts: 4pda.{to,ru}
  path: /(?:stat/go|pages/go)
  unwrap: u
  example: https://4pda.to/stat/go?u=https%3A%2F%2Fnews.example%2Fstory

steampowered.com/outbound:
  name: Steam link filter
  hosts: steamcommunity.com
  path: '/linkfilter/?\?u(?:rl)?=(https?://.+|[^&]+)'
  target: $1
  decode: percentAsNeeded
  example: https://steamcommunity.com/linkfilter/?u=https%3A%2F%2Fnews.example%2Fstory

medium.com/outbound:
  name: Medium outbound link
  path: /r/
  unwrap: url

soundcloud.com/outbound:
  name: SoundCloud outbound link
  hosts: gate.sc exit.sc
  unwrap: url

deviantart.com/outbound:
  name: DeviantArt outbound link
  path: '/(?:[\w-]+/)?outgoing\?(http.+)'
  target: $1
  decode: percentAsNeeded
  example: https://www.deviantart.com/users/outgoing?https://news.example/story

pixiv.net/outbound:
  name: pixiv outbound link
  path: '/jump\.php\?(?:url=)?(http[^&]+)'
  target: $1
  example: https://www.pixiv.net/jump.php?https%3A%2F%2Fnews.example%2Fstory

# Disqus appends a colon and a signature to the target.
disqus.com/outbound:
  name: Disqus outbound link
  hosts: disq.us
  path: '/(?:url)?\?url=([^&#]+)(?:%3A|:)[\w-]{20,40}(?:&|$)'
  target: $1
  example: https://disq.us/url?url=https%3A%2F%2Fnews.example%2Fstory%3AKx9mQ2pLw7RtB3vA8Zx81kQ4f2a&cuid=2865304

yelp.com/outbound:
  name: Yelp outbound link
  path: /(?:biz_)?redir
  unwrap: url
  example: https://www.yelp.com/biz_redir?url=https%3A%2F%2Fshop.example%2Fitem&website_link_type=website

wattpad.com/outbound:
  name: Wattpad outbound link
  path: /et
  unwrap: l

evernote.com/outbound:
  name: Evernote outbound link
  hosts: evernote.com yinxiang.com
  path: '/OutboundRedirect\.action'
  unwrap: dest

getpocket.com/outbound:
  name: Pocket outbound link
  path: /redirect
  unwrap: url

curseforge.com/outbound:
  name: CurseForge outbound link
  hosts: curseforge.com minecraftforum.net
  path: /linkout
  unwrap: remoteUrl
  decode: percent percentAsNeeded
  example: https://www.curseforge.com/linkout?remoteUrl=https%253A%252F%252Fnews.example%252Fstory

mozilla.org/outbound:
  name: Mozilla Add-ons outbound link
  hosts: outgoing.prod.mozaws.net prod.outgoing.prod.webservices.mozgcp.net
  path: '/v1/\w+/(http.+)'
  target: $1
  decode: percentAsNeeded
  example: https://prod.outgoing.prod.webservices.mozgcp.net/v1/4f2a9c81d3/https%3A//news.example/story

canva.com/outbound:
  name: Canva outbound link
  path: /link
  unwrap: target

backerkit.com/email:
  name: BackerKit email link
  hosts: backerkit.com
  path: '/ahoy/messages/[^/?#]+/click'
  unwrap: url
  example: https://www.backerkit.com/ahoy/messages/Kx9mQ2/click?url=https%3A%2F%2Fnews.example%2Fstory

upwork.com/outbound:
  name: Upwork outbound link
  path: /leaving
  unwrap: ref

researchgate.net/outbound:
  name: ResearchGate outbound link
  path: '/deref/(http[^?#]+)'
  target: $1
  example: https://www.researchgate.net/deref/https%3A%2F%2Fnews.example%2Fstory

justwatch.com/outbound:
  name: JustWatch outbound link
  hosts: click.justwatch.com e.justwatch.com
  path: /a
  unwrap: r

slickdeals.net/outbound:
  name: Slickdeals outbound link
  unwrap: u2

forocoches.com/outbound:
  name: ForoCoches outbound link
  path: '/link\.php'
  unwrap: url

donanimhaber.com/outbound:
  name: DonanımHaber outbound link
  path: /ExternalLinkRedirect
  unwrap: url

businesswire.com/outbound:
  name: Business Wire link
  hosts: cts.businesswire.com
  path: /ct/CT
  unwrap: url

prnewswire.com/outbound:
  name: PR Newswire link
  hosts: c212.net
  path: /c/link/
  unwrap: u
  decode: percent https
  example: https://c212.net/c/link/?t=0&l=en&u=https%3A%2F%2Fnews.example%2Fstory&a=story

zhihu.com/outbound:
  name: Zhihu outbound link
  hosts: link.zhihu.com
  unwrap: target

weibo.com/outbound:
  name: Weibo outbound link
  hosts: weibo.cn
  path: /sinaurl
  unwrap: u toasturl

douban.com/outbound:
  name: Douban outbound link
  path: /link2/
  unwrap: url

qq.com/outbound:
  name: QQ outbound link
  hosts: c.pc.qq.com
  unwrap: pfurl url

qq.com/docs-outbound:
  name: Tencent Docs outbound link
  hosts: docs.qq.com
  path: '/scenario/link\.html'
  unwrap: url

qq.com/wechat-outbound:
  name: WeChat community link
  hosts: developers.weixin.qq.com
  path: /community/middlepage/href
  unwrap: href

tencent.com/outbound:
  name: Tencent Cloud outbound link
  hosts: cloud.tencent.com
  path: /developer/tools/blog-entry
  unwrap: target

baidu.com/outbound:
  name: Baidu Tieba outbound link
  hosts: tieba.baidu.com
  path: /mo/q/checkurl
  unwrap: url

bilibili.com/outbound:
  name: Bilibili outbound link
  hosts: game.bilibili.com
  path: /linkfilter/
  unwrap: url

csdn.net/outbound:
  name: CSDN outbound link
  hosts: link.csdn.net
  unwrap: target

juejin.cn/outbound:
  name: Juejin outbound link
  hosts: link.juejin.{cn,im}
  unwrap: target

jianshu.com/outbound:
  name: Jianshu outbound link
  path: '/(?:go(?:-wild)?)?\?'
  unwrap: to url t
  example: https://links.jianshu.com/go?to=https%3A%2F%2Fnews.example%2Fstory

gitee.com/outbound:
  name: Gitee outbound link
  path: /link
  unwrap: target

oschina.net/outbound:
  name: OSChina outbound link
  path: /action/GoToLink
  unwrap: url

sspai.com/outbound:
  name: SSPAI outbound link
  path: /link
  unwrap: target

infoq.cn/outbound:
  name: InfoQ China outbound link
  path: /link
  unwrap: target

leetcode.cn/outbound:
  name: LeetCode China outbound link
  path: /link/
  unwrap: target

yuque.com/outbound:
  name: Yuque outbound link
  path: /r/goto
  unwrap: url

feishu.cn/outbound:
  name: Feishu outbound link
  hosts: security.feishu.cn security.larksuite.com
  path: /link/safety
  unwrap: target

kdocs.cn/outbound:
  name: WPS Docs outbound link
  path: /office/link
  unwrap: target

shimo.im/outbound:
  name: Shimo outbound link
  path: /outlink/
  unwrap: url

coolapk.com/outbound:
  name: Coolapk outbound link
  path: /link
  unwrap: url

afdian.com/outbound:
  name: Afdian outbound link
  hosts: afdian.{com,net}
  path: /link
  unwrap: target

nodeseek.com/outbound:
  name: NodeSeek outbound link
  path: /jump
  unwrap: to

51cto.com/outbound:
  name: 51CTO outbound link
  hosts: blog.51cto.com
  path: '/transfer\?(http.+)'
  target: $1
  decode: percentAsNeeded
  example: https://blog.51cto.com/transfer?https://news.example/story

gamer.com.tw/outbound:
  name: Bahamut outbound link
  hosts: ref.gamer.com.tw
  path: '/redir\.php'
  unwrap: url

5ch.net/outbound:
  name: 5ch outbound link
  hosts: jump.5ch.{net,io} jump.2ch.net
  path: '/\?(http.+)'
  target: $1
  decode: percentAsNeeded
  example: https://jump.5ch.net/?https://news.example/story

naver.com/outbound:
  name: Naver outbound link
  hosts: link.naver.com
  path: /bridge
  unwrap: url

fmkorea.com/outbound:
  name: FM Korea outbound link
  hosts: link.fmkorea.org
  path: '/link\.php'
  unwrap: url

ppomppu.co.kr/outbound:
  name: Ppomppu outbound link
  hosts: s.ppomppu.co.kr
  unwrap: target
  decode: percent base64
  example: https://s.ppomppu.co.kr/?idno=ppomppu_2865&target=aHR0cHM6Ly9zaG9wLmV4YW1wbGUvaXRlbQ
