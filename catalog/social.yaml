# Social networks, chat, communities and work tools.

facebook.com:
  name: Facebook
  hosts: facebook.com fb.com fb.watch
  except: [{ path: '/(?:v[\d.]+/)?(?:dialog|plugins|recover|checkpoint)/' }]
  strip: >-
    rdid share_url ref refid refsrc fref pnref hc_* __cft__* __xts__* __tn__ _ft_ _rdr _rdc
    paipv eav extid wtsid notif_id notif_t tracking comment_tracking referral_code
    referral_story_type referral_source acontext idorvanity dti external_ref
  example: https://www.facebook.com/story.php?story_fbid=1286530419&id=100064&rdid=Kx9mQ2pLw7

facebook.com/post:
  name: Facebook post
  path: '/(?:story\.php|permalink\.php|watch|[^/?#]+/(?:posts|videos)/|groups/[^/?#]+/(?:posts|permalink)/)'
  strip: s fs vh d
  example: https://www.facebook.com/nasa/videos/1286530419872345/?fs=e&s=cl

facebook.com/reel:
  name: Facebook reel or share link
  path: '/(?:reel/\d|share/(?:[a-z]/)?\w+/?\?|marketplace/item/)'
  keep: comment_id reply_comment_id locale t
  example: https://www.facebook.com/reel/1286530419872345?s=yWDuG2&fs=e

messenger.com:
  name: Messenger
  strip: __cft__* __tn__ hc_* referral_code referral_story_type tracking

instagram.com:
  name: Instagram
  strip: igsh igsi ig_rid ig_mid
  example: https://www.instagram.com/p/CKx9mQ2pLw7/?img_index=2&igsh=MWQ1ZGUxMzBkMA==

# Instagram renames its share tracker, so posts and profiles use a keep-list.
instagram.com/content:
  name: Instagram post or profile
  hosts: instagram.com m.instagram.com instagr.am
  subdomains: false
  path: '/(?:(?:[\w.]+/)?(?:p|reels?|tv|stories|share|s)/|[\w.]+/?\?)'
  except:
    [{ path: '/(?:accounts|challenge|explore|direct|oauth|invites|emails|linking|download)[/?]' }]
  keep: img_index hl locale story_media_id comment_id next t
  example: https://www.instagram.com/reel/CKx9mQ2pLw7/?stkn=MWQ1ZGUxMzBkMA==

threads.com:
  name: Threads
  hosts: threads.{com,net}
  subdomains: false
  path: /(?:@|t/)
  keep: hl
  example: https://www.threads.com/@nasa/post/CKx9mQ2pLw7?xmt=AQGzKx9mQ2&slof=1

x.com:
  name: X (Twitter)
  hosts: &x '{x,twitter,mobile.x,mobile.twitter,fxtwitter,vxtwitter,fixupx}.com'
  subdomains: false
  except: [{ path: '/(?:account|i/(?:redirect|u|flow))[/?]' }]
  strip: s t src ref_src ref_url refsrc cxt cn mx original_referer
  example: https://x.com/NASA/status/1828653041987234560?s=46&t=Kx9mQ2pLw7RtB3vA8

x.com/post:
  name: X (Twitter) post
  hosts: *x
  subdomains: false
  path: '/(?:\w+|i/web)/status/\d'
  keep: lang sort_replies
  example: https://x.com/NASA/status/1828653041987234560?lang=en&ref=newsletter

tiktok.com:
  name: TikTok
  strip: >-
    _r _t _d is_from_webapp is_copy_url sender_device sender_web_id web_id u_code tt_from
    share_app_id share_author_id share_item_id share_link_id share_iid social_share_type
    ug_btm enter_from enter_method refer referer_url referer_video_id embed_source preview_pb
  example: https://www.tiktok.com/@nasa/video/7428653041987234560?is_from_webapp=1&sender_device=pc

tiktok.com/content:
  name: TikTok video or profile
  hosts: tiktok.com m.tiktok.com
  subdomains: false
  path: /(?:@|v/|music/|tag/)
  keep: lang image_index cid comment_id share_comment_id
  example: https://www.tiktok.com/@nasa/video/7428653041987234560?sec_user_id=MS4wLj&checksum=4f2a9c

tiktok.com/search:
  name: TikTok search
  path: /search
  strip: t
  example: https://www.tiktok.com/search?q=pasta&t=1736500000123

