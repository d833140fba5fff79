# Mail security gateways, webmail redirects and newsletter click trackers.

outlook.com/safe-links:
  name: Outlook Safe Links
  hosts: safelinks.protection.{outlook.com,office365.us,partner.outlook.cn}
  unwrap: url
  example: https://nam12.safelinks.protection.outlook.com/?url=https%3A%2F%2Fnews.example%2Fstory&data=05%7C02%7C&reserved=0

microsoft.com/teams-safe-links:
  name: Teams Safe Links
  hosts: statics.teams.cdn.office.net teams.public.onecdn.static.microsoft
  path: /evergreen-assets/safelinks/
  unwrap: url
  example: https://statics.teams.cdn.office.net/evergreen-assets/safelinks/1/atp-safelinks.html?url=https%3A%2F%2Fnews.example%2Fstory

proofpoint.com/v3:
  name: Proofpoint URL Defense
  hosts: urldefense.{com,us} urldefense.proofpoint.com
  path: /v3/(__.+)
  target: $1
  decode: proofpointV3
  example: https://urldefense.com/v3/__https://news.example/story*comments__;Iw!!Kx9mQ2pL!w7RtB3vA8$

proofpoint.com/v2:
  name: Proofpoint URL Defense v2
  hosts: urldefense.{com,us} urldefense.proofpoint.com
  path: /v2/url
  unwrap: u
  decode: proofpointV2
  example: https://urldefense.proofpoint.com/v2/url?u=https-3A__news.example_story&d=DwMFaQ&c=Kx9m

proofpoint.com/v1:
  name: Proofpoint URL Defense v1
  hosts: urldefense.proofpoint.com
  path: /v1/url
  unwrap: u

barracuda.com/link-protection:
  name: Barracuda Link Protection
  hosts: linkprotect.cudasvc.com
  path: /url
  unwrap: a

cisco.com/secure-email:
  name: Cisco Secure Email
  hosts: secure-web.cisco.com
  path: '/[\w-]+/(http[^?#]+)'
  target: $1
  example: https://secure-web.cisco.com/1Kx9mQ2pLw7RtB3vA8/https%3A%2F%2Fnews.example%2Fstory

trendmicro.com/click-time:
  name: Trend Micro Click-time
  path: /wis/clicktime/v1/query
  unwrap: url

sophos.com/time-of-click:
  name: Sophos Time-of-Click
  hosts: protection.sophos.com
  unwrap: u
  decode: percent base64
  example: https://eu-west-1.protection.sophos.com/?d=news.example&u=aHR0cHM6Ly9uZXdzLmV4YW1wbGUvc3Rvcnk&i=Kx9m

# Links with a region segment such as /v2/r01/ scramble the target and are not matched.
checkpoint.com/harmony:
  name: Check Point Harmony
  hosts: protect.checkpoint.com url.avanan.click
  path: '/v2/___(http.+)___\.\w'
  target: $1
  decode: percentAsNeeded
  example: https://protect.checkpoint.com/v2/___https://news.example/story___.YzJ1OmV4YW1wbGU

trellix.com/url-protection:
  name: Trellix (FireEye)
  hosts: protect2.fireeye.com
  path: /(?:v1/)?url
  unwrap: u
  example: https://protect2.fireeye.com/v1/url?k=4f2a9c81&q=1&u=https%3A%2F%2Fnews.example%2Fstory

symantec.com/click-time:
  name: Symantec Click-time
  hosts: clicktime.symantec.com
  unwrap: u

fortinet.com/fortimail:
  name: FortiMail click protection
  hosts: fortimailcloud.com fortimail.com
  path: /fmlurlsvc/
  unwrap: url

trustwave.com/mailmarshal:
  name: Trustwave MailMarshal
  hosts: scanmail.trustwave.com
  unwrap: u

vadesecure.com/anti-phishing:
  name: Vade anti-phishing
  hosts: antiphishing.vadesecure.com
  path: /v4
  unwrap: u

titanhq.com/link-lock:
  name: TitanHQ Link Lock
  hosts: linklock.titanhq.com
  path: /analyse
  unwrap: url

