# Video, streaming, music and games.

youtube.com:
  name: YouTube
  hosts: youtube.com youtu.be youtube-nocookie.com youtubekids.com
  strip: si is feature pp ab_channel source_ve_path embeds_* kw attr_tag
  example: https://youtu.be/aB3xK9mQ2pL?si=Zx81kQ&t=90

youtube.com/video:
  name: YouTube video
  hosts: youtube.com {m,music}.youtube.com
  subdomains: false
  path: '/(?:watch\?|(?:shorts|live)/[\w-]{11}\?)'
  keep: &youtube-video >-
    v t start end time_continue list index playlist start_radio rv radio playnext shuffle lc
    lb hl gl persist_* app autoplay loop mute controls rel vq cc_* has_verified bpctr
    sub_confirmation
  example: https://www.youtube.com/watch?v=aB3xK9mQ2pL&list=PLx9mQ2pLw7&src=Linkfire

youtube.com/share:
  name: YouTube share link
  hosts: youtu.be
  keep: *youtube-video
  example: https://youtu.be/aB3xK9mQ2pL?t=90&src=Linkfire

youtube.com/redirect:
  name: YouTube outbound link
  path: /redirect
  unwrap: q
  decode: percent https
  example: https://www.youtube.com/redirect?event=video_description&q=https%3A%2F%2Fnews.example%2Fstory

youtube.com/attribution:
  name: YouTube attribution link
  path: '/attribution_link\?(?:[^#]*&)?u=((?:/|%2F)[^&#]*)'
  target: https://www.youtube.com$1
  example: https://www.youtube.com/attribution_link?a=Kx9mQ2&u=%2Fwatch%3Fv%3DaB3xK9mQ2pL

vimeo.com:
  name: Vimeo
  subdomains: false
  strip: share fl fe embedded source owner
  example: https://vimeo.com/76979871?share=copy&fl=sv&fe=ci

twitch.tv:
  name: Twitch
  hosts: twitch.tv {m,clips}.twitch.tv
  subdomains: false
  strip: tt_content tt_medium tt_email_id sr ref web_only
  example: https://www.twitch.tv/videos/2286530419?t=1h2m&tt_content=vod&tt_medium=mobile_web_share

netflix.com:
  name: Netflix
  path: '/(?:[a-z]{2}(?:-[a-z]{2})?/)?(?:title|watch|browse)'
  strip: s trkid trackId tctx trg shareType shareUuid unifiedEntityIdEncoded source clip
  example: https://www.netflix.com/us/title/80057281?s=i&trkid=258593161&vlang=en

netflix.com/title:
  name: Netflix title link
  # On a watch page, `t` is the start time.
  path: '/(?:[a-z]{2}(?:-[a-z]{2})?/)?title/'
  strip: t
  example: https://www.netflix.com/title/80057281?t=cp&vlang=en

disneyplus.com:
  name: Disney+
  strip: cid sharesource distributionPartner
  example: https://www.disneyplus.com/browse/entity-4f2a9c81?sharesource=iOS

hotstar.com:
  name: JioHotstar
  strip: cid
  example: https://www.hotstar.com/in/shows/anupama/1260022017?cid=DSS-Search-Google

imdb.com:
  name: IMDb
  strip: ref_ ref pf_rd_* rf
  example: https://www.imdb.com/title/tt0111161/?ref_=ext_shr_lnk

dailymotion.com:
  name: Dailymotion
  subdomains: false
  strip: ads_params origin

rumble.com:
  name: Rumble
  strip: e9s sci mref mrefc mc
  example: https://rumble.com/v5kx9mq-harbor-timelapse.html?e9s=src_v1_ucp

loom.com:
  name: Loom
  path: /share/
  strip: sid source
  example: https://www.loom.com/share/4f2a9c81d3b71e05a6c9?t=12&sid=9f2c41e0-7b3a

bilibili.com:
  name: Bilibili
  hosts: bilibili.com bilibili.tv b23.tv
  strip: >-
    spm_id_from from_spmid from_spm_id spmid vd_source share_source share_medium share_plat
    share_session_id share_tag share_from share_times from_source refer_from buvid bbid unique_k
    plat_id is_story_h5 msource bsource seid live_from visit_id trackid launch_id session_id
    broadcast_type is_room_feed search_source bstar_from
  example: https://www.bilibili.com/video/BV1Kx9mQ2pLw/?p=2&spm_id_from=333.788&vd_source=4f2a9c81

bilibili.com/video:
  name: Bilibili video
  hosts: bilibili.com m.bilibili.com
  subdomains: false
  path: '/(?:video/[ab]v|bangumi/play/|opus/\d|read/cv)'
  keep: p t page start_progress dm_progress dmid comment_* autoplay
  example: https://www.bilibili.com/video/BV1Kx9mQ2pLw?p=2&mid=Xk9mQ2&timestamp=1736500000&up_id=2865

douyin.com:
  name: Douyin
  hosts: douyin.com iesdouyin.com
  strip: previous_page enter_from enter_method extra_params from_tab_name u_code did iid
  example: https://www.douyin.com/video/7428653041987234560?previous_page=app_code_link

douyin.com/share:
  name: Douyin share link
  hosts: douyin.com iesdouyin.com
  path: '/(?:share/)?(?:video|note|slides)/\d'
  keep: modal_id comment_id
  example: https://www.iesdouyin.com/share/video/7428653041987234560/?region=CN&mid=74286&share_sign=Kx9m