linkedin.com:
  name: LinkedIn
  except: [{ path: '/(?:comm/)?(?:e|checkpoint|psettings)/' }]
  strip: >-
    trk trkInfo trkEmail trackingId refId lipi lici licu rcm midToken midSig eid eBP
    originalSubdomain original_referer alternateChannel recommendedFlavor miniProfileUrn
    upsellOrderOrigin origin sid otpToken
  example: https://www.linkedin.com/posts/nasa_artemis-activity-7286530419872345601-Kx9m?rcm=ACoAAB2x

linkedin.com/job:
  name: LinkedIn job
  path: /(?:comm/)?jobs/view/
  keep: locale
  example: https://www.linkedin.com/jobs/view/4128653041/?position=1&pageNum=0

reddit.com:
  name: Reddit
  hosts: reddit.com redd.it
  strip: >-
    share_id rdt ref ref_source ref_campaign correlation_id $deep_link $3p post_fullname
    post_index entry_point target_user cId iId
  example: https://www.reddit.com/r/space/comments/1kx9mq2/jupiter/?context=3&share_id=Kx9mQ2pLw7

pinterest.com:
  name: Pinterest
  hosts: &pinterest pinterest.{com,at,ca,ch,cl,de,dk,es,fr,ie,it,jp,nz,ph,pt,ru,se,co.kr,co.uk,com.au,com.mx}
  strip: rs mt source_id nic_v3 amp_client_id mweb_unauth_id
  example: https://www.pinterest.com/search/pins/?q=garden&rs=typed

pinterest.com/pin:
  name: Pinterest pin
  hosts: *pinterest
  path: '/pin/[\w-]+/(?:sent/)?\?'
  # A pin's `invite_code` identifies the sender. Only a board's grants access.
  strip: invite_code sender sfo
  example: https://www.pinterest.com/pin/286530419872345601/sent/?invite_code=4f2a9c&sender=28653&sfo=1

snapchat.com:
  name: Snapchat
  subdomains: false
  strip: share_id sid sc_referrer sc_ua sender_web_id device_type is_copy_url ref
  example: https://www.snapchat.com/add/nasa?share_id=Kx9mQ2pLw7&locale=en-US

tumblr.com:
  name: Tumblr
  except: [{ path: /(?:widgets/)?share }]
  strip: source is_related_post
  example: https://www.tumblr.com/nasa/728653041987234560/nebula?source=share

quora.com:
  name: Quora
  strip: ch oid share srid target_type __nsrc__ __snid3__ al_imp qv_src
  example: https://www.quora.com/Why-is-the-sky-blue?ch=10&oid=286530&share=4f2a9c81&srid=Kx9m

bsky.app:
  name: Bluesky
  strip: ref_src ref_url
  example: https://bsky.app/profile/bsky.app/post/3lkx9mq2plw7r?ref_src=embed

whatsapp.com:
  name: WhatsApp invite
  hosts: chat.whatsapp.com
  strip: mode
  example: https://chat.whatsapp.com/Kx9mQ2pLw7RtB3vA8?mode=ems_copy_t

discord.com:
  name: Discord
  subdomains: false
  strip: ref source

nextdoor.com:
  name: Nextdoor
  hosts: nextdoor.{com,co.uk}
  path: /p/
  strip: extras share_platform share_action_id ct ec link_source_user_id
  example: https://nextdoor.com/p/Kx9mQ2pLw7Rt?extras=Mjg2NTMwNDE%3D&share_platform=10

vk.com:
  name: VK
  hosts: vk.com vk.ru vkvideo.ru
  strip: trackcode track_code recom
  example: https://vk.com/wall-28653_4198?trackcode=4f2a9c81Kx9m

weibo.com:
  name: Weibo
  hosts: weibo.{com,cn}
  strip: sourceType wm from refer_flag luicode lfid uicode featurecode jumpfrom weibo_id sudaref
  example: https://m.weibo.cn/status/5128653041987234?sourceType=weixin&wm=9006_2001

xiaohongshu.com:
  name: Xiaohongshu
  path: /(?:explore|discovery/item|user/profile)/
  # A note does not open without its `xsec` keys.
  keep: xsec_token xsec_source anchorCommentId tab
  example: https://www.xiaohongshu.com/explore/674f2a9c81d3?xsec_token=CBKx9m&xhsshare=CopyLink&appuid=5f2a

zhihu.com:
  name: Zhihu
  strip: share_code hybrid_search_source hybrid_search_extra search_source
  example: https://www.zhihu.com/question/28653041/answer/98723456?share_code=Kx9mQ2pL

douban.com:
  name: Douban
  strip: _i dt_dapp dt_platform _spm_id _dtcc from
  example: https://movie.douban.com/subject/1292052/?_i=2865304Kx9mQ2&dt_dapp=1