libraesva.com/urlsand:
  name: Libraesva URLSand
  hosts: urlsand.esvalabs.com
  unwrap: u

edgepilot.com:
  name: EdgePilot link protection
  hosts: link.edgepilot.com
  path: '/[sx]/[^?#]+\?u=(http.+)'
  target: $1
  decode: percentAsNeeded
  example: https://link.edgepilot.com/s/4f2a9c81/Kx9mQ2pL?u=https://news.example/story

bitdefender.com/link-scan:
  name: Bitdefender link scan
  hosts: linkscan.io lsems.gravityzone.bitdefender.com
  path: '/scan/(?:ux/)?(aHR0c[\w=-]+)/'
  target: $1
  decode: base64
  example: https://linkscan.io/scan/ux/aHR0cHM6Ly9uZXdzLmV4YW1wbGUvc3Rvcnk/4F2A9C81D3

gmx.net/dereferrer:
  name: GMX and WEB.DE mail link
  hosts: deref-gmx.{net,com,fr,co.uk} deref-web.de deref-web-02.de deref-mail.com deref-1und1.de
  path: /mail/client/
  unwrap: redirectUrl
  example: https://deref-gmx.net/mail/client/Kx9mQ2pL/dereferrer/?redirectUrl=https%3A%2F%2Fnews.example%2Fstory

mail.ru/link-check:
  name: Mail.ru link check
  hosts: checklink.mail.ru
  path: /proxy
  unwrap: url

qq.com/mail-outbound:
  name: QQ Mail link
  hosts: mail.qq.com
  path: /(?:cgi-bin/readtemplate|xmspamcheck/xmsafejump)
  unwrap: gourl url
  example: https://mail.qq.com/cgi-bin/readtemplate?t=safety&gourl=https%3A%2F%2Fnews.example%2Fstory

awstrack.me:
  name: Amazon SES click tracker
  path: '/L0/(http[^/?#]+)/'
  target: $1
  example: https://kx9mq2pl.r.us-east-1.awstrack.me/L0/https:%2F%2Fnews.example%2Fstory/1/0100019/Zx81kQ=408

postmarkapp.com/https:
  name: Postmark click tracker
  hosts: pstmrk.it
  path: '/[23]t?sm?/([^/?#]+)/'
  target: $1
  decode: percent https
  example: https://click.pstmrk.it/3s/news.example%2Fstory/Kx9m/Q2pL/AQ/4f2a9c81/1/Zx81kQ

postmarkapp.com/http:
  name: Postmark tracker (HTTP site)
  hosts: pstmrk.it
  path: '/[23]t?m?/([^/?#]+)/'
  target: $1
  decode: percent http
  example: https://click.pstmrk.it/3/news.example%2Fstory/Kx9m/Q2pL/AQ/4f2a9c81/1/Zx81kQ

mailchimp.com/mandrill:
  name: Mandrill click tracker
  hosts: mandrillapp.com
  path: /track/click/
  unwrap: p
  decode: percent base64 json:p json:url
  example: https://mandrillapp.com/track/click/30286530/news.example?p=eyJ2IjoxLCJwIjoie1widXJsXCI6XCJodHRwczovL25ld3MuZXhhbXBsZS9zdG9yeVwifSJ9

mailchimp.com/clicks:
  name: Mailchimp click tracker
  path: /mctx/clicks
  unwrap: url

substack.com/redirect:
  name: Substack email link
  path: '/redirect/2/([\w-]+)'
  target: $1
  decode: base64 json:e
  example: https://substack.com/redirect/2/eyJlIjoiaHR0cHM6Ly9uZXdzLmV4YW1wbGUvc3RvcnkiLCJwIjoxNTI4NjUzMH0.Kx9mQ2pL

kit.com/clicks:
  name: Kit (ConvertKit) click tracker
  hosts: convertkit-mail{,2,3,4,5,6}.com kit-mail{,2,3,4,5,6}.com
  path: '/(?:\w+/){1,3}(aHR0c[^?#]+)'
  target: $1
  decode: percent base64
  example: https://click.convertkit-mail2.com/kx9mq2pl/w7rtb3va8/aHR0cHM6Ly9uZXdzLmV4YW1wbGUvc3Rvcnk