kuaishou.com:
  name: Kuaishou
  hosts: kuaishou.com chenzhongtech.com
  strip: >-
    fid cc shareMethod shareToken shareId shareMode shareObjectId shareResourceType shareType
    shareUrlOpened originShareId kpn kpf subBiz streamSource area timestamp
  example: https://www.kuaishou.com/short-video/3xkx9mq2plw7?streamSource=find&area=homexxbrilliant

youku.com:
  name: Youku
  strip: spm scm sharefrom sharekey ptag tpa
  example: https://v.youku.com/v_show/id_XNjQyODY1MzA0MQ==.html?spm=a2hja.14919748&scm=20140719

iqiyi.com:
  name: iQIYI
  hosts: iqiyi.com iq.com
  strip: vfrm vfrmblk vfrmrst r_area r_source recArea bkt social_platform p1 sh_pltf frmrp frmb frmrs
  example: https://www.iqiyi.com/v_19rrkx9mq2.html?vfrm=pcw_home&vfrmblk=L

nicovideo.jp:
  name: Niconico
  hosts: nicovideo.jp nico.ms
  strip: ref rf rp ra rd cmnhd_ref news_ref ss_id ss_pos cp_in transit_from
  example: https://www.nicovideo.jp/watch/sm9?from=30&ref=search_key_video

rutube.ru:
  name: Rutube
  path: /(?:video|shorts)/
  strip: r
  example: https://rutube.ru/video/4f2a9c81d3b71e05a6c9/?t=40&r=wd

kinopoisk.ru:
  name: Kinopoisk
  strip: from_block socialAlias
  example: https://www.kinopoisk.ru/film/326/?socialAlias=MTI4NjUzMDQ

spotify.com:
  name: Spotify
  hosts: spotify.com spotify.link
  strip: si pi nd dlsi sp_cid sci go referral
  example: https://open.spotify.com/track/4uLU6hMCjMI75M1A2tKUQC?si=4f2a9c81d3b71e05

apple.com:
  name: Apple
  subdomains: false
  strip: afid cid fnode aosid mtid mnid
  example: https://www.apple.com/iphone/?afid=p238%7CsKx9mQ2pL&cid=aos-us-kwgo-iphone

apple.com/media:
  name: Apple Music and App Store
  hosts: '{music,apps,podcasts,books,tv,itunes}.apple.com'
  strip: at ct pt uo itsct itscg ign-* mttn* lId cId sr src
  example: https://music.apple.com/us/album/blue/1492263092?i=1492263101&uo=4&at=1l3vpUI

soundcloud.com:
  name: SoundCloud
  hosts: soundcloud.com {m,on}.soundcloud.com
  subdomains: false
  strip: si ref p c
  example: https://soundcloud.com/forss/flickermood?in=forss/sets/soulhack&si=4f2a9c81d3b7

deezer.com:
  name: Deezer
  subdomains: false
  strip: host deferredFl universal_link origin
  example: https://www.deezer.com/track/3135556?host=2865304&deferredFl=1

tidal.com:
  name: Tidal
  path: '/(?:browse/)?(?:track|album|artist|playlist|video|mix)/'
  strip: u
  example: https://tidal.com/browse/track/77646170?u

bandcamp.com:
  name: Bandcamp
  # On other paths `from` selects a download or a payment.
  path: '/(?:album/|track/|music|\?)'
  strip: from search_item_* search_match_part search_page_* search_rank search_sig
  example: https://artist.bandcamp.com/album/night-drive?from=discover_page

shazam.com:
  name: Shazam
  strip: referrer
  example: https://www.shazam.com/track/20066955/dreams?referrer=share

163.com/music:
  name: NetEase Cloud Music
  hosts: music.163.com
  strip: userid uct uct2 dlt app_version sc tn from shareToken fx-wechatnew fx-wxqd fx-wordtest fx-listentest
  example: https://y.music.163.com/m/song?id=186016&userid=28653041&uct2=Kx9mQ2pL

qq.com/media:
  name: QQ Music and Tencent Video
  hosts: '{y,v}.qq.com'
  strip: ADTAG ptag hosteuin appshare appversion channelId url_from share_from second_share
  example: https://i.y.qq.com/v8/playsong.html?songmid=0039MnYb0qxYhV&ADTAG=wxfshare&appshare=iphone

steampowered.com:
  name: Steam
  hosts: store.steampowered.com steamcommunity.com
  strip: snr ser curator_clanid
  example: https://store.steampowered.com/app/620/Portal_2/?snr=1_7_7_151_150_1

epicgames.com:
  name: Epic Games Store
  strip: epic_affiliate epic_creator_id epic_gameId epic_game_id
  example: https://store.epicgames.com/en-US/p/celeste?epic_creator_id=4f2a9c81

roblox.com:
  name: Roblox
  path: '/(?:[a-z]{2}/)?games/'
  strip: >-
    refPageId gameSetTypeId gameSetTargetId gameSearchSessionInfo homePageSessionInfo
    discoverPageSessionInfo isAd nativeAdData numberOfLoadedTiles sortPos position page
    universeId placeId treatmentType
  example: https://www.roblox.com/games/920587237/Adopt-Me?gameSearchSessionInfo=4f2a9c81&isAd=false