qq.com/wechat:
  name: WeChat article
  hosts: mp.weixin.qq.com
  path: '/s[/?]'
  keep: __biz mid idx sn chksm tempkey poc_token lang
  example: https://mp.weixin.qq.com/s?__biz=MzA3&mid=2651&idx=1&sn=4f2a&mpshare=1&scene=23&srcid=0110

qq.com/news:
  name: Tencent News
  hosts: '{new,news,view.inews}.qq.com'
  strip: uid suid shareto devid qimei media_id ADTAG
  example: https://view.inews.qq.com/a/20250110A04KX900?uid=2865304&shareto=wx

line.me:
  name: LINE
  hosts: '{store,today}.line.me'
  strip: ref

naver.com:
  name: Naver
  hosts: '{blog,cafe,smartstore,brand,shopping}.naver.com'
  strip: trackingCode proxyReferer referrerCode nl-query nl-ts-pid nl-au nt_source nt_medium nt_detail nt_keyword frm
  example: https://blog.naver.com/traveler/223286530419?trackingCode=rss

note.com:
  name: note
  strip: sub_rt rt external_type external_position
  example: https://note.com/info/n/n4f2a9c81d3b7?sub_rt=share_pw

goodreads.com:
  name: Goodreads
  strip: ref ref_ from_search from_srp from_choice qid rank ac
  example: https://www.goodreads.com/book/show/44767458-dune?from_search=true&qid=Kx9mQ2&rank=1

meetup.com:
  name: Meetup
  strip: recId recSource searchId eventOrigin rv _xtd
  example: https://www.meetup.com/city-hikers/events/305286530/?recId=4f2a9c81&eventOrigin=find_page

eventbrite.com:
  name: Eventbrite
  hosts: eventbrite.{com,ca,de,es,fr,ie,it,nl,co.nz,co.uk,com.au,com.br}
  strip: aff utm-* keep_tld
  example: https://www.eventbrite.com/e/jazz-night-tickets-1028653041987?aff=ebdssbdestsearch

change.org:
  name: Change.org
  strip: recruiter recruited_by_id source_location share_id share_intent psf_variant user_flow cs_tk
  example: https://www.change.org/p/save-the-library?recruiter=28653041&recruited_by_id=4f2a9c81

gofundme.com:
  name: GoFundMe
  strip: attribution_id qid ts
  example: https://www.gofundme.com/f/rebuild-the-library?attribution_id=sl:4f2a9c81&lang=en_US

kickstarter.com:
  name: Kickstarter
  path: /projects/
  strip: ref total_hits term category_id
  example: https://www.kickstarter.com/projects/studio/board-game?ref=discovery&total_hits=42

patreon.com:
  name: Patreon
  strip: fan_landing

canva.com:
  name: Canva
  strip: utlId
  example: https://www.canva.com/design/DAGKx9mQ2pL/w7RtB3vA8/view?utlId=h4f2a9c81d3

figma.com:
  name: Figma
  path: /(?:file|design|proto|board|slides|deck|make)/
  strip: t fuid
  example: https://www.figma.com/design/Kx9mQ2pLw7RtB3vA8/App?node-id=12-34&t=Zx81kQ-1

notion.so:
  name: Notion
  hosts: notion.{so,site,com}
  strip: pvs source gspk gsxid pscd
  example: https://www.notion.so/Roadmap-4f2a9c81d3b71e05a6c9?source=copy_link

dropbox.com:
  name: Dropbox
  strip: _ad _camp _tk

github.com:
  name: GitHub
  subdomains: false
  strip: notification_referrer_id email_source email_token ref_cta ref_loc ref_page
  example: https://github.com/expo/expo/pull/28653?notification_referrer_id=NT_kwDOKx9m

stackoverflow.com:
  name: Stack Overflow
  hosts: &stack-exchange '{stackoverflow,stackexchange,superuser,serverfault,askubuntu}.com mathoverflow.net'
  path: /questions/
  strip: r rq lq
  example: https://stackoverflow.com/questions/11227809/sorted-array?r=SearchResults

stackoverflow.com/share:
  name: Stack Overflow share link
  hosts: *stack-exchange
  # The last segment is the sharer's user ID.
  path: '/([aq]/\d+)/\d+(?![^?#])'
  rewrite: /$1
  example: https://stackoverflow.com/a/11227902/2865304

wikipedia.org:
  name: Wikipedia
  hosts: '{wikipedia,wiktionary,wikivoyage,wikimedia}.org'
  strip: wprov
  example: https://en.wikipedia.org/wiki/Husk?wprov=sfti1

zoom.us:
  name: Zoom
  hosts: zoom.{us,com}
  strip: _x_zm_rtaid _x_zm_rhtaid amp_device_id