activecampaign.com/clicks:
  name: ActiveCampaign click tracker
  hosts: acemln{a,b,c,d}.com emlnk{,1,2,3,4,5,6,7,8,9}.com bluelena.io prospect{1,2}.com
  path: /Prod/link-tracker
  unwrap: redirectUrl
  decode: percent base64 percentAsNeeded
  example: https://shop.lt.acemlna.com/Prod/link-tracker?redirectUrl=aHR0cHMlM0ElMkYlMkZzaG9wLmV4YW1wbGUlMkZpdGVt&sig=Kx9m

squarespace.com/clicks:
  name: Squarespace click tracker
  hosts: engage.squarespace-mail.com
  path: /r
  unwrap: u

icontact.com/clicks:
  name: iContact click tracker
  hosts: click.icptrack.com
  path: '/icp/relay\.php'
  unwrap: destination

govdelivery.com/clicks:
  name: GovDelivery click tracker
  hosts: links.govdelivery.com
  path: '/track\?[^#]*?&&&(http.+)'
  target: $1
  decode: percentAsNeeded
  example: https://links.govdelivery.com/track?type=click&enid=Kx9m&&&100&&&https://news.example/story

mailtrack.io:
  name: Mailtrack click tracker
  path: /(?:trace/link|link|l)/
  unwrap: url
  example: https://mailtrack.io/trace/link/4f2a9c81?url=https%3A%2F%2Fnews.example%2Fstory&userId=2865304

streak.com/clicks:
  name: Streak click tracker
  hosts: streak-link.com streaklinks.com
  path: '/[\w-]+/(http[^?#]+)'
  target: $1
  example: https://streaklinks.com/BKx9mQ2pL/https%3A%2F%2Fnews.example%2Fstory

yesware.com/clicks:
  name: Yesware click tracker
  hosts: t.yesware.com
  path: '/tt/(?:\w+/){3}(.+)'
  target: $1
  decode: https
  example: https://t.yesware.com/tt/4f2a9c81/d3b71e05/a6c99f2c/news.example/story

lever.co/clicks:
  name: Lever click tracker
  hosts: t.lever-analytics.com
  path: /email-link
  unwrap: dest

hive.co/clicks:
  name: Hive click tracker
  hosts: app.hive.co
  path: /email/elt/
  unwrap: next

mailpanion.com:
  name: Mailpanion click tracker
  hosts: mailpanion.com
  unwrap: destination

mailpgn.com:
  name: Mailpgn click tracker
  hosts: t.mailpgn.com
  path: /l/
  unwrap: fl

salesmanago.com/clicks:
  name: SALESmanago click tracker
  hosts: salesmanago.{com,pl}
  unwrap: url

# Senders put these trackers on their own domains, so only the path identifies them.
global/ses-clicks:
  name: Amazon SES email link
  path: '/CL0/(https?(?::|%3A)%2F%2F[^/?#]+)/\d+/'
  target: $1
  example: https://tracking.news.example/CL0/https:%2F%2Fnews.example%2Fstory/1/0100019/Zx81kQ=408

global/base64-clicks:
  name: Newsletter click tracker
  path: '/(?:click[a-z]*|lnk)/(?:[^/?#]+/){1,4}(aHR0c(?:HM6|DovL)[\w=-]+)(?:[/?#]|$)'
  target: $1
  decode: base64
  example: https://link.news.example/click/38286530.41987/aHR0cHM6Ly9uZXdzLmV4YW1wbGUvc3Rvcnk/5f2a9c81B71e05a6

global/customer-io:
  name: Customer.io click tracker
  path: '/e/c/(ey[\w=-]+)'
  target: $1
  decode: base64 json:href
  example: https://email.shop.example/e/c/eyJocmVmIjoiaHR0cHM6Ly9uZXdzLmV4YW1wbGUvc3RvcnkiLCJsaW5rX2lkIjo3fQ/4f2a9c81
